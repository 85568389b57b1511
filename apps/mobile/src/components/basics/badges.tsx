import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '@/styles';
import { formatRating } from '@/utils/wording';
import { AppText } from './AppText';
import { AppIcon } from './AppIcon';

/** A rating out of 10, gold on black. */
export function RatingBadge({ rating }: { rating: number }): ReactElement {
  return (
    <View style={tw`flex-row items-center gap-xs rounded-badge bg-scrim px-1.5 py-0.5`}>
      <AppIcon name="star" size={11} tone="gold" />
      <AppText variant="caption" tone="gold" isBold>
        {formatRating(rating)}
      </AppText>
    </View>
  );
}

/** Nothing at zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View style={tw`min-w-5 items-center rounded-full bg-accent px-1.5 py-0.5`}>
      <AppText variant="caption" isBold maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}
