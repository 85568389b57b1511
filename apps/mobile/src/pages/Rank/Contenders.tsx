import type { TitleSummary } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, AppIcon, Poster, Tappable } from '@/components';
import { SPACE } from '@/constants';
import { useAppWidth } from '@/hooks/useLayout';
import { tw } from '@/styles';
import { yearAndCreator } from '@/utils/wording';
import type { Pair } from './usePair';

interface Props {
  pair: Pair;
  winnerId: string | null;
  onPick: (winner: TitleSummary, loser: TitleSummary) => unknown;
}

export function Contenders({ pair: [left, right], winnerId, onPick }: Props): ReactElement {
  const width = Math.floor((useAppWidth() - SPACE.md * 3) / 2);
  const card = (title: TitleSummary, rival: TitleSummary): ReactElement => (
    <Tappable
      testID="contender"
      accessibilityHint="Picks it as the winner."
      onPress={() => onPick(title, rival)}
      style={[
        tw`overflow-hidden rounded-card bg-card`,
        { width, opacity: winnerId === rival.id ? 0.3 : 1 },
      ]}
    >
      <Poster title={title} width={width} radius={0} />
      {/* Whole names, since sequels differ only at the end. */}
      <View style={tw`min-h-20 gap-0.5 p-sm`}>
        <AppText variant="small" isBold numberOfLines={4}>
          {title.name}
        </AppText>
        <AppText variant="caption" tone="soft" numberOfLines={1}>
          {yearAndCreator(title)}
        </AppText>
      </View>
      {winnerId === title.id && (
        <View style={tw`absolute right-2 top-2 rounded-full bg-gold p-sm`}>
          <AppIcon name="trophy" size={20} tone="screen" />
        </View>
      )}
    </Tappable>
  );
  return (
    <View style={tw`flex-row gap-md`}>
      {card(left, right)}
      {card(right, left)}
    </View>
  );
}
