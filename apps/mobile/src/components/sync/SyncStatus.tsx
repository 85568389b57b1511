import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLibraryStore } from '@/store/library';
import { tw } from '@/styles';
import { countOf } from '@/utils/wording';
import { AppText } from '../basics/AppText';
import { Icon, type IconName } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Banner } from '../feedback/Banner';
import { SyncSheet } from './SyncSheet';

const useIsSheetOpen = create(() => false);

export const showSyncSheet = (): void => useIsSheetOpen.setState(true);

export function SyncSheetHost(): ReactElement | null {
  return useIsSheetOpen() ? <SyncSheet onClose={() => useIsSheetOpen.setState(false)} /> : null;
}

interface Summary {
  icon: IconName;
  count: number;
  message: string;
  isError: boolean;
}

/** Null while all is well. An edit on its first try is not worth a mention. */
function useSyncSummary(): Summary | null {
  const isOnline = useIsOnline();
  const refused = useLibraryStore(state => state.rejected.length);
  const waiting = useLibraryStore(state => (state.stall || !isOnline ? state.pending.length : 0));
  if (refused) {
    const message = `${countOf(refused, 'edit was', 'edits were')} not saved`;
    return { icon: 'alert-circle', count: refused, message, isError: true };
  }
  const message = `${countOf(waiting, 'edit')} waiting to sync`;
  return waiting
    ? { icon: 'cloud-offline-outline', count: waiting, message, isError: false }
    : null;
}

export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const summary = useSyncSummary();
  const action = { label: 'View', accessibilityLabel: 'View edits', onPress: showSyncSheet };
  return summary && <Banner {...summary} action={action} style={style} />;
}

/** For an app bar, where it takes no room from the page. */
export function SyncButton(): ReactElement | null {
  const summary = useSyncSummary();
  if (!summary) return null;
  return (
    <Tappable
      aria-label={summary.message}
      onPress={showSyncSheet}
      style={tw`h-touch justify-center px-xs`}
    >
      <View style={tw`flex-row items-center gap-1.5 rounded-full bg-control px-3 py-1.5`}>
        <Icon name={summary.icon} size={16} tone={summary.isError ? 'alert' : 'soft'} />
        <AppText variant="small" isBold maxFontSizeMultiplier={1.3}>
          {summary.count}
        </AppText>
      </View>
    </Tappable>
  );
}
