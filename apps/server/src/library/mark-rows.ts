import { blankMark, type Mark } from '@twinpicks/core';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from '../db/database';
import { marks } from './tables';

/** A mark, or some of its fields, with the library version at which it last changed. */
export interface StoredMark<Held = Mark> {
  mark: Held;
  version: number;
}

const isoText = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Each field's column, and how it is read where that is not as it stands. */
const FIELDS: Record<
  keyof Mark,
  { column: string; type: string; read?: (column: string) => string }
> = {
  titleId: { column: 'title_id', type: 'text' },
  state: { column: 'state', type: 'text' },
  stateAt: { column: 'state_at', type: 'timestamptz', read: isoText },
  source: { column: 'source', type: 'text' },
  watchedOn: { column: 'watched_on', type: 'date' },
  position: { column: 'position', type: 'float8' },
  rating: { column: 'rating', type: 'smallint' },
  ratedAt: { column: 'rated_at', type: 'timestamptz', read: isoText },
  isPrivate: { column: 'is_private', type: 'boolean' },
  privateAt: { column: 'private_at', type: 'timestamptz', read: isoText },
  rankScore: { column: 'rank_score', type: 'float8' },
  comparisons: { column: 'comparisons', type: 'integer' },
  updatedAt: { column: 'updated_at', type: 'timestamptz', read: isoText },
};

type Field = (typeof FIELDS)[keyof Mark] & { name: string };
const listFields = (write: (field: Field) => string): SQL =>
  sql.raw(
    Object.entries(FIELDS)
      .map(([name, field]) => write({ name, ...field }))
      .join(', '),
  );

const COLUMNS = listFields(({ column }) => column);
const RECORD = listFields(({ name, type }) => `"${name}" ${type}`);
const UPDATES = listFields(({ column }) => `${column} = excluded.${column}`);

// Rows cross as one JSON value in both directions: for thousands of marks that is several times
// faster than the drivers' own row handling, and no limit on parameters applies.

/** One list for each field and a last one of versions, or nulls where no mark was found. */
export type PackedMarks = (unknown[] | null)[];

/** Reads some fields of marks. Each costs time in a large library, and the times cost most. */
export class MarkReader<Name extends keyof Mark> {
  private readonly lists: SQL;

  constructor(private readonly names: readonly Name[]) {
    const values = names.map(
      name => FIELDS[name].read?.(FIELDS[name].column) ?? FIELDS[name].column,
    );
    this.lists = sql.raw([...values, 'version'].map(value => `array_agg(${value})`).join(', '));
  }

  /** One value of a larger query. `rest` follows `where user_id = ...`: conditions, order, limit. */
  packed(userId: string, rest: SQL): SQL {
    return sql`(select json_build_array(${this.lists})
      from (select * from ${marks} where user_id = ${userId} ${rest}) found)`;
  }

  unpack(packed: PackedMarks): StoredMark<Pick<Mark, Name>>[] {
    return ((packed.at(-1) ?? []) as number[]).map((version, at) => {
      const mark = {} as Record<Name, unknown>;
      this.names.forEach((name, field) => (mark[name] = packed[field]![at]));
      return { mark: mark as Pick<Mark, Name>, version };
    });
  }

  async select(db: Database, userId: string, rest: SQL): Promise<StoredMark<Pick<Mark, Name>>[]> {
    const query = sql`select ${this.packed(userId, rest)} as marks`;
    return this.unpack((await queryRows<{ marks: PackedMarks }>(db, query))[0]!.marks);
  }
}

export const wholeMarks = new MarkReader(Object.keys(FIELDS) as (keyof Mark)[]);

export const selectMarks = (db: Database, userId: string, rest: SQL): Promise<StoredMark[]> =>
  wholeMarks.select(db, userId, rest);

/** Marks in the order of `titleIds`, blank where the user has none. */
export async function readMarks(db: Database, userId: string, titleIds: string[]): Promise<Mark[]> {
  const stored = await selectMarks(
    db,
    userId,
    sql`and title_id = any(${sql.param(titleIds)}::text[])`,
  );
  const byId = new Map(stored.map(({ mark }) => [mark.titleId, mark]));
  return titleIds.map(id => byId.get(id) ?? blankMark(id));
}

export async function readMark(db: Database, userId: string, titleId: string): Promise<Mark> {
  return (await readMarks(db, userId, [titleId]))[0]!;
}

/** A transaction that holds one user's library, from `changeLibrary` or `applyOnce`. */
export interface LibraryWriter {
  tx: Database;
  userId: string;
  version: number;
}

/** The statement that stores marks under the user id and version that the query `owner` gives. */
export const storingMarks = (owner: SQL, changed: Mark[]): SQL =>
  sql`insert into ${marks} (user_id, version, ${COLUMNS})
      select * from (${owner}) owner,
        json_to_recordset(${JSON.stringify(changed)}::text::json) as given(${RECORD})
      on conflict (user_id, title_id) do update set version = excluded.version, ${UPDATES}`;

/** Each title may stand once in `changed`. */
export async function writeMarks(
  { tx, userId, version }: LibraryWriter,
  changed: Mark[],
): Promise<void> {
  if (!changed.length) return;
  await tx.execute(storingMarks(sql`select ${userId}::uuid, ${version}::bigint`, changed));
}
