import { MIN_PEOPLE_FOR_PUBLIC_FIGURE, type circlesApi, type EndpointReply } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Avatar, Banner, SectionHeading } from '@/components';
import { RatingsRail } from '@/components/titles/RatingsRail';
import { useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';
import { countOf, MEDIA_WORDS } from '@/utils/wording';

interface Props {
  circle: EndpointReply<typeof circlesApi.one>;
}

export function CircleHeader({ circle }: Props): ReactElement {
  const { one, many } = MEDIA_WORDS[useMediaType()];
  return (
    <View style={tw`gap-lg pb-sm`}>
      <View style={tw`items-center gap-sm px-md`}>
        <Avatar name={circle.name} size={72} />
        <AppText role="heading" variant="title" isCentred>
          {circle.name}
        </AppText>
        <AppText isCentred>{circle.description}</AppText>
        <AppText variant="small" tone="soft" isCentred>
          {circle.seedGenres.join(' · ')}
        </AppText>
      </View>
      {circle.hasSamples && (
        <Banner message="Sample members and figures, from the demo." style={tw`mx-md`} />
      )}
      <RatingsRail
        title={`Top ${many}`}
        detail="By members’ ratings, counted every night"
        items={circle.topTitles}
        emptyText={`Waiting for ${MIN_PEOPLE_FOR_PUBLIC_FIGURE} members to rate the same ${one} highly.`}
      />
      <SectionHeading title={countOf(circle.memberCount, 'member')} style={tw`px-md`} />
    </View>
  );
}
