import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '@/styles';
import { seededChoices } from '@/utils/seededChoices';
import { initialOf } from '@/utils/wording';
import { AppText } from './AppText';

const GROUNDS = [
  '#B3261E',
  '#A8480F',
  '#2E6B34',
  '#0F6A73',
  '#2456B3',
  '#6A3FB5',
  '#A3246B',
] as const;

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  const backgroundColor = seededChoices(name.toLowerCase()).pick(GROUNDS);
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full`,
        { width: size, height: size, backgroundColor },
      ]}
    >
      <AppText isBold allowFontScaling={false} style={{ fontSize: size * 0.42, lineHeight: size }}>
        {initialOf(name)}
      </AppText>
    </View>
  );
}
