import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, type RenderResult } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Providers } from '@/Providers';
import { queryClient } from '@/store/queryClient';

const Stack = createNativeStackNavigator();

// A cache timer would keep Jest waiting for five minutes.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

/** Renders one page inside the app's providers, on an empty query cache. */
export function renderScreen(page: ComponentType, params?: object): RenderResult {
  queryClient.clear();
  return render(
    <Providers>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Page" component={page} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
}
