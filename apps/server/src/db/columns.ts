import { timestamp } from 'drizzle-orm/pg-core';

export const instant = (): ReturnType<typeof timestamp<'date'>> =>
  timestamp({ withTimezone: true, precision: 3, mode: 'date' });
