import type { ImportDetail } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { AppIcon, ListRow, Panel, type ListRowProps } from '@/components';
import { countOf } from '@/utils/wording';
import type { RowFilter } from './filters';
import { describeAssumptions } from './options/Assumptions';
import type { ImportActions } from './useImportActions';
import type { ReviewRows } from './useReviewRows';

interface Props {
  detail: ImportDetail;
  conflicts: number;
  review: ReviewRows;
  actions: ImportActions;
  onOpenAssumptions: () => void;
}

/** What is left to decide, as far as it bears on the rows shown. */
export function Tasks({
  detail,
  conflicts,
  review,
  actions,
  onOpenAssumptions,
}: Props): ReactElement | null {
  const { counts, savedAt } = detail;
  const under = (...filters: RowFilter[]): boolean => filters.includes(review.filter);
  const assumed = describeAssumptions(detail);

  const candidates: (ListRowProps | false)[] = [
    under('all', 'ambiguous') &&
      counts.ambiguous > 0 && {
        leading: <AppIcon name="help-circle" size={22} tone="gold" />,
        title: `Answer ${countOf(counts.ambiguous, 'question')}`,
        subtitle: 'Which title did you mean?',
        onPress: () => review.startQuestions('ambiguous'),
      },
    under('all', 'conflict') &&
      conflicts > 0 && {
        leading: <AppIcon name="star" size={22} tone="gold" />,
        title: `Choose ${countOf(conflicts, 'rating')}`,
        subtitle: 'The import and your library disagree',
        onPress: () => review.startQuestions('conflict'),
      },
    under('all') &&
      !savedAt &&
      assumed !== '' && {
        icon: 'options-outline',
        title: 'What was assumed',
        subtitle: assumed,
        onPress: onOpenAssumptions,
      },
    (under('unmatched') || (under('all') && savedAt !== null)) &&
      counts.unmatched + counts.ambiguous > 0 && {
        icon: 'refresh',
        title: 'Match again',
        subtitle: 'The catalogue may have grown since',
        hasChevron: false,
        isDisabled: actions.isBusy,
        onPress: actions.matchAgain,
      },
    under('all') &&
      savedAt !== null && {
        icon: 'arrow-undo',
        title: 'Undo this import',
        hasChevron: false,
        isDisabled: actions.isBusy,
        onPress: () => void actions.undo(),
      },
  ];
  const tasks = candidates.filter(task => task !== false);
  if (!tasks.length) return null;
  return (
    <Panel isFlush>
      {tasks.map(task => (
        <ListRow key={task.title} hasChevron {...task} />
      ))}
    </Panel>
  );
}
