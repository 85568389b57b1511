import type { ImportRow, ImportRowEdit } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Chip, ChipRow, RatingPicker, SegmentedControl, TitleRow } from '@/components';
import { tw } from '@/styles';
import { stateOptions } from '@/utils/wording';
import { describeRow } from './describeRow';

interface Props {
  row: ImportRow;
  isBusy: boolean;
  onEdit: (edit: ImportRowEdit) => void;
}

export function MatchedFields({ row, isBusy, onEdit }: Props): ReactElement | null {
  if (!row.title) return null;
  const conflict = row.outcome?.conflict;
  return (
    <View>
      <TitleRow title={row.title} onPress={undefined}>
        <AppText variant="small">{describeRow(row)}</AppText>
      </TitleRow>
      <View
        aria-busy={isBusy}
        style={[tw`gap-sm px-md pt-sm`, isBusy && { opacity: 0.6, pointerEvents: 'none' }]}
      >
        {conflict && (
          <ChipRow wraps label="Rating to keep">
            <Chip
              icon="star"
              label={`Keep my ${conflict.stored}`}
              isSelected={conflict.kept === 'stored'}
              onPress={() => onEdit({ keepRating: 'stored' })}
            />
            <Chip
              icon="star"
              label={`Take the imported ${conflict.imported}`}
              isSelected={conflict.kept === 'imported'}
              onPress={() => onEdit({ keepRating: 'imported' })}
            />
          </ChipRow>
        )}
        {row.isSaved && (
          <AppText variant="small" tone="soft">
            This row is saved. Change the mark on the title&apos;s page, or undo the import.
          </AppText>
        )}
        {!row.isSaved && conflict?.kept !== null && (
          <>
            <SegmentedControl
              label="State"
              options={stateOptions(row.title.mediaType)}
              value={row.state}
              onChange={state => onEdit({ state })}
            />
            <RatingPicker
              value={row.rating}
              onChange={rating => onEdit({ rating: rating === row.rating ? null : rating })}
            />
            {row.rating !== null && (
              <AppText variant="caption" tone="soft">
                Tap the rating again to leave it out.
              </AppText>
            )}
          </>
        )}
      </View>
    </View>
  );
}
