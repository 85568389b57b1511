import { foldText } from '@twinpicks/core';

/** A header as it is compared: "Watched Date", "watched_date" and "WatchedDate" are one. */
export const headerKey = (cell: string): string => foldText(cell.slice(0, 100)).replaceAll(' ', '');

const words = (text: string): string[] => text.trim().split(/\s+/);

/** The headers that each field goes by, the likeliest first. No other column is ever read. */
export const HEADERS = {
  name: words(`title filmtitle movietitle booktitle showtitle filmname moviename bookname showname
    film movie book show tvshow name titel titre titulo titolo films movies books shows titles series`),
  originalName: words('originaltitle'),
  year: words(`originalpublicationyear year releaseyear yearreleased publicationyear released
    releasedate jahr annee ano anno`),
  creator: words('author authors director directors directedby creator creators writer'),
  type: words('titletype mediatype type kind'),
  imdb: words('const imdbid tconst imdb imdburl imdblink url'),
  tmdb: words('tmdbid'),
  goodreads: words('bookid goodreadsid'),
  isbn: words('isbn13 isbnuid'),
  isbn10: words('isbn isbn10'),
  link: words('letterboxduri url'),
  rating: words(`yourrating yourated myrating starrating rating10 rating5 rating100 ratingoutof10
    ratingoutof5 ratingoutof100 rating110 rating15 rating myscore score stars bewertung`),
  state: words('exclusiveshelf readstatus state status shelf'),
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

export function findColumns(keys: string[]): Columns {
  const columns: Columns = {};
  for (const [field, headers] of Object.entries(HEADERS)) {
    const header = headers.find(key => keys.includes(key));
    if (header) columns[field as Field] = keys.indexOf(header);
  }
  return columns;
}

/** How many known columns there are, or 0 where none holds the title. */
export function headerFit(cells: string[]): number {
  const columns = findColumns(cells.map(headerKey));
  return columns.name === undefined ? 0 : new Set(Object.values(columns)).size;
}
