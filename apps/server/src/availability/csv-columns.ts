import { foldText, OFFER_TYPES, type Region } from '@twinpicks/core';
import { z } from 'zod';
import { DAY } from '../clock';
import { OperatorError } from '../operator-error';
import type { SourcedOffer } from './source';

const MAX_CELL_LENGTH = 200;

/** Each column's accepted headings, with case and punctuation dropped. The first is documented. */
const HEADINGS = {
  title: ['title', 'titleid', 'imdbid'],
  region: ['region', 'country'],
  service: ['service', 'provider'],
  type: ['type', 'offertype'],
  checked_at: ['checkedat', 'checked'],
};
type Column = keyof typeof HEADINGS;
export const COLUMNS = Object.keys(HEADINGS) as Column[];
export type ColumnPlaces = Record<Column, number>;

const REGION_CODES = new Map<string, Region>([
  ['UK', 'UK'],
  ['GB', 'UK'],
  ['US', 'US'],
]);

const isoTime = z.iso.datetime({ offset: true });

/** Undefined for a row that is no header, such as a caption above it. */
export function findColumns(cells: string[]): ColumnPlaces | undefined {
  const headings = cells.map(cell => foldText(cell).replaceAll(' ', ''));
  // An id column wins over a `title` column beside it, which then holds names.
  const placeOf = (column: Column): number =>
    HEADINGS[column].map(name => headings.indexOf(name)).findLast(place => place >= 0) ?? -1;
  const missing = COLUMNS.filter(column => placeOf(column) < 0);
  if (missing.length > COLUMNS.length / 2) return undefined;
  if (missing.length) throw new OperatorError(`the header lacks ${missing.join(' and ')}`);
  return Object.fromEntries(COLUMNS.map(column => [column, placeOf(column)])) as ColumnPlaces;
}

/** ISO 8601 only, as 01/02/2027 is two different days. With no zone it is UTC. */
function readTime(text: string): Date | undefined {
  const parts = /^([2-9]\d{3}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(:[\d.]+)? ?(.*))?$/i.exec(text);
  if (!parts) return undefined;
  const [, day, minute = '00:00', second = ':00', zone = ''] = parts;
  const offset = /^(z|utc)?$/i.test(zone)
    ? 'Z'
    : zone.replace(/^([+-]\d\d):?(\d\d)?$/, (_, hours, minutes = '00') => `${hours}:${minutes}`);
  const time = `${day}T${minute}${second}${offset}`;
  return isoTime.safeParse(time).success ? new Date(time) : undefined;
}

/** Undefined for an offer in a country that is not served. */
export function readOffer(
  cells: string[],
  places: ColumnPlaces,
  now: Date,
): SourcedOffer | undefined {
  const cell = (column: Column): string => cells[places[column]]?.trim() ?? '';
  const refuse = (column: Column, fix: string): never => {
    throw new OperatorError(`${column} is ${JSON.stringify(cell(column).slice(0, 60))}; ${fix}`);
  };

  const code = cell('region').toUpperCase();
  if (!/^[A-Z]{2}$/.test(code)) refuse('region', 'use UK or US');
  const region = REGION_CODES.get(code);
  if (!region) return undefined;

  const title = cell('title') || refuse('title', 'give a catalogue id or an IMDb id');
  const service = cell('service').replace(/\s+/g, ' ').normalize();
  if (/[\uFFFD\0]/.test(service)) refuse('service', 'save the file as UTF-8');
  if (service.length > MAX_CELL_LENGTH || !foldText(service)) {
    refuse('service', `give a name of up to ${MAX_CELL_LENGTH} characters`);
  }
  const type =
    OFFER_TYPES.find(known => known === cell('type').toLowerCase()) ??
    refuse('type', 'use stream, rent or buy');
  const checkedAt =
    readTime(cell('checked_at')) ?? refuse('checked_at', 'write it as 2027-01-31T22:00:00Z');
  if (checkedAt.getTime() > now.getTime() + DAY) refuse('checked_at', 'that is in the future');
  return { title, region, service, type, checkedAt };
}
