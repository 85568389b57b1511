import { formatCount, type ImportDetail } from '@twinpicks/core';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Tappable } from '@/components';
import { tw } from '@/styles';
import { STATUS_TONES, STATUSES, type RowFilter } from './filters';

interface Props {
  counts: ImportDetail['counts'];
  filter: RowFilter;
  onChange: (filter: RowFilter) => void;
}

/** Each count stands over its word, since chips for all five do not fit across a small phone. */
export function StatusFilter({ counts, filter, onChange }: Props): ReactElement {
  const shown = STATUSES.filter(
    status => status === filter || status === 'matched' || counts[status] > 0,
  );
  return (
    <View
      role="radiogroup"
      aria-label="Rows to show"
      style={tw`mx-md mb-xs flex-row flex-wrap rounded-panel bg-card p-xs`}
    >
      {(['all', ...shown] as const).map(value => {
        const isChosen = value === filter;
        const count = value === 'all' ? sumBy(STATUSES, status => counts[status]) : counts[value];
        const words = [formatCount(count), value === 'all' ? 'in all' : value];
        const tone =
          isChosen || value === 'all' || value === 'ignored' ? 'ink' : STATUS_TONES[value];
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={isChosen}
            aria-label={words.join(' ')}
            onPress={() => onChange(value)}
            style={tw.style(
              'min-h-touch min-w-touch grow items-center justify-center rounded-card px-xs',
              isChosen && 'bg-ink',
            )}
          >
            <AppText isBold tone={isChosen ? 'screen' : tone}>
              {words[0]}
            </AppText>
            <AppText variant="caption" tone={isChosen ? 'screen' : 'soft'}>
              {words[1]}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
