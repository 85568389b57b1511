import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { z } from 'zod';
import { migrationsFolder } from '../paths';

// A backup is gzipped lines of `<section> TAB <JSON>`. A section is a table's name or one of these.
export const HEADER = '#backup';
export const SEQUENCE = '#sequence';
export const JOB = '#job';
export const END = '#end';

export const headerSchema = z.object({
  format: z.literal(1),
  /** How many migrations the database had been through. */
  migrations: z.int().min(1),
});

export const knownMigrations = (): MigrationMeta[] => readMigrationFiles({ migrationsFolder });
