import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button unless told otherwise, dimmed while pressed. */
export function Tappable({ style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.6 },
        rest.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
