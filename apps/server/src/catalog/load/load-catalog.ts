import { OperatorError } from '../../operator-error';
import type { Services } from '../../services';
import { readMovieLens } from '../formats/movielens';
import { readOpenLibrary } from '../formats/open-library';
import { readWikidata } from '../formats/wikidata';
import { loadConfiguredCatalog } from './configured-catalog';
import { listJsonLines, loadJsonLines } from './json-lines';
import { Reading, type Format, type LoadCounts, type LoadProgress } from './reading';
import { storeSource } from './store-source';

export const LOAD_FORMATS = ['jsonl', 'movielens', 'wikidata', 'openlibrary'] as const;
const DEFAULT_MAX_TITLES = 500_000;

export interface LoadRequest {
  format: (typeof LOAD_FORMATS)[number];
  /** Files or folders. */
  paths: string[];
  /** How many of the best-known titles to take from Wikidata or Open Library. */
  maxTitles?: number;
}

const DUMP_FORMATS: Record<Exclude<LoadRequest['format'], 'jsonl'>, Format> = {
  movielens: readMovieLens,
  wikidata: readWikidata,
  openlibrary: readOpenLibrary,
};

async function load(
  services: Services,
  { format, paths, maxTitles = DEFAULT_MAX_TITLES }: LoadRequest,
  reading: Reading,
): Promise<LoadCounts> {
  if (format === 'jsonl') return loadJsonLines(services, listJsonLines(paths), reading);
  // A dump of films alone must not leave a new database without shows and books.
  await loadConfiguredCatalog(services);
  const source = DUMP_FORMATS[format](paths, reading, maxTitles);
  return storeSource(services.catalog.mirror, source, reading, {
    findsSameWorks: true,
    updatesOwnIds: false,
  });
}

/** Merges a source into the catalogue. It yields to requests, and may be cut off and run again. */
export async function loadCatalog(
  services: Services,
  request: LoadRequest,
  onProgress?: (progress: LoadProgress) => void,
): Promise<LoadCounts> {
  const counts = await load(services, request, new Reading(onProgress));
  if (!counts.read) {
    throw new OperatorError(
      `Found no title in ${request.format} format in ${request.paths.join(', ')} (bad lines: ${counts.bad})`,
    );
  }
  await services.catalog.refresh();
  await services.catalog.search.prepare();
  return counts;
}
