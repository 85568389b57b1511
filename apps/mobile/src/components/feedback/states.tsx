import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFailure } from '@/hooks/useFailure';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { AppIcon, type IconName } from '../basics/AppIcon';
import { Button, type ButtonProps } from '../controls/Button';

interface EmptyProps {
  /** Left out where the state shares its screen, so that its action stays in view. */
  icon?: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyProps): ReactElement {
  return (
    <View
      style={tw.style('grow items-center justify-center gap-sm px-xl', icon ? 'py-xl' : 'py-sm')}
    >
      {icon && (
        <View style={tw`mb-sm h-18 w-18 items-center justify-center rounded-full bg-card`}>
          <AppIcon name={icon} size={32} tone="soft" />
        </View>
      )}
      <AppText role="heading" variant="section" isCentred>
        {title}
      </AppText>
      {message ? (
        <AppText variant="small" tone="soft" isCentred>
          {message}
        </AppText>
      ) : null}
      {action && <Button isSmall {...action} style={tw`mt-sm px-lg`} />}
      {children}
    </View>
  );
}

/** `feature` begins the sentence, as in "Search needs a connection". */
export function OfflineState({ feature }: { feature: string }): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="You're offline"
      message={`${feature} needs a connection. Your library still works, and edits sync once you're back.`}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const { isOffline, message, retry } = useFailure(error, onRetry);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? "You're offline" : "That didn't load"}
      message={message}
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}
