import upperFirst from 'lodash/upperFirst';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  ButtonRow,
  EmptyState,
  ErrorState,
  MarkSheet,
  PinnedAction,
  Poster,
  RetryBanner,
  Screen,
  SkeletonBlock,
  SkeletonGroup,
} from '@/components';
import { POSTER_RATIO, RADIUS } from '@/constants';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useAppWidth } from '@/hooks/useLayout';
import { hasStatus } from '@/services/api';
import { tw } from '@/styles';
import { MEDIA_WORDS } from '@/utils/wording';
import { WhereToWatch } from './availability/WhereToWatch';
import { CatalogFacts, OwnFacts } from './facts';
import { FriendRatings } from './FriendRatings';
import { ListButton } from './ListButton';
import { SendButton } from './SendButton';
import { useTitle } from './useTitle';

const POSTER_SHARE = 0.54;

export function TitleDetailPage(): ReactElement {
  const { titleId } = useRouteParams<'Title'>();
  const { data: title, error, isLoading, refetch } = useTitle(titleId);
  const [isMarking, setIsMarking] = useState(false);
  const width = Math.round(useAppWidth() * POSTER_SHARE);

  if (!title) {
    return (
      <Screen>
        {isLoading ? (
          <SkeletonGroup style={tw`items-center gap-md`}>
            <SkeletonBlock style={{ width, height: width / POSTER_RATIO }} />
            <SkeletonBlock style={tw`h-8 w-2/3`} />
            <SkeletonBlock style={tw`h-24 w-full`} />
          </SkeletonGroup>
        ) : hasStatus(error, 400, 404) ? (
          <EmptyState
            icon="help"
            title="No such title"
            message="Go back and search for it by name."
          />
        ) : (
          <ErrorState error={error} onRetry={refetch} />
        )}
      </Screen>
    );
  }

  return (
    <Screen footer={<PinnedAction label="Mark or rate" onPress={() => setIsMarking(true)} />}>
      <View style={tw`items-center gap-xs`}>
        <Poster title={title} width={width} radius={RADIUS.panel} />
        <AppText role="heading" variant="title" isCentred style={tw`mt-3 max-w-full`}>
          {title.name}
        </AppText>
        <AppText variant="small" tone="soft" isCentred>
          {[title.year, upperFirst(MEDIA_WORDS[title.mediaType].one), ...title.genres.slice(0, 3)]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      <ButtonRow>
        <ListButton title={title} />
        <SendButton title={title} />
      </ButtonRow>
      <OwnFacts title={title} />
      <RetryBanner error={title.synopsis === undefined ? error : null} onRetry={refetch} />
      {title.synopsis ? <AppText selectable>{title.synopsis}</AppText> : null}
      <CatalogFacts title={title} />
      {title.mediaType !== 'book' && <WhereToWatch titleId={title.id} />}
      <FriendRatings title={title} />
      {isMarking && <MarkSheet title={title} onClose={() => setIsMarking(false)} />}
    </Screen>
  );
}
