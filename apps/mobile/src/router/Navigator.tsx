import {
  getActionFromState,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { clearPendingPath, useLinkStore } from '@/store/links';
import { navigationTheme } from '@/styles';
import { linking, stateOfPath } from './linking';
import { PAGES, type StackParams } from './routes';
import { Tabs } from './Tabs';

// Off by default on the web, where hidden tabs would then stay within the keyboard's reach.
enableScreens();

const Stack = createNativeStackNavigator<StackParams>();

export function Navigator(): ReactElement {
  const container = useNavigationContainerRef<StackParams>();
  const [initialState] = useState(() => stateOfPath(useLinkStore.getState().pendingPath));

  useEffect(() => {
    clearPendingPath();
    return useLinkStore.subscribe(({ pendingPath }) => {
      if (!pendingPath) return;
      clearPendingPath();
      const state = stateOfPath(pendingPath);
      const action = state && getActionFromState(state, linking.config);
      if (action) container.dispatch(action);
    });
  }, [container]);

  return (
    <NavigationContainer
      ref={container}
      theme={navigationTheme}
      linking={linking}
      initialState={initialState}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · Twin Picks`,
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(PAGES).map(([name, { page, title, options }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof typeof PAGES}
            component={page}
            options={{ title, ...options }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
