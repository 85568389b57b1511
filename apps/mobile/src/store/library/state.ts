import { create } from 'zustand';
import type { QueueSnapshot } from '@/services/queue';
import type { LibraryEdit } from './edits';
import { emptyLibrary, type Library } from './library';

export interface LibraryState extends QueueSnapshot<LibraryEdit> {
  /** What the server has confirmed, with the pending edits applied on top. */
  library: Library;
  /** The phone's storage has been read. */
  isLoaded: boolean;
  /** The phone holds the whole library, as of some time. Until then, no mark proves nothing. */
  isComplete: boolean;
  /** Why the last pull failed. */
  pullError: unknown;
}

export function blankState(): LibraryState {
  return {
    library: emptyLibrary(),
    isLoaded: false,
    isComplete: false,
    pullError: null,
    pending: [],
    rejected: [],
    stall: null,
  };
}

export const useLibraryStore = create<LibraryState>(blankState);

export const currentLibrary = (): Library => useLibraryStore.getState().library;
