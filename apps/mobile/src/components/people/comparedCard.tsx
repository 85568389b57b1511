import type { ComparedTitle, Comparison } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { AppIcon } from '../basics/AppIcon';
import { QuickAdd } from '../marks/QuickAdd';
import type { CardContent } from '../titles/PosterCard';

function Rating({ whose, rating }: { whose: string; rating: number | null }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${whose}: ${rating ?? 'not rated'}`}
      style={tw`flex-1 items-center rounded-badge bg-scrim py-xs`}
    >
      <AppText variant="caption" tone="soft">
        {whose}
      </AppText>
      <View style={tw`flex-row items-center gap-xs`}>
        {rating !== null && <AppIcon name="star" size={12} tone="gold" />}
        <AppText variant="small" isBold tone={rating === null ? 'soft' : 'gold'}>
          {rating ?? '–'}
        </AppText>
      </View>
    </View>
  );
}

/** A title in one of a friend's lists: with one-tap add where it is unseen, else with both ratings. */
export function comparedCard(
  list: Comparison,
  { title, myRating, theirRating }: ComparedTitle,
): CardContent {
  if (list === 'bothWant') return { title };
  if (list === 'theyLoved') {
    return { title, rating: theirRating, corner: <QuickAdd title={title} /> };
  }
  return {
    title,
    footer: (
      <View style={tw`flex-row gap-xs`}>
        <Rating whose="You" rating={myRating} />
        <Rating whose="Them" rating={theirRating} />
      </View>
    ),
  };
}
