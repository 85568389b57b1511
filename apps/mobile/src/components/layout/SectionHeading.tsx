import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { AppIcon } from '../basics/AppIcon';
import { Tappable } from '../basics/Tappable';

interface Props {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
  /** It has no side margins of its own. */
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, detail, action, style }: Props): ReactElement {
  return (
    <View style={[tw`flex-row items-center gap-sm`, style]}>
      <View style={tw`flex-1 gap-0.5`}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {detail ? (
          <AppText variant="small" tone="soft">
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Tappable
          aria-label={`${action.label}: ${title}`}
          onPress={() => action.onPress()}
          style={tw`min-h-touch flex-row items-center pl-sm`}
        >
          <AppText variant="small" tone="soft" isBold>
            {action.label}
          </AppText>
          <AppIcon name="chevron-forward" size={16} tone="soft" />
        </Tappable>
      )}
    </View>
  );
}
