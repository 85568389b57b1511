import type { TasteCircle } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Avatar, ListRow, RetryBanner, RowSkeletons, SectionHeading } from '@/components';
import type { Loaded } from '@/hooks/api';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { tw } from '@/styles';
import { countOf } from '@/utils/wording';

export function CircleList({ list }: { list: Loaded<{ circles: TasteCircle[] }> }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View role="group" aria-label="Taste Circles" style={tw`gap-xs`}>
      <SectionHeading
        title="Taste Circles"
        detail="Closest to your taste first"
        style={tw`px-md`}
      />
      {list.isLoading && <RowSkeletons count={3} isRound />}
      {!list.data && <RetryBanner error={list.error} onRetry={list.refetch} style={tw`mx-md`} />}
      {list.data?.circles.map(({ id, name, description, memberCount, isJoined }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={description}
          leading={<Avatar name={name} />}
          hasChevron
          onPress={() => navigation.navigate('Circle', { circleId: id })}
        >
          <AppText variant="caption" tone={isJoined ? 'good' : 'soft'}>
            {`${isJoined ? 'Joined · ' : ''}${countOf(memberCount, 'member')}`}
          </AppText>
        </ListRow>
      ))}
    </View>
  );
}
