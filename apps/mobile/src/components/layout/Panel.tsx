import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { tw } from '@/styles';

interface Props extends ViewProps {
  /** For rows, which bring their own padding. */
  isFlush?: boolean;
}

export function Panel({ isFlush, style, ...rest }: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[tw`overflow-hidden rounded-panel bg-card`, !isFlush && tw`gap-sm p-md`, style]}
    />
  );
}
