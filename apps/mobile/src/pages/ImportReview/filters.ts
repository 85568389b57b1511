import type { ImportEffect, ImportRow, ImportRowStatus } from '@twinpicks/core';
import type { Tone } from '@/constants';

export const STATUSES = ['matched', 'ambiguous', 'unmatched', 'ignored'] as const;

export const STATUS_TONES: Record<ImportRowStatus, Tone> = {
  matched: 'good',
  ambiguous: 'gold',
  unmatched: 'alert',
  ignored: 'faint',
};

export const EFFECT_LABELS = {
  add: 'To add',
  change: 'To change',
  keep: 'Left alone',
  conflict: 'Ratings to choose',
} as const;

export type RowFilter = 'all' | ImportRowStatus | ImportEffect | 'conflict';

export const isEffect = (filter: RowFilter): filter is keyof typeof EFFECT_LABELS =>
  filter in EFFECT_LABELS;

export function queryOf(filter: RowFilter): {
  status?: ImportRowStatus;
  effect?: keyof typeof EFFECT_LABELS;
} {
  if (filter === 'all') return {};
  return isEffect(filter) ? { effect: filter } : { status: filter };
}

/** Whether a row waits for an answer of the kind that this filter lists. */
export function isQuestion(row: ImportRow, filter: RowFilter): boolean {
  if (filter === 'conflict') return row.outcome?.conflict?.kept === null;
  return (filter === 'ambiguous' || filter === 'unmatched') && row.status === filter;
}
