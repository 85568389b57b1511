import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { Endpoint } from '@twinpicks/core';
import { AppState } from 'react-native';
import { hasStatus } from '@/services/api';
import { onConnectivityChange } from '@/services/connectivity';
import { forgetOpenedTitles } from './openedTitles';
import { answerQuestion, dismissToast } from './overlays';
import { useSessionStore } from './session';

export const queryClient = new QueryClient({
  defaultOptions: {
    // `always`: offline, a call fails and the screen says so, where the default would wait unseen.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && hasStatus(error, 502, 504),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Marks every query of these endpoints stale, and reloads those in use. */
export async function refreshQueries(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })),
  );
}

export function refreshLibraryQueries(): void {
  void queryClient.invalidateQueries({ predicate: query => !query.meta?.ignoresLibrary });
}

/** Called once at start: queries reload on a return to the app or the network. */
export function connectQueryClient(): void {
  onlineManager.setEventListener(onConnectivityChange);
  AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
}

useSessionStore.subscribe((now, before) => {
  if (!before.session || now.session?.user.id === before.session.user.id) return;
  queryClient.clear();
  forgetOpenedTitles();
  answerQuestion(false);
  dismissToast();
});
