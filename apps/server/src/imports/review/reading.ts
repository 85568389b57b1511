import { ImportCalendar, type ImportReading } from '@twinpicks/core';
import type { StoredImport } from '../tables';

/** How an import's facts are read, under its present assumptions. */
export function readingOf(
  { assumptions, dateOrder }: StoredImport,
  timeZone: string,
  now: Date,
): ImportReading {
  return {
    states: new Map(assumptions.states.map(({ group, state }) => [group, state])),
    ratingScale: assumptions.ratingScale,
    dateOrder: dateOrder ?? assumptions.dates?.order ?? null,
    calendar: new ImportCalendar(timeZone, now),
  };
}
