import { importsApi, type ImportDetail } from '@twinpicks/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState, RetryBanner, RowList, Screen, SectionHeading } from '@/components';
import { refreshQueries, useApiQuery } from '@/hooks/api';
import { tw } from '@/styles';
import { EFFECT_LABELS, isEffect } from './filters';
import { OptionButtons } from './options/OptionButtons';
import { OptionSheets, type OptionSheet } from './options/OptionSheets';
import { ReviewFooter } from './ReviewFooter';
import { ReviewRow } from './row/ReviewRow';
import { RowSheet } from './row/RowSheet';
import { StatusFilter } from './StatusFilter';
import { Summary } from './Summary';
import { Tasks } from './Tasks';
import { useImportActions } from './useImportActions';
import { useReviewRows } from './useReviewRows';

interface Props {
  detail: ImportDetail;
  onChange: (detail: ImportDetail) => void;
  actions: ReactNode;
}

export function Review({ detail, onChange, actions: barActions }: Props): ReactElement {
  const review = useReviewRows(detail.id);
  const { rows, filter, setFilter } = review;
  const [sheet, setSheet] = useState<OptionSheet | null>(null);
  // It passes over every row, so it waits until a run of answers is over.
  const preview = useApiQuery(
    importsApi.preview,
    { params: { id: detail.id } },
    { enabled: !review.isSheetOpen, isDisposable: true },
  );
  const actions = useImportActions(detail, next => {
    onChange(next);
    rows.reset();
    if (next.savedAt !== detail.savedAt) setFilter('all');
  });

  const header = (
    <View style={tw`gap-sm px-md py-xs`}>
      {filter === 'all' && <Summary detail={detail} preview={preview.data} onFilter={setFilter} />}
      {isEffect(filter) && (
        <SectionHeading
          title={EFFECT_LABELS[filter]}
          action={{ label: 'All rows', onPress: () => setFilter('all') }}
        />
      )}
      <RetryBanner error={preview.error} onRetry={preview.refetch} />
      <Tasks
        detail={detail}
        conflicts={preview.data?.conflicts ?? 0}
        review={review}
        actions={actions}
        onOpenAssumptions={() => setSheet('assumptions')}
      />
      {filter === 'all' && <OptionButtons detail={detail} onOpen={setSheet} />}
    </View>
  );
  return (
    <Screen
      title={detail.status === 'saved' ? 'Import saved' : 'Review'}
      layout="fill"
      actions={barActions}
      header={<StatusFilter counts={detail.counts} filter={filter} onChange={setFilter} />}
      footer={
        <ReviewFooter
          detail={detail}
          preview={preview}
          actions={actions}
          onNeedsDates={() => setSheet('assumptions')}
        />
      }
    >
      <RowList
        key={filter}
        source={{ ...rows, refetch: rows.reset }}
        keyOf={({ id }) => String(id)}
        renderItem={row => <ReviewRow row={row} onPress={() => review.open(row)} />}
        header={header}
        empty={
          <EmptyState
            icon="checkmark-done"
            title="No rows here"
            action={{ label: 'Show all rows', onPress: () => setFilter('all') }}
          />
        }
      />
      {review.isSheetOpen && (
        <RowSheet
          detail={detail}
          review={review}
          onEdited={({ row, counts }) => {
            rows.mapItems(other => (other.id === row.id ? row : other));
            onChange({ ...detail, counts });
            void refreshQueries(importsApi.preview);
          }}
        />
      )}
      <OptionSheets open={sheet} detail={detail} actions={actions} onClose={() => setSheet(null)} />
    </Screen>
  );
}
