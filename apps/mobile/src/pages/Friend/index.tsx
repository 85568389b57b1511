import { friendsApi, type Comparison } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  ErrorState,
  IconButton,
  NotFriends,
  PersonMenu,
  PinnedAction,
  PosterRail,
  RetryBanner,
  Screen,
  SkeletonBlock,
  SkeletonGroup,
} from '@/components';
import { useApiQuery } from '@/hooks/api';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { hasStatus } from '@/services/api';
import { setMediaType, useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';
import { MEDIA_WORDS } from '@/utils/wording';
import { Comparisons } from './Comparisons';
import { FillOverlap } from './FillOverlap';
import { Gauge, GAUGE_SIZE } from './Gauge';
import { HubBars } from './HubBars';
import { ScoreHelp } from './ScoreHelp';
import { ScoreParts } from './ScoreParts';

function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={tw`items-center gap-md pt-sm`}>
      <SkeletonBlock style={[tw`rounded-full`, { width: GAUGE_SIZE, height: GAUGE_SIZE }]} />
      <SkeletonBlock style={tw`h-8 w-1/2`} />
      <SkeletonBlock style={tw`h-44 w-full`} />
    </SkeletonGroup>
  );
}

// Nothing here is kept on the phone, so that none of it outlives the friendship.
export function FriendPage(): ReactElement {
  const navigation = useAppNavigation();
  const { username } = useRouteParams<'Friend'>();
  const type = useMediaType();
  const [sheet, setSheet] = useState<'menu' | 'help' | null>(null);
  const profile = useApiQuery(friendsApi.profile, { params: { username } });
  const compared = useApiQuery(friendsApi.comparison, { params: { username }, query: { type } });
  const reload = (): Promise<unknown> => Promise.all([profile.refetch(), compared.refetch()]);

  const isStranger = [profile, compared].some(({ error }) => hasStatus(error, 400, 404));
  if (isStranger || !profile.data) {
    return (
      <Screen title={username}>
        {isStranger ? (
          <NotFriends username={username} />
        ) : profile.isLoading ? (
          <ProfileSkeleton />
        ) : (
          <ErrorState error={profile.error} onRetry={reload} />
        )}
      </Screen>
    );
  }

  const friend = profile.data;
  const hub = friend.twin.hubs[type];
  const comparison = compared.data;
  const openList = (list: Comparison): void =>
    navigation.push('FriendTitles', { username, type, list });
  const swipe = (): void => navigation.push('Swipe', { friend: friend.username });
  const findSomething = (): void => {
    const list = (['theyLoved', 'bothWant'] as const).find(name => comparison?.lists[name].total);
    if (list) openList(list);
    else if (comparison?.feedSize) swipe();
    else navigation.push('GroupPick', { friend: friend.username });
  };
  const fillOverlap = comparison && (
    <FillOverlap
      username={friend.username}
      hub={hub}
      mediaType={type}
      feedSize={comparison.feedSize}
      onSwipe={swipe}
    />
  );

  return (
    <Screen
      title={friend.username}
      layout="scroll"
      onRefresh={reload}
      actions={
        <>
          <IconButton
            icon="help-circle-outline"
            label="How the score works"
            onPress={() => setSheet('help')}
          />
          <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setSheet('menu')} />
        </>
      }
      footer={
        <PinnedAction
          label={`Find something to ${MEDIA_WORDS[type].verb}`}
          isDisabled={!comparison}
          onPress={findSomething}
        />
      }
    >
      <View style={tw`gap-lg`}>
        <Gauge {...friend} />
        <View style={tw`gap-sm px-md`}>
          <RetryBanner error={profile.error ?? compared.error} onRetry={reload} />
          <HubBars hubs={friend.twin.hubs} chosen={type} onChoose={setMediaType} />
          {hub.percent === null ? fillOverlap : <ScoreParts hub={hub} mediaType={type} />}
        </View>
        {compared.isLoading && <PosterRail isLoading items={[]} cardOf={card => card} />}
        {comparison && <Comparisons comparison={comparison} onOpenList={openList} />}
        {hub.percent !== null && <View style={tw`px-md`}>{fillOverlap}</View>}
      </View>
      {sheet === 'help' && <ScoreHelp onClose={() => setSheet(null)} />}
      {sheet === 'menu' && (
        <PersonMenu
          isFriend
          username={friend.username}
          onClose={() => setSheet(null)}
          onParted={() => navigation.popTo('Tabs', { screen: 'Social' })}
        />
      )}
    </Screen>
  );
}
