import { basename } from 'node:path';
import Papa from 'papaparse';
import { OperatorError } from '../../operator-error';
import { listFiles } from '../load/files';
import type { Reading } from '../load/reading';
import type { TitleLine } from '../load/title-line';
import { mapGenres } from './genres';
import { readMovieLensName } from './movielens-name';
import { Votes } from './votes';
import { readZipEntry } from './zip-entry';

const HEADER = /^"?(movieId|userId)/;
const LINK = /^(\d+),(\d*),(\d*)$/;
const RATING = /^\d+,(\d+),([0-4](?:\.\d+)?|5(?:\.0+)?),\d+$/;

type Table = 'movies' | 'links' | 'ratings';

function linesOf(table: Table, files: string[], reading: Reading): AsyncIterable<string[]> {
  const phase = table === 'movies' ? 'Loading films' : `Reading ${table}`;
  const name = `${table}.csv`;
  const zip = files.find(file => /\.zip$/i.test(file));
  const loose = files.filter(file => basename(file, '.gz') === name);
  if (loose.length) return reading.lines(phase, loose.slice(0, 1));
  if (zip) return reading.lines(phase, [zip], chunks => readZipEntry(chunks, name));
  if (table === 'movies') throw new OperatorError(`Found no ${name} among ${files.join(', ')}`);
  return reading.lines(phase, []);
}

async function forEachRow(
  source: AsyncIterable<string[]>,
  shape: RegExp,
  reading: Reading,
  visit: (row: RegExpExecArray) => void,
): Promise<void> {
  for await (const lines of source) {
    for (const line of lines) {
      const row = shape.exec(line);
      if (row) visit(row);
      else if (!HEADER.test(line)) reading.bad++;
    }
  }
}

function readFilm(
  line: string,
  links: Map<number, { imdb: string; tmdb: string }>,
  votes: Votes,
): TitleLine | null {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter: ',', newline: '\n' });
  const [id = '', text = '', genres = '', ...extra] = data[0] ?? [];
  if (errors.length || !/^\d+$/.test(id) || !genres || extra.length) return null;
  const { isSeries, ...names } = readMovieLensName(text);
  const { imdb = '', tmdb = '' } = links.get(Number(id)) ?? {};
  const mediaType = isSeries ? 'tv' : 'movie';
  // The link is to TMDB's films, whose numbers mean other things among its shows.
  const tmdbFilm = isSeries ? '' : tmdb;
  return {
    id: `${mediaType}:${tmdbFilm || `ml${id}`}`,
    mediaType,
    ...names,
    genres: mapGenres(genres.split('|'), Infinity),
    externalIds: { imdb: imdb && `tt${imdb.padStart(7, '0')}`, tmdb: tmdbFilm },
    ...votes.factsOf(Number(id)),
  };
}

/** MovieLens's `movies.csv`, `links.csv` and `ratings.csv`, in a folder or in the ZIP. */
export async function* readMovieLens(
  paths: string[],
  reading: Reading,
): AsyncGenerator<(TitleLine | null)[]> {
  const files = listFiles(paths, /\.csv(\.gz)?$|^ml-.*\.zip$/, 'MovieLens CSV or ZIP file');
  const movies = linesOf('movies', files, reading);
  const links = new Map<number, { imdb: string; tmdb: string }>();
  await forEachRow(linesOf('links', files, reading), LINK, reading, ([, id, imdb, tmdb]) =>
    links.set(Number(id), { imdb: imdb!, tmdb: tmdb! }),
  );
  const votes = new Votes('movie');
  await forEachRow(linesOf('ratings', files, reading), RATING, reading, ([, id, stars]) =>
    votes.add(Number(id), Number(stars)),
  );
  for await (const lines of movies) {
    yield lines.filter(line => !HEADER.test(line)).map(line => readFilm(line, links, votes));
  }
}
