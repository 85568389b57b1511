import { statSync } from 'node:fs';
import sum from 'lodash/sum.js';
import { readChunks } from './files';
import { splitLines } from './lines';

const PROGRESS_EVERY_MS = 100;

/** `done` and `total` count bytes or titles, and start again with each phase. */
export interface LoadProgress {
  phase: string;
  done: number;
  total: number;
}

export interface LoadCounts {
  /** Valid titles: each was either added or merged. */
  read: number;
  added: number;
  /** Found to be stored already. */
  merged: number;
  /** Left out for `maxTitles`, or for having no name. */
  skipped: number;
  /** Lines that could not be read. */
  bad: number;
}

/** Turns a source's files into batches of title lines, which are validated afterwards. */
export type Format = (
  paths: string[],
  reading: Reading,
  maxTitles: number,
) => AsyncIterable<unknown[]>;

type Unpack = (chunks: AsyncIterable<Uint8Array>) => AsyncIterable<Uint8Array>;

/** One load's way to its files. It reports the progress, and keeps the counts of what was left out. */
export class Reading {
  bad = 0;
  skipped = 0;
  private lastReport = { phase: '', at: 0 };

  constructor(private readonly onProgress?: (progress: LoadProgress) => void) {}

  report(phase: string, done: number, total: number): void {
    const at = performance.now();
    const isDue = phase !== this.lastReport.phase || at >= this.lastReport.at + PROGRESS_EVERY_MS;
    if (!isDue && done < total) return;
    this.lastReport = { phase, at };
    this.onProgress?.({ phase, done, total });
  }

  /** One pass over some files. */
  async *lines(phase: string, files: string[], unpack?: Unpack): AsyncGenerator<string[]> {
    const sizes = files.map(file => statSync(file).size);
    const total = sum(sizes);
    if (!total) return;
    this.report(phase, 0, total);
    for (const [at, file] of files.entries()) {
      const before = sum(sizes.slice(0, at));
      const chunks = readChunks(file, bytes =>
        this.report(phase, Math.min(before + bytes, total - 1), total),
      );
      yield* splitLines(unpack?.(chunks) ?? chunks);
    }
    this.report(phase, total, total);
  }
}
