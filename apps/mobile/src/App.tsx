import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { loadIconFont } from '@/components';
import { CrashGuard } from '@/components/feedback/CrashGuard';
import { MAX_APP_WIDTH } from '@/constants';
import { Providers } from '@/Providers';
import { NavigationRoot } from '@/router';
import { watchConnectivity } from '@/services/connectivity';
import { watchLibrary } from '@/store/library';
import { receiveLinks } from '@/store/links';
import { connectQueryClient, refreshLibraryQueries } from '@/store/queryClient';
import { restoreSession } from '@/store/session';
import { tw } from '@/styles';

export function App(): ReactElement {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    watchConnectivity();
    connectQueryClient();
    const stopWatching = watchLibrary(refreshLibraryQueries);
    void Promise.all([restoreSession(), receiveLinks(), loadIconFont()]).then(() =>
      setIsReady(true),
    );
    return stopWatching;
  }, []);
  return (
    <View style={tw`flex-1 items-center bg-screen`}>
      <StatusBar style="light" />
      <View style={[tw`w-full flex-1 overflow-hidden`, { maxWidth: MAX_APP_WIDTH }]}>
        <Providers>
          <CrashGuard>{isReady && <NavigationRoot />}</CrashGuard>
        </Providers>
      </View>
    </View>
  );
}
