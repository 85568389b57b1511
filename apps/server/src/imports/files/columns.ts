import { foldText } from '@twinpicks/core';

/** A header as it is compared: "Watched Date", "watched_date" and "WatchedDate" are one. */
export const headerKey = (cell: string): string => foldText(cell.slice(0, 100)).replaceAll(' ', '');

const words = (text: string): string[] => text.trim().split(/\s+/);

/** The headers that each field goes by, the likeliest first. No other column is ever read. */
const HEADERS = {
  name: words(`title filmtitle movietitle booktitle showtitle filmname moviename bookname showname
    seriestitle seriesname tvshowtitle tvtitle nameoffilm nameofmovie nameofbook tvseries novel
       film movie book show tvshow name titel titre titulo titolo films movies books shows titles series`),
  originalName: words('originaltitle'),
  year: words(`originalpublicationyear year releaseyear yearreleased publicationyear released
    yearofrelease releasedyear filmyear movieyear firstpublished
       releasedate jahr annee ano anno`),
  creator: words(`author authors primaryauthor authorname director directors directedby creator
    creators writer`),
  type: words('titletype mediatype type kind'),
  imdb: words('const imdbid tconst imdb imdburl imdblink url'),
  tmdb: words('tmdbid'),
  goodreads: words('bookid goodreadsid'),
  isbn: words('isbn13 isbnuid'),
  isbn10: words('isbn isbn10'),
  link: words('letterboxduri url'),
  rating: words(`yourrating yourated myrating personalrating ourrating starrating rating myscore
    yourscore ourscore mystars score stars bewertung`),
  state: words(
    'exclusiveshelf readstatus readingstatus watchstatus watchedstatus mystatus state status shelf',
  ),
  isWatched: words('watched seen read finished'),
  watchedOn: words(`watcheddate watchedon datewatched watchedat dateread lastdateread dateseen
    readon datefinished finishdate`),
  ratedOn: words('daterated ratedat ratedon'),
  markedOn: words('markedat dateadded created date added'),
  place: words('position'),
  list: words('list'),
  isPrivate: words('private'),
  isOwn: words('owntitle'),
  titleId: words('twinpicksid'),
};
export type Field = keyof typeof HEADERS;

/** Each field's place in a record. */
export type Columns = Partial<Record<Field, number>>;

/** How a key ends for "Rating10", "Score (0-100)" and "My rating (out of 5 stars)". */
const SCALE_ENDING = /(?<=rating|score|stars)(?:(?:outof|of|[01](?:to)?)?(?:5|10|100))?(?:stars)?$/;

/** Second spellings of a header. A remark is dropped only from a title's: "Rating (IMDb)" is no rating. */
const LOOSER_KEYS: Partial<Record<Field, (cell: string) => string>> = {
  name: cell => headerKey(cell.slice(0, 100).replace(/\(.*\)/, '')),
  rating: cell => headerKey(cell).replace(SCALE_ENDING, ''),
};

export function findColumns(cells: string[]): Columns {
  const keys = cells.map(headerKey);
  const columns: Columns = {};
  for (const [field, headers] of Object.entries(HEADERS) as [Field, string[]][]) {
    const loosen = LOOSER_KEYS[field];
    const loose = loosen ? cells.map(loosen) : keys;
    const header = headers.find(key => loose.includes(key));
    if (!header) continue;
    // Of "Rating" and "Rating10" the one with a scale, and of two titles the plain one.
    const places = loose.flatMap((key, at) => (key === header ? at : []));
    const wantsPlain = field !== 'rating';
    columns[field] = places.find(at => (keys[at] === header) === wantsPlain) ?? places[0];
  }
  return columns;
}

/** How many known columns there are, or 0 where none holds the title. */
export function headerFit(cells: string[]): number {
  const columns = findColumns(cells);
  return columns.name === undefined ? 0 : new Set(Object.values(columns)).size;
}
