import type { ImportRow } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, AppIcon, ListRow, Poster } from '@/components';
import { tw } from '@/styles';
import { nameAndYear } from '@/utils/wording';
import { STATUS_TONES } from '../filters';
import { describeRow } from './describeRow';
import { SourceLine } from './SourceLine';

const ICONS = {
  matched: 'checkmark',
  ambiguous: 'help',
  unmatched: 'close',
  ignored: 'remove',
} as const;

export function ReviewRow({ row, onPress }: { row: ImportRow; onPress: () => void }): ReactElement {
  const title = row.status === 'matched' ? row.title : null;
  const [source] = row.sources;
  return (
    <ListRow
      leading={
        title ? (
          <Poster title={title} width={48} />
        ) : (
          <View style={tw`h-18 w-12 items-center justify-center rounded-badge bg-card`}>
            <AppIcon name={ICONS[row.status]} tone={STATUS_TONES[row.status]} />
          </View>
        )
      }
      title={nameAndYear(title ?? row) || (source?.text ?? '')}
      subtitle={describeRow(row)}
      hasChevron
      onPress={onPress}
    >
      {row.warning ? (
        <AppText variant="caption" tone="gold" numberOfLines={2}>
          {row.warning}
        </AppText>
      ) : null}
      {source && <SourceLine source={source} isShort />}
    </ListRow>
  );
}
