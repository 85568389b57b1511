import { basename } from 'node:path';
import type { z } from 'zod';
import { listFiles } from '../load/files';
import { parseJson } from '../load/lines';
import type { Reading } from '../load/reading';
import type { TitleLine } from '../load/title-line';
import {
  authorSchema,
  draftWork,
  Editions,
  editionSchema,
  keyNumber,
  workSchema,
  type WorkDraft,
} from './open-library-records';
import { Spool } from './spool';
import { bestKnown, Votes } from './votes';

/** A file whose name has none of these is the dump of all types. */
const FILE_KIND =
  /works|editions|authors|ratings|reading-log|redirects|deletes|lists|covers|wikidata|other/;
/** Type, key, revision and time. The JSON follows. */
const COLUMNS = /^\/type\/(\w+)\t([^\t]+)\t[^\t]*\t[^\t]*\t/;
/** Work, edition, then the stars or the name of a shelf. The date follows. */
const VOTE = /^\/works\/OL(\d+)W\t[^\t]*\t(?:([1-5])|[^\t]+)\t/;
const WORK_OF_EDITION = /"works": ?\[[^\]]*?OL(\d+)W/;

const kindOf = (file: string): string | undefined => FILE_KIND.exec(basename(file))?.[0];

async function readVotes(files: string[], reading: Reading): Promise<Votes> {
  const votes = new Votes('book');
  const logs = files.filter(file => ['ratings', 'reading-log'].includes(kindOf(file) ?? ''));
  for await (const lines of reading.lines('Reading ratings', logs)) {
    for (const line of lines) {
      const vote = VOTE.exec(line);
      if (vote) votes.add(Number(vote[1]), Number(vote[2] ?? 0));
      else reading.bad++;
    }
  }
  return votes;
}

/** One pass over the records of a type. Only the wanted ones are parsed. */
async function* readRecords<Record>(
  files: string[],
  reading: Reading,
  type: 'work' | 'edition' | 'author',
  schema: z.ZodType<Record>,
  isWanted: (number: number, line: string) => boolean,
): AsyncGenerator<[number, Record][]> {
  const fitting = files.filter(file => [undefined, `${type}s`].includes(kindOf(file)));
  // The dump of all types is passed over three times, and its broken lines count once.
  const countsBroken = type === 'work' || fitting.every(kindOf);
  for await (const lines of reading.lines(`Reading ${type}s`, fitting)) {
    const records: [number, Record][] = [];
    for (const line of lines) {
      const columns = COLUMNS.exec(line);
      if (!columns && countsBroken) reading.bad++;
      if (columns?.[1] !== type) continue;
      const number = keyNumber(columns[2]);
      if (number && !isWanted(number, line)) continue;
      const { data } = schema.safeParse(parseJson(line.slice(columns[0].length)));
      if (data && number) records.push([number, data]);
      else reading.bad++;
    }
    yield records;
  }
}

/** Open Library's dumps, in four passes: ratings and shelves, works, editions, authors. */
export async function* readOpenLibrary(
  paths: string[],
  reading: Reading,
  maxTitles: number,
): AsyncGenerator<TitleLine[]> {
  const files = listFiles(paths, /^ol_dump.*\.txt(\.gz)?$/, 'ol_dump file');
  const votes = await readVotes(files, reading);
  const isKept = bestKnown(votes.allCounts(), maxTitles);
  const editions = new Map<number, Editions>();
  const authors = new Map<number, string>();
  const spool = await Spool.open<WorkDraft>();
  try {
    const takesWork = (number: number): boolean => {
      if (isKept(votes.countOf(number))) return true;
      reading.skipped++;
      return false;
    };
    for await (const works of readRecords(files, reading, 'work', workSchema, takesWork)) {
      const drafts = works.map(work => draftWork(...work)).filter(draft => draft.line.name);
      reading.skipped += works.length - drafts.length;
      for (const draft of drafts) {
        Object.assign(draft.line, votes.factsOf(draft.number));
        editions.set(draft.number, new Editions());
        for (const author of draft.authors) authors.set(author, '');
      }
      await spool.write(drafts);
    }

    const takesEdition = (_: number, line: string): boolean =>
      editions.has(Number(WORK_OF_EDITION.exec(line)?.[1]));
    for await (const batch of readRecords(files, reading, 'edition', editionSchema, takesEdition)) {
      for (const [, edition] of batch) editions.get(keyNumber(edition.works?.[0]))?.add(edition);
    }

    const takesAuthor = (number: number): boolean => authors.has(number);
    for await (const batch of readRecords(files, reading, 'author', authorSchema, takesAuthor)) {
      for (const [number, { name = '' }] of batch) authors.set(number, name);
    }

    for await (const drafts of spool.read('Loading books', reading)) {
      yield drafts.map(draft => ({
        ...editions.get(draft.number)!.complete(draft.line),
        creators: draft.authors.map(author => authors.get(author)!),
      }));
    }
  } finally {
    await spool.close();
  }
}
