import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE = 'YYYY-MM-DD';
const formats = new Map<string, Intl.DateTimeFormat>();

/** The calendar date at a moment in a time zone, as a day in UTC to reckon with. */
function localDay(time: Date, timeZone: string): dayjs.Dayjs {
  const zone = timeZone.toLowerCase();
  if (!formats.has(zone)) formats.set(zone, new Intl.DateTimeFormat('en', { timeZone }));
  const parts = formats.get(zone)!.formatToParts(time);
  const part = (type: string): number => Number(parts.find(one => one.type === type)!.value);
  return dayjs.utc(Date.UTC(part('year'), part('month') - 1, part('day')));
}

export function localMonday(time: Date, timeZone: string): string {
  const day = localDay(time, timeZone);
  return day.subtract((day.day() + 6) % 7, 'day').format(DATE);
}

/** When the local day around a moment starts and ends. */
export function localDayBounds(time: Date, timeZone: string): { start: Date; end: Date } {
  const day = localDay(time, timeZone);
  const startOf = (date: dayjs.Dayjs): Date => dayjs.tz(date.format(DATE), timeZone).toDate();
  return { start: startOf(day), end: startOf(day.add(1, 'day')) };
}
