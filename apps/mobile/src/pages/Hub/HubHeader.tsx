import type { MediaType } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  AppIcon,
  PosterRail,
  searchPillStyle,
  SectionHeading,
  Tappable,
} from '@/components';
import { SyncBanner } from '@/components/sync';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecentTitles } from '@/hooks/useLibrary';
import { tw } from '@/styles';
import { MEDIA_WORDS, stateLabel } from '@/utils/wording';
import { Shortcuts } from './Shortcuts';
import { WeeklyPick } from './WeeklyPick';

export function HubHeader({ mediaType }: { mediaType: MediaType }): ReactElement {
  const navigation = useAppNavigation();
  const { many } = MEDIA_WORDS[mediaType];
  return (
    <View style={tw`gap-lg pb-3 pt-sm`}>
      <View style={tw`gap-md px-md`}>
        <SyncBanner />
        <Tappable
          style={searchPillStyle}
          onPress={() => navigation.navigate('Tabs', { screen: 'Search', params: { focus: true } })}
        >
          <AppIcon name="search" size={18} tone="soft" />
          <AppText tone="soft">Search {many}</AppText>
        </Tappable>
        <Shortcuts />
        <WeeklyPick />
      </View>
      <RecentRail mediaType={mediaType} />
      <SectionHeading title={`Popular ${many}`} style={tw`px-md`} />
    </View>
  );
}

function RecentRail({ mediaType }: { mediaType: MediaType }): ReactElement | null {
  const navigation = useAppNavigation();
  const recent = useRecentTitles(mediaType);
  if (!recent.length) return null;
  return (
    <View style={tw`-mt-2 gap-xs`}>
      <SectionHeading
        title="Recently marked"
        action={{ label: 'History', onPress: () => navigation.navigate('History') }}
        style={tw`px-md`}
      />
      <PosterRail
        items={recent}
        cardOf={({ title, mark }) => ({
          title,
          rating: mark.rating,
          caption: mark.state ? stateLabel(mark.state, mediaType) : undefined,
        })}
      />
    </View>
  );
}
