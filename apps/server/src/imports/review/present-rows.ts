import {
  blankMark,
  mergeImportRows,
  ratingOfFact,
  type ImportReading,
  type ImportRow,
} from '@twinpicks/core';
import type { UserRow } from '../../accounts/tables';
import type { Services } from '../../services';
import type { StoredImport } from '../tables';
import { readingOf } from './reading';
import { isSavedRow, type StoredRow } from './stored-row';

function warningOf({ facts, details }: StoredRow, { ratingScale }: ImportReading): string | null {
  const offScale = facts.find(fact => fact.bareRating && !ratingOfFact(fact, ratingScale));
  if (!offScale) return details.warning ?? null;
  return `“${offScale.bareRating}” is not a rating out of ${ratingScale}, so it is left out.`;
}

export async function presentRows(
  { catalog, libraries, clock }: Services,
  user: UserRow,
  found: StoredImport,
  rows: StoredRow[],
): Promise<ImportRow[]> {
  const ids = rows.flatMap(row => row.details.finding.candidateIds.concat(row.titleId ?? []));
  const titles = await catalog.find(ids, user.id);
  const markOn = await libraries.marksOn(
    user,
    rows.flatMap(row => row.titleId ?? []),
  );
  const reading = readingOf(found, user.timeZone, clock.now());

  return rows.map(row => {
    const { query, lines, sources, finding } = row.details;
    const title = (row.status === 'matched' && titles.get(row.titleId!)) || null;
    const mediaType = title?.mediaType ?? query.mediaType;
    const before = (title && markOn(title.id)) ?? blankMark('');
    const { claim, after, effect, conflict } = mergeImportRows(before, [row], mediaType, reading);
    const isSaved = isSavedRow(row, found.savedRevision);
    const isSkipped = row.edits.isSkipped ?? false;
    return {
      id: row.id,
      lines,
      sources,
      name: query.names[0] ?? '',
      year: query.year ?? null,
      creator: query.creators?.[0] ?? null,
      mediaType,
      status: row.status,
      reason: isSkipped ? 'You skipped this row.' : title ? null : finding.reason,
      warning: warningOf(row, reading),
      titleId: title?.id ?? null,
      title,
      candidates: finding.candidateIds.flatMap(id => titles.get(id) ?? []),
      state: claim.state,
      rating: claim.rating,
      watchedOn: claim.watchedOn,
      isSkipped,
      isSaved,
      outcome: title && !isSaved ? { effect, before, after, conflict } : null,
    };
  });
}
