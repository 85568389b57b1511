import type { MediaType } from '@twinpicks/core';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText, AppIcon } from '@/components';
import { PALETTE } from '@/constants';
import type { Verdict } from '@/store/deck';
import { tw } from '@/styles';
import { VERDICT_LOOKS, verdictWord } from '../verdicts';
import { leanOf, type Vector } from './dragRules';

/** Each stands on the edge that stays in view as the card leaves. */
const PLACES: Record<Verdict, { place: string; degrees: number }> = {
  watched: { place: 'left-5 top-8', degrees: -12 },
  skipped: { place: 'right-5 top-8', degrees: 12 },
  watchlist: { place: 'bottom-28 self-center', degrees: -4 },
};

interface Props {
  verdict: Verdict;
  mediaType: MediaType;
  offset: SharedValue<Vector>;
}

export function Stamp({ verdict, mediaType, offset }: Props): ReactElement {
  const { icon, tone } = VERDICT_LOOKS[verdict];
  const { place, degrees } = PLACES[verdict];
  const pressed = useAnimatedStyle(() => {
    const lean = leanOf(offset.get());
    const strength = lean.verdict === verdict ? lean.strength : 0;
    return {
      opacity: Math.max(strength * 1.25 - 0.25, 0),
      transform: [{ rotate: `${degrees}deg` }, { scale: 1.2 - strength * 0.2 }],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        tw`absolute flex-row items-center gap-sm rounded-card border-4 bg-screen px-3 py-1.5`,
        tw.style(place),
        { borderColor: PALETTE[tone] },
        pressed,
      ]}
    >
      <AppIcon name={icon} tone={tone} size={26} />
      <AppText variant="display" tone={tone} allowFontScaling={false} style={tw`uppercase`}>
        {verdictWord(verdict, mediaType)}
      </AppText>
    </Animated.View>
  );
}
