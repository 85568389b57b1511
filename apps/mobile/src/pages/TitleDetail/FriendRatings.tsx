import { friendsApi, type TitleSummary } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Button, ListRow, Panel, RatingBadge, SectionHeading } from '@/components';
import { useApiQuery } from '@/hooks/api';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { tw } from '@/styles';
import { stateLabel } from '@/utils/wording';

const SHOWN_AT_FIRST = 4;

/** Nothing where no friend has marked it. */
export function FriendRatings({ title }: { title: TitleSummary }): ReactElement | null {
  const navigation = useAppNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const input = { params: { titleId: title.id } };
  const marks = useApiQuery(friendsApi.marksOfTitle, input, { ignoresLibrary: true }).data?.items;
  if (!marks?.length) return null;
  const shown = showsAll ? marks : marks.slice(0, SHOWN_AT_FIRST);
  return (
    <View role="group" aria-label="Friends" style={tw`gap-sm`}>
      <SectionHeading title="Friends" />
      <Panel isFlush>
        {shown.map(({ username, state, rating }) => (
          <ListRow
            key={username}
            title={username}
            subtitle={stateLabel(state, title.mediaType)}
            leading={<Avatar name={username} size={36} />}
            trailing={rating !== null && <RatingBadge rating={rating} />}
            onPress={() => navigation.push('Friend', { username })}
          />
        ))}
      </Panel>
      {shown.length < marks.length && (
        <Button isSmall label={`Show all ${marks.length}`} onPress={() => setShowsAll(true)} />
      )}
    </View>
  );
}
