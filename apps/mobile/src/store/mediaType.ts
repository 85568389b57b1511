import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MediaType } from '@twinpicks/core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const useMediaTypeStore = create<{ mediaType: MediaType }>()(
  persist(() => ({ mediaType: 'movie' as MediaType }), {
    name: 'mediaType',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The Hub's choice, which every tab follows. */
export function useMediaType(): MediaType {
  return useMediaTypeStore(state => state.mediaType);
}

export function setMediaType(mediaType: MediaType): void {
  useMediaTypeStore.setState({ mediaType });
}
