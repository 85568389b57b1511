import type { ImportFact } from '@twinpicks/core';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { PLAIN_GROUP, queryKey, tidyText, type Draft } from '../draft';
import { unpack } from '../packing';
import { readPaste, type PastedLine } from '../paste';
import { importParts, importRows, type StoredImport } from '../tables';
import { NO_COUNTS } from './counts';
import { RowList } from './row-list';
import type { RowMatcher } from './row-matcher';
import type { Run } from './run';
import { writeRows, type StoredRow } from './stored-row';

const ROWS_A_WRITE = 400;
const SHARE_OF_MATCHING = 0.5;

function draftOfLine(pasted: PastedLine, { mediaType }: StoredImport): Draft {
  const { line } = pasted;
  const text = tidyText(pasted.source);
  const fact: ImportFact = { group: PLAIN_GROUP.group };
  const draft = { lines: [line], sources: [{ file: null, line, text }], facts: [fact] };
  if (pasted.kind === 'ignored') {
    return {
      ...draft,
      query: { names: [text], mediaType, isTypeCertain: false, origin: 'typed' },
      verdict: { status: 'ignored', reason: pasted.reason },
    };
  }
  const { query, state, rating } = pasted;
  if (state) fact.state = state;
  if (rating) fact.rating = rating;
  const creators = query.creators?.map(tidyText);
  return { ...draft, query: { ...query, names: query.names.map(tidyText), creators } };
}

async function* partsOf(db: Database, importId: string): AsyncGenerator<string> {
  for (let after = -1; ;) {
    const [part] = await db
      .select()
      .from(importParts)
      .where(and(eq(importParts.importId, importId), gt(importParts.position, after)))
      .orderBy(importParts.position)
      .limit(1);
    if (!part) return;
    after = part.position;
    yield part.packed;
  }
}

/** Turns an import's stored parts into its rows. A restart begins it again. */
export async function matchFirst(db: Database, run: Run, matcher: RowMatcher): Promise<void> {
  const found = run.started;
  const list = new RowList(matcher);
  let plainLines = 0;
  const addLine = (pasted: PastedLine): void => {
    const draft = draftOfLine(pasted, found);
    if (pasted.kind === 'ignored') return list.add(draft, matcher.match(draft));
    if (!pasted.state && !pasted.rating) plainLines++;
    list.add(draft, matcher.match(draft, pasted.match), queryKey(draft.query));
  };
  const progressNow = (): number => SHARE_OF_MATCHING * Math.min(1, list.records / found.records);

  for await (const part of partsOf(db, found.id)) {
    if (found.kind === 'paste') {
      await run.forEach(readPaste(unpack(part), matcher.matcher, found), addLine, progressNow);
    } else {
      await run.forEach(unpack<Draft[]>(part), d => list.add(d, matcher.match(d)), progressNow);
    }
  }

  const { length, records } = list;
  const counts = { ...NO_COUNTS, repeats: records - length };
  for (let from = 0; from < length; from += ROWS_A_WRITE) {
    const slice = list.slice(from, from + ROWS_A_WRITE).map((row, at): StoredRow => {
      const { titleId, finding, draft } = row;
      const { facts, ...described } = draft;
      counts[finding.status]++;
      const details = { ...described, finding };
      return {
        id: from + at + 1,
        status: finding.status,
        titleId,
        revision: 0,
        facts,
        edits: {},
        details,
      };
    });
    const progress = SHARE_OF_MATCHING + (1 - SHARE_OF_MATCHING) * (from / length);
    await run.write({ progress }, tx => writeRows(tx, found.id, slice));
  }

  const { assumptions } = found;
  // The group stays for a heading that the user matches to a title by hand.
  if (found.kind === 'paste') assumptions.states[0]!.records = plainLines;
  await run.write(
    { status: 'review', progress: 1, revision: 1, records, counts, assumptions },
    async tx => {
      await matcher.ownTitles.store(tx);
      await tx.delete(importParts).where(eq(importParts.importId, found.id));
      // An earlier run on another catalogue may have made more rows.
      await tx
        .delete(importRows)
        .where(and(eq(importRows.importId, found.id), gt(importRows.id, length)));
    },
  );
}
