import { importsApi, type ImportDetail } from '@twinpicks/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, EmptyState, RetryBanner, RowList, Screen } from '@/components';
import { refreshQueries, useApiQuery } from '@/hooks/api';
import { tw } from '@/styles';
import { EFFECT_LABELS, isEffect, STATUSES } from './filters';
import { OptionSheets, type OptionSheet } from './options/OptionSheets';
import { ReviewFooter } from './ReviewFooter';
import { ReviewRow } from './row/ReviewRow';
import { RowSheet } from './row/RowSheet';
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

  const chips = (
    <ChipRow label="Rows to show">
      {isEffect(filter) && (
        <Chip label={EFFECT_LABELS[filter]} isSelected onPress={() => setFilter('all')} />
      )}
      <Chip label="All" isSelected={filter === 'all'} onPress={() => setFilter('all')} />
      {STATUSES.filter(
        status => status === filter || status === 'matched' || detail.counts[status] > 0,
      ).map(status => (
        <Chip
          key={status}
          label={`${detail.counts[status].toLocaleString('en')} ${status}`}
          isSelected={filter === status}
          onPress={() => setFilter(status)}
        />
      ))}
    </ChipRow>
  );
  const header = (
    <View style={tw`gap-sm px-md py-sm`}>
      {filter === 'all' && <Summary detail={detail} preview={preview.data} onFilter={setFilter} />}
      <RetryBanner error={preview.error} onRetry={preview.refetch} />
      <Tasks
        detail={detail}
        conflicts={preview.data?.conflicts ?? 0}
        review={review}
        actions={actions}
        onOpen={setSheet}
      />
    </View>
  );
  return (
    <Screen
      title={detail.status === 'saved' ? 'Import saved' : 'Review'}
      layout="fill"
      actions={barActions}
      header={chips}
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
