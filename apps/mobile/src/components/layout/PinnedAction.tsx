import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants';
import { useBottomClearance } from '@/hooks/useLayout';
import { tw } from '@/styles';
import { Button, type ButtonProps } from '../controls/Button';

interface Props extends ButtonProps {
  /** Under the red button: a quieter action or a note. */
  children?: ReactNode;
}

/** A screen's one red action, for `Screen`'s `footer`. */
export function PinnedAction({ children, ...button }: Props): ReactElement {
  const paddingBottom = useBottomClearance() + SPACE.md;
  return (
    <View style={[tw`gap-sm border-t border-control bg-screen px-md pt-3`, { paddingBottom }]}>
      <Button kind="primary" {...button} />
      {children}
    </View>
  );
}
