import { gunzipSync, gzipSync } from 'node:zlib';

/** JSON as compressed text, for what is stored in bulk and only ever read back whole. */
export const pack = (value: unknown): string =>
  gzipSync(JSON.stringify(value), { level: 1 }).toString('base64');

export const unpack = <Value>(packed: string): Value =>
  JSON.parse(gunzipSync(Buffer.from(packed, 'base64')).toString()) as Value;
