import { randomUUID } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { splitLines } from '../load/lines';
import type { Reading } from '../load/reading';

/** Keeps half-made titles on disk while later passes find their people and genres. */
export class Spool<Draft> {
  private count = 0;

  private constructor(private readonly file: FileHandle) {}

  static async open<Draft>(): Promise<Spool<Draft>> {
    const path = join(tmpdir(), `twinpicks-${randomUUID()}.jsonl`);
    const file = await open(path, 'wx+', 0o600);
    // An open file outlives its name, so a load that is killed leaves nothing behind.
    await rm(path);
    return new Spool(file);
  }

  async write(drafts: Draft[]): Promise<void> {
    if (!drafts.length) return;
    this.count += drafts.length;
    await this.file.appendFile(drafts.map(draft => `${JSON.stringify(draft)}\n`).join(''));
  }

  async *read(phase: string, reading: Reading): AsyncGenerator<Draft[]> {
    let done = 0;
    const chunks = this.file.createReadStream({ start: 0, autoClose: false });
    for await (const lines of splitLines(chunks)) {
      if (!lines.length) continue;
      yield lines.map(line => JSON.parse(line) as Draft);
      reading.report(phase, (done += lines.length), this.count);
    }
  }

  close(): Promise<void> {
    return this.file.close();
  }
}
