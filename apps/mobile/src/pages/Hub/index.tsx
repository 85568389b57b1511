import { feedsApi } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  catalogCard,
  EmptyState,
  IconButton,
  Logo,
  MediaTypeControl,
  PosterGrid,
  Screen,
} from '@/components';
import { usePagedQuery } from '@/hooks/api';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { syncLibrary } from '@/store/library';
import { useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';
import { MEDIA_WORDS } from '@/utils/wording';
import { HubHeader } from './HubHeader';

const FRESH_MS = 10 * 60 * 1000;

export function HubPage(): ReactElement {
  const navigation = useAppNavigation();
  const type = useMediaType();
  const isOnline = useIsOnline();
  // It ignores edits, so that a card stays under the finger that has just marked it.
  const popular = usePagedQuery(
    feedsApi.cards,
    { params: { key: 'popular' }, query: { type, limit: 20 } },
    { persist: true, ignoresLibrary: true, staleMs: FRESH_MS },
  );
  const source = {
    ...popular,
    // Offline, the stored page is all there is to offer, and nothing has gone wrong.
    error: isOnline || !popular.items.length ? popular.error : null,
    refetch: () => Promise.all([popular.refetch(), syncLibrary()]),
  };
  return (
    <Screen
      title={<Logo />}
      layout="fill"
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      header={
        <View style={tw`px-md pb-sm`}>
          <MediaTypeControl />
        </View>
      }
    >
      <PosterGrid
        key={type}
        source={source}
        cardOf={catalogCard}
        hasTallHeader
        header={<HubHeader mediaType={type} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={`You've been through the popular ${MEDIA_WORDS[type].many}`}
            message="Search finds the rest of the catalogue."
          />
        }
      />
    </Screen>
  );
}
