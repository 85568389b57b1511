import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { PALETTE } from '@/constants';
import { tw } from '@/styles';
import { AppText } from './AppText';

/** Two cards, one of them picked, and the name. The same drawing as `assets/icon.svg`. */
export function Logo({ isLarge }: { isLarge?: boolean }): ReactElement {
  const size = isLarge ? 48 : 34;
  return (
    <View style={tw`flex-row items-center gap-sm`}>
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="12 12 76 76">
          <Rect
            x={22}
            y={25}
            width={33}
            height={48}
            rx={6}
            fill={PALETTE.ink}
            transform="rotate(-14 38 49)"
          />
          <Rect
            x={42}
            y={26}
            width={36}
            height={51}
            rx={7}
            fill={PALETTE.accent}
            stroke={PALETTE.screen}
            strokeWidth={3}
            transform="rotate(12 60 51)"
          />
          <Path
            d="M52 51l5.5 7L69 45"
            fill="none"
            stroke={PALETTE.ink}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <AppText role="heading" variant={isLarge ? 'title' : 'display'}>
        Twin Picks
      </AppText>
    </View>
  );
}
