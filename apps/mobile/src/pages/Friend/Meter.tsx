import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PALETTE, type Tone } from '@/constants';
import { tw } from '@/styles';

/** A thin bar. Its figure must stand beside it as text. */
export function Meter({ percent, tone }: { percent: number | null; tone: Tone }): ReactElement {
  return (
    <View aria-hidden style={tw`h-1.5 overflow-hidden rounded-full bg-control`}>
      <View
        style={[
          tw`h-full rounded-full`,
          { width: `${percent ?? 0}%`, backgroundColor: PALETTE[tone] },
        ]}
      />
    </View>
  );
}
