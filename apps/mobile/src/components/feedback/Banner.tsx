import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFailure } from '@/hooks/useFailure';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { AppIcon, type IconName } from '../basics/AppIcon';
import { Button, type ButtonProps } from '../controls/Button';

interface BannerProps {
  message: string;
  icon?: IconName;
  isError?: boolean;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, icon, isError, action, style }: BannerProps): ReactElement {
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        tw`min-h-13 flex-row items-center gap-3 rounded-panel bg-card py-sm pl-md pr-sm`,
        style,
      ]}
    >
      <AppIcon
        name={icon ?? (isError ? 'alert-circle' : 'information-circle-outline')}
        size={20}
        tone={isError ? 'alert' : 'soft'}
      />
      <AppText variant="small" style={tw`flex-1`}>
        {message}
      </AppText>
      {action && <Button isSmall {...action} />}
    </View>
  );
}

interface RetryProps {
  error: unknown;
  onRetry: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Nothing while there is no error. */
export function RetryBanner({ error, onRetry, style }: RetryProps): ReactElement | null {
  const { isOffline, message, retry } = useFailure(error, onRetry);
  if (!error) return null;
  return (
    <Banner
      isError
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      message={message}
      action={{ label: 'Retry', onPress: retry }}
      style={style}
    />
  );
}
