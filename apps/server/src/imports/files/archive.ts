import { MAX_INFLATED_BYTES } from '@twinpicks/core';
import { unzipSync } from 'fflate';
import { UnreadableUpload } from './refusal';

const MOST_MEMBERS = 5000;

export interface Member {
  path: string;
  /** Empty where it is left out. */
  bytes: Uint8Array;
  leftOut: string | null;
}

const LEFT_OUT: [RegExp, string][] = [
  [/(^|\/)deleted\//i, 'Deleted entries'],
  [/(^|\/)(profile|comments|likes\/(reviews|lists))\.csv$/i, 'Holds no titles'],
];

export const isZip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);

/** Re-zipping on Windows turns the slashes, and on a Mac adds hidden copies. */
const pathOf = (name: string): string => name.replaceAll('\\', '/');
const isTable = (path: string): boolean => /\.[ct]sv$/i.test(path) && !/(^|\/)\./.test(path);

/** The CSV members. Sizes are checked before anything inflates, and nothing grows past its own. */
export function readArchive(bytes: Uint8Array): Member[] {
  const members = new Map<string, Member>();
  let [seen, inflated] = [0, 0];
  try {
    unzipSync(bytes, {
      filter({ name, originalSize, size }) {
        const path = pathOf(name);
        if (++seen > MOST_MEMBERS) {
          throw new UnreadableUpload(`The ZIP holds more than ${MOST_MEMBERS} files.`);
        }
        if (path === 'xl/workbook.xml' || path === 'content.xml') {
          throw new UnreadableUpload('This is a spreadsheet file. Save it as CSV and import that.');
        }
        if (!isTable(path)) return false;
        const leftOut = LEFT_OUT.find(([pattern]) => pattern.test(path))?.[1] ?? null;
        members.set(name, { path, bytes: new Uint8Array(), leftOut });
        if (!leftOut) inflated += Math.max(originalSize, size);
        return false;
      },
    });
    if (inflated > MAX_INFLATED_BYTES) {
      const limit = `${MAX_INFLATED_BYTES / 2 ** 20} MB`;
      throw new UnreadableUpload(`The ZIP is too large: it inflates past the limit of ${limit}.`);
    }
    const contents = unzipSync(bytes, {
      filter: ({ name }) => members.get(name)?.leftOut === null,
    });
    for (const [name, content] of Object.entries(contents)) members.get(name)!.bytes = content;
  } catch (error) {
    if (error instanceof UnreadableUpload) throw error;
    throw new UnreadableUpload('The ZIP is damaged or encrypted. Download the export again.');
  }
  if (!members.size) throw new UnreadableUpload('The ZIP holds no CSV file.');
  return [...members.values()];
}
