import type { ImportSummary } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { AppIcon, ListRow, type IconName } from '@/components';
import type { Tone } from '@/constants';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { countOf, timeAgo } from '@/utils/wording';

function standingOf({ status, undoneAt, counts }: ImportSummary): [words: string, IconName, Tone] {
  const open = counts.ambiguous + counts.unmatched;
  switch (status) {
    case 'parsing':
      return ['Matching', 'hourglass-outline', 'soft'];
    case 'failed':
      return ['Failed', 'alert-circle', 'alert'];
    case 'saved':
      return [open ? `Saved, ${countOf(open, 'row')} left` : 'Saved', 'checkmark-circle', 'good'];
    case 'review':
      return undoneAt ? ['Undone', 'arrow-undo', 'soft'] : ['Not saved yet', 'time', 'gold'];
  }
}

export function PastImport({ summary }: { summary: ImportSummary }): ReactElement {
  const navigation = useAppNavigation();
  const [standing, icon, tone] = standingOf(summary);
  return (
    <ListRow
      leading={<AppIcon name={icon} tone={tone} />}
      title={summary.fileName ?? summary.format}
      subtitle={[standing, countOf(summary.records, 'record'), timeAgo(summary.createdAt)].join(
        ' · ',
      )}
      hasChevron
      onPress={() => navigation.navigate('ImportReview', { importId: summary.id })}
    />
  );
}
