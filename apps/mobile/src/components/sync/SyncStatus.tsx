import { useEffect, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeEdit, useLibraryStore } from '@/store/library';
import { toast } from '@/store/overlays';
import { tw } from '@/styles';
import { countOf } from '@/utils/wording';
import { AppText } from '../basics/AppText';
import { AppIcon, type IconName } from '../basics/AppIcon';
import { Tappable } from '../basics/Tappable';
import { Banner } from '../feedback/Banner';
import { SyncSheet } from './SyncSheet';

const useIsSheetOpen = create(() => false);

const showSyncSheet = (): void => useIsSheetOpen.setState(true);

/** Mounted once while signed in: announces a refused edit, and holds the sheet of edits. */
export function SyncNotices(): ReactElement | null {
  useEffect(
    () =>
      useLibraryStore.subscribe(({ rejected }, before) => {
        const newest = rejected[before.rejected.length];
        if (!newest || !before.isLoaded) return;
        const action = { label: 'View', onPress: showSyncSheet };
        toast(`Not saved: ${describeEdit(newest.edit)}`, { isError: true, action });
      }),
    [],
  );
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
        <AppIcon name={summary.icon} size={16} tone={summary.isError ? 'alert' : 'soft'} />
        <AppText variant="small" isBold maxFontSizeMultiplier={1.3}>
          {summary.count}
        </AppText>
      </View>
    </Tappable>
  );
}
