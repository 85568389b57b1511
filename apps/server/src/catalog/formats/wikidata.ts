import { NumberList } from '../hash-index';
import { listFiles } from '../load/files';
import type { Reading } from '../load/reading';
import type { TitleLine } from '../load/title-line';
import { mapGenres } from './genres';
import { Spool } from './spool';
import { bestKnown } from './votes';
import { anyLabel, parseEntity } from './wikidata-entity';
import { CLASSES, draftTitle, type WikidataDraft } from './wikidata-title';

// Nearly every line is something else, and these find that out without parsing it.
const NAMES_A_CLASS = new RegExp(`id": ?"?Q?(?:${[...CLASSES.keys()].join('|')})\\b`);
/** Where an entity's own id stands before all that is nested, as it does in every dump so far. */
const OWN_ID = /^\{[^{]*?"id": ?"[A-Z](\d+)"/;

const isArrayBracket = (line: string): boolean => line === '[' || line === ']';
const isWholeObject = (line: string): boolean =>
  line.startsWith('{') && (line.endsWith('},') || line.endsWith('}'));

function draftsIn(lines: string[], reading: Reading): WikidataDraft[] {
  return lines.flatMap(line => {
    if (isArrayBracket(line) || (isWholeObject(line) && !NAMES_A_CLASS.test(line))) return [];
    const entity = parseEntity(line);
    const draft = entity && draftTitle(entity);
    if (!entity) reading.bad++;
    else if (draft && !draft.line.name) reading.skipped++;
    return draft?.line.name ? [draft] : [];
  });
}

async function readLabels(
  files: string[],
  wanted: Set<number>,
  reading: Reading,
): Promise<Map<number, string>> {
  const labels = new Map<number, string>();
  for await (const lines of reading.lines('Reading people and genres', files)) {
    for (const line of lines) {
      const ownId = OWN_ID.exec(line)?.[1];
      const entity = !ownId || wanted.has(Number(ownId)) ? parseEntity(line) : undefined;
      const item = entity?.id.startsWith('Q') ? Number(entity.id.slice(1)) : NaN;
      const label = entity && wanted.has(item) && anyLabel(entity);
      if (label) labels.set(item, label);
    }
  }
  return labels;
}

function finish({ line, people, genres }: WikidataDraft, labels: Map<number, string>): TitleLine {
  return {
    ...line,
    creators: [...people.flatMap(item => labels.get(item) ?? []), ...(line.creators ?? [])],
    genres: mapGenres(genres.flatMap(item => CLASSES.get(item)?.[1] ?? labels.get(item) ?? [])),
  };
}

/** Wikidata's JSON dump, in two passes: titles, then the names of their people and genres. */
export async function* readWikidata(
  paths: string[],
  reading: Reading,
  maxTitles: number,
): AsyncGenerator<TitleLine[]> {
  const files = listFiles(paths, /\.(nd)?json(\.gz)?$/, '.json or .json.gz file');
  const spool = await Spool.open<WikidataDraft>();
  try {
    const sitelinks = new NumberList();
    const wanted = new Set<number>();
    for await (const lines of reading.lines('Finding titles', files)) {
      const drafts = draftsIn(lines, reading);
      for (const draft of drafts) {
        sitelinks.push(draft.sitelinks);
        for (const item of [...draft.people, ...draft.genres]) wanted.add(item);
      }
      await spool.write(drafts);
    }
    const labels = await readLabels(files, wanted, reading);
    const isKept = bestKnown(sitelinks.toArray(), maxTitles);
    for await (const drafts of spool.read('Loading titles', reading)) {
      const kept = drafts.filter(draft => isKept(draft.sitelinks));
      reading.skipped += drafts.length - kept.length;
      yield kept.map(draft => finish(draft, labels));
    }
  } finally {
    await spool.close();
  }
}
