import { importsApi, type EndpointReply, type ImportRow } from '@twinpicks/core';
import { useEffect, useState } from 'react';
import { usePagedQuery, type Paged } from '@/hooks/api';
import { isQuestion, queryOf, type RowFilter } from './filters';

const PAGE_SIZE = 100;
/** The next page is fetched while this many rows still lie ahead of the open question. */
const LOOKAHEAD = 10;

/** One row, or the first question from a row on. */
type Opened = { rowId: number; movesOn: boolean } | null;

export interface ReviewRows {
  rows: Paged<EndpointReply<typeof importsApi.rows>>;
  filter: RowFilter;
  setFilter: (filter: RowFilter) => void;
  isSheetOpen: boolean;
  /** Undefined in an open sheet while the next question loads. */
  openRow: ImportRow | undefined;
  open: (row: ImportRow) => void;
  startQuestions: (filter: RowFilter) => void;
  /** Set while the sheet moves from question to question. */
  leaveForLater: (() => void) | undefined;
  close: () => void;
}

/** An answered row stays in the list, to be corrected, and the sheet moves to the next question. */
export function useReviewRows(importId: string): ReviewRows {
  const [filter, setFilter] = useState<RowFilter>('all');
  const [opened, setOpened] = useState<Opened>(null);
  const rows = usePagedQuery(
    importsApi.rows,
    { params: { id: importId }, query: { ...queryOf(filter), limit: PAGE_SIZE } },
    { ignoresLibrary: true, isDisposable: true, staleMs: Infinity },
  );

  const index = opened
    ? rows.items.findIndex(row =>
        opened.movesOn
          ? row.id >= opened.rowId && isQuestion(row, filter)
          : row.id === opened.rowId,
      )
    : -1;
  const openRow = rows.items[index];
  const canLoad = rows.hasMore && !rows.moreError;
  const needsMore =
    Boolean(opened?.movesOn) && canLoad && (!openRow || index >= rows.items.length - LOOKAHEAD);
  useEffect(() => {
    if (needsMore) rows.loadMore();
  });
  if (opened && !openRow && !rows.isLoading && !needsMore) setOpened(null);

  return {
    rows,
    filter,
    setFilter,
    isSheetOpen: opened !== null,
    openRow,
    open: row => setOpened({ rowId: row.id, movesOn: isQuestion(row, filter) }),
    startQuestions: kind => {
      setFilter(kind);
      setOpened({ rowId: 0, movesOn: true });
    },
    leaveForLater:
      opened?.movesOn && openRow
        ? () => setOpened({ rowId: openRow.id + 1, movesOn: true })
        : undefined,
    close: () => setOpened(null),
  };
}
