import { createHash } from 'node:crypto';
import { createReadStream, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../../operator-error';

const CHUNK_BYTES = 2 ** 17;
/** Lets the next chunks be unpacked in another thread while this one is read. */
const UNPACKING = { chunkSize: CHUNK_BYTES, readableHighWaterMark: 8 * CHUNK_BYTES };

/** The files named, and those of each folder whose names fit. */
export function listFiles(paths: string[], fits: RegExp, wanted: string): string[] {
  const files = paths.flatMap(path => {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats) throw new OperatorError(`There is no file or folder ${path}`);
    if (path.endsWith('.bz2')) throw new OperatorError(`Cannot read ${path}: take the .gz dump`);
    if (!stats.isDirectory()) return [path];
    const names = readdirSync(path).filter(name => fits.test(name) && !name.startsWith('.'));
    return names.sort().map(name => join(path, name));
  });
  if (!files.length) throw new OperatorError(`Found no ${wanted} in ${paths.join(', ')}`);
  return [...new Set(files)];
}

/** Changes when a file does, and is known without reading any. */
export function fingerprintOf(files: string[]): string {
  const facts = files.map(file => [basename(file), statSync(file).size, statSync(file).mtimeMs]);
  return createHash('sha256').update(JSON.stringify(facts)).digest('base64url');
}

/** A file's bytes, unpacked if its name ends in `.gz`. `onRead` gets the bytes of it read so far. */
export async function* readChunks(
  file: string,
  onRead: (bytes: number) => void,
): AsyncGenerator<Uint8Array> {
  const raw = createReadStream(file, { highWaterMark: CHUNK_BYTES });
  // The pipeline's failures also end its last stream, and are caught there.
  const chunks = file.endsWith('.gz')
    ? pipeline(raw, createGunzip(UNPACKING), () => undefined)
    : raw;
  try {
    for await (const chunk of chunks) {
      yield chunk as Buffer;
      onRead(raw.bytesRead - raw.readableLength);
    }
  } catch (error) {
    throw new OperatorError(`Cannot read ${file}: ${(error as Error).message}`);
  }
}
