import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { PALETTE } from '@/constants';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { AppIcon, type IconName } from '../basics/AppIcon';
import { Tappable } from '../basics/Tappable';

const KINDS = {
  primary: { ground: PALETTE.accent, tone: 'ink' },
  secondary: { ground: PALETTE.control, tone: 'ink' },
  quiet: { ground: 'transparent', tone: 'ink' },
  danger: { ground: PALETTE.control, tone: 'alert' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary`. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Where the label alone does not say what it acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, kind = 'secondary', icon, isSmall, isBusy, isDisabled } = props;
  const { ground, tone } = KINDS[kind];
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={props.accessibilityLabel ?? label}
      style={[
        tw`flex-row items-center justify-center gap-sm rounded-card px-md py-sm`,
        isSmall ? tw`min-h-touch` : tw`min-h-13`,
        { backgroundColor: ground },
        props.style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={PALETTE[tone]} />
      ) : (
        icon && <AppIcon name={icon} size={isSmall ? 18 : 20} tone={tone} />
      )}
      <AppText variant={isSmall ? 'small' : 'body'} tone={tone} isBold isCentred style={tw`shrink`}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** Buttons side by side, of equal width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={tw`flex-row gap-sm`}>
      {Children.map(children, button => button && <View style={tw`flex-1`}>{button}</View>)}
    </View>
  );
}
