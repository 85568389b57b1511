import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants';
import { tw } from '@/styles';
import { CountBadge } from '../basics/badges';
import { AppIcon, type IconName } from '../basics/AppIcon';
import { Tappable } from '../basics/Tappable';

interface Props {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  isFilled?: boolean;
  isDisabled?: boolean;
  count?: number;
}

export function IconButton(props: Props): ReactElement {
  const { icon, label, onPress, tone, isFilled, isDisabled, count = 0 } = props;
  return (
    <Tappable
      aria-label={count ? `${label}, ${count} new` : label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={tw.style(
        'h-touch w-touch items-center justify-center rounded-full',
        isFilled && 'bg-control',
      )}
    >
      <AppIcon name={icon} tone={tone} size={isFilled ? 22 : 24} />
      <View style={tw`absolute right-0 top-0`}>
        <CountBadge count={count} />
      </View>
    </Tappable>
  );
}
