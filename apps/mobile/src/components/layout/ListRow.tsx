import type { ReactElement, ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';
import { PALETTE } from '@/constants';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { AppIcon, type IconName } from '../basics/AppIcon';
import { Tappable } from '../basics/Tappable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of `icon`: an avatar, a poster. */
  leading?: ReactNode;
  /** Beside the tappable part, so it may hold buttons. */
  trailing?: ReactNode;
  /** Under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Makes the row a choice with a tick: a radio, or a checkbox if `isMultiple`. */
  isSelected?: boolean;
  isMultiple?: boolean;
  hasChevron?: boolean;
  isDanger?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, trailing, onPress, isSelected } = props;
  const tone = props.isDanger ? 'alert' : 'ink';
  const isChoice = isSelected !== undefined;
  const bodyStyle = tw.style(
    'min-h-14 flex-1 flex-row items-center gap-3 py-sm pl-md',
    trailing ? 'pr-sm' : 'pr-md',
  );
  const body = (
    <>
      {props.leading ?? (icon && <AppIcon name={icon} size={22} tone={tone} />)}
      <View style={tw`flex-1 gap-0.5`}>
        <AppText tone={tone} isBold numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" tone="soft" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
        {props.children}
      </View>
      {isChoice && (
        <AppIcon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isSelected ? 'alert' : 'faint'}
        />
      )}
      {props.hasChevron && <AppIcon name="chevron-forward" size={18} tone="soft" />}
    </>
  );
  return (
    <View style={tw`flex-row items-center`}>
      {onPress ? (
        <Tappable
          role={isChoice ? (props.isMultiple ? 'checkbox' : 'radio') : 'button'}
          aria-checked={isSelected}
          aria-label={props.accessibilityLabel}
          disabled={props.isDisabled}
          onPress={() => onPress()}
          style={bodyStyle}
        >
          {body}
        </Tappable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {trailing ? <View style={tw`flex-row items-center gap-sm pr-md`}>{trailing}</View> : null}
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row} trailing={<SwitchFace isOn={value} />} />
    </Tappable>
  );
}

/** The whole row is the control. A browser's own switch would be a second one inside it. */
function SwitchFace({ isOn }: { isOn: boolean }): ReactElement {
  if (Platform.OS !== 'web') {
    return (
      <View aria-hidden pointerEvents="none">
        <Switch
          value={isOn}
          thumbColor={PALETTE.ink}
          trackColor={{ true: PALETTE.accent, false: PALETTE.faint }}
        />
      </View>
    );
  }
  return (
    <View style={tw.style('w-12 rounded-full p-0.5', isOn ? 'items-end bg-accent' : 'bg-faint')}>
      <View style={tw`h-6 w-6 rounded-full bg-ink`} />
    </View>
  );
}
