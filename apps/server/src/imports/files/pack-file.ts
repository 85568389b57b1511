import chunk from 'lodash/chunk.js';
import { pack } from '../packing';
import type { FileContext } from './layouts';
import { readFile, type FileContents } from './read-file';
import { UnreadableUpload } from './refusal';

/** So few that a part is garbage before it reaches the old heap. */
const DRAFTS_A_PART = 200;

export interface FileUpload {
  bytes: Uint8Array;
  file: FileContext;
}

export type PackedFile = Omit<FileContents, 'drafts'> & { parts: string[] };

/** Plain data, so that it can cross from a worker. */
export function packFile({ bytes, file }: FileUpload): PackedFile | { refusal: string } {
  try {
    const { drafts, ...contents } = readFile(bytes, file);
    return { ...contents, parts: chunk(drafts, DRAFTS_A_PART).map(pack) };
  } catch (error) {
    if (error instanceof UnreadableUpload) return { refusal: error.message };
    throw error;
  }
}
