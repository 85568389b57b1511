import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { PALETTE, TYPE, type Tone } from '@/constants';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  isBold?: boolean;
  isCentred?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  isBold,
  isCentred,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        TYPE[variant],
        { color: PALETTE[tone] },
        isBold && { fontWeight: '600' },
        isCentred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
