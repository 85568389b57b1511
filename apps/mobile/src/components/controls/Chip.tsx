import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { AppIcon, type IconName } from '../basics/AppIcon';
import { Tappable } from '../basics/Tappable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out, the chip is a plain button; given, it is a radio, or a checkbox if `isMultiple`. */
  isSelected?: boolean;
  isMultiple?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, isSelected, isMultiple, isDisabled } = props;
  const choiceRole = isMultiple ? 'checkbox' : 'radio';
  const icon = props.icon ?? (isMultiple ? (isSelected ? 'checkmark' : 'add') : undefined);
  return (
    <Tappable
      role={isSelected === undefined ? 'button' : choiceRole}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={tw`min-h-touch max-w-full justify-center py-xs`}
    >
      <View
        style={tw.style(
          'min-w-touch flex-row items-center justify-center gap-1.5 rounded-full px-md py-sm',
          isSelected ? 'bg-accent' : 'bg-control',
        )}
      >
        {icon && <AppIcon name={icon} size={16} />}
        <AppText variant="small" isBold numberOfLines={1} style={tw`shrink`}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines, inside its parent's padding. Otherwise it scrolls, edge to edge. */
  wraps?: boolean;
  label?: string;
}

export function ChipRow({ children, wraps, label }: ChipRowProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={wraps && tw`flex-row flex-wrap gap-x-sm`}>
      {wraps ? (
        children
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`gap-sm px-md`}
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}
