import { compareRanks, type TitleSummary } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { FactRow } from '@/components';
import { useMark, useWatchedTitles } from '@/hooks/useLibrary';
import { countOf, MEDIA_WORDS } from '@/utils/wording';

export function RankLine({ title }: { title: TitleSummary }): ReactElement | null {
  const mark = useMark(title.id);
  const watched = useWatchedTitles(title.mediaType);
  if (mark?.state !== 'watched') return null;
  if (!mark.comparisons) return <FactRow label="Your rank" value="Not ranked yet" />;

  const position = watched.filter(other => compareRanks(other.mark, mark) < 0).length + 1;
  const { one, many } = MEDIA_WORDS[title.mediaType];
  const value = `#${position} of ${countOf(watched.length, one, many)} · ${Math.round(mark.rankScore)}`;
  return <FactRow label="Your rank" value={value} />;
}
