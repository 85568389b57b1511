import { comparisonSchema, friendsApi, mediaTypeSchema } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { AppText, comparedCard, EmptyState, NotFriends, PosterGrid, Screen } from '@/components';
import { usePagedQuery } from '@/hooks/api';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { hasStatus } from '@/services/api';
import { tw } from '@/styles';
import { comparisonTitle } from '@/utils/twinWording';
import { MEDIA_WORDS } from '@/utils/wording';

export function FriendTitlesPage(): ReactElement {
  const { username, ...asked } = useRouteParams<'FriendTitles'>();
  const type = mediaTypeSchema.catch('movie').parse(asked.type);
  const list = comparisonSchema.catch('shared').parse(asked.list);
  const titles = usePagedQuery(friendsApi.comparedTitles, {
    params: { username },
    query: { type, list },
  });
  return (
    <Screen title={comparisonTitle(list, type)} layout="fill">
      {hasStatus(titles.error, 400, 404) ? (
        <NotFriends username={username} />
      ) : (
        <PosterGrid
          source={titles}
          cardOf={item => comparedCard(list, item)}
          header={
            <AppText variant="small" tone="soft" style={tw`px-md pb-md`}>
              {MEDIA_WORDS[type].hub} · You and {username}
            </AppText>
          }
          empty={
            <EmptyState
              icon="albums-outline"
              title="Nothing here yet"
              message={`Mark and rate more ${MEDIA_WORDS[type].many}, and this list fills up.`}
            />
          }
        />
      )}
    </Screen>
  );
}
