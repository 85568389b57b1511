import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TAB_BAR_HEIGHT } from '@/constants';
import { dismissToast, type Notice } from '@/store/overlays';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { AppIcon } from '../basics/AppIcon';
import { Button } from '../controls/Button';

const SHOWN_MS = { plain: 3000, long: 6000 };

// Taps pass through to the screen. On the web, only a created sheet can say `box-none`.
const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});

export function ToastBar({
  notice,
  edge,
}: {
  notice: Notice;
  edge: 'top' | 'bottom';
}): ReactElement {
  const { message, isError, action } = notice;
  const inset = useSafeAreaInsets()[edge] + (edge === 'top' ? SPACE.sm : TAB_BAR_HEIGHT + SPACE.xl);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(
      dismissToast,
      SHOWN_MS[notice.isError || notice.action ? 'long' : 'plain'],
    );
    return () => clearTimeout(timer);
  }, [notice]);
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[
        tw`absolute inset-x-4 min-h-13 flex-row items-center rounded-panel bg-raised pl-md pr-xs`,
        styles.passThrough,
        { [edge]: inset },
      ]}
    >
      <View style={[tw`flex-1 flex-row items-center gap-sm py-sm`, styles.inert]}>
        {isError && <AppIcon name="alert-circle" size={20} tone="alert" />}
        <AppText variant="small" style={tw`flex-1`}>
          {message}
        </AppText>
      </View>
      {action && (
        <Button
          kind="quiet"
          isSmall
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
