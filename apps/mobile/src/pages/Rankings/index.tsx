import { compareRanks } from '@twinpicks/core';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, EmptyState, MediaTypeControl, RowList, Screen, TitleRow } from '@/components';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibrarySource, useWatchedTitles } from '@/hooks/useLibrary';
import { useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';
import { countOf, MEDIA_WORDS } from '@/utils/wording';

const PODIUM = 3;

export function RankingsPage(): ReactElement {
  const navigation = useAppNavigation();
  const mediaType = useMediaType();
  const watched = useWatchedTitles(mediaType);
  const ranked = useMemo(
    () => [...watched].sort((a, b) => compareRanks(a.mark, b.mark)),
    [watched],
  );
  const { many, done } = MEDIA_WORDS[mediaType];

  return (
    <Screen
      layout="fill"
      title="Rankings"
      header={
        <View style={tw`px-md py-sm`}>
          <MediaTypeControl />
        </View>
      }
    >
      <RowList
        key={mediaType}
        source={useLibrarySource(ranked)}
        keyOf={({ title }) => title.id}
        renderItem={({ title, mark: { rankScore, comparisons } }, index) => (
          <TitleRow
            title={title}
            subtitle={[
              title.year,
              comparisons ? countOf(comparisons, 'matchup') : 'No matchups yet',
            ]
              .filter(Boolean)
              .join(' · ')}
            before={
              <AppText
                variant="section"
                tone={index < PODIUM ? 'gold' : 'soft'}
                isCentred
                style={tw`min-w-7`}
              >
                {index + 1}
              </AppText>
            }
            trailing={
              <AppText isBold testID="score" tone={comparisons ? 'ink' : 'soft'}>
                {Math.round(rankScore)}
              </AppText>
            }
          />
        )}
        empty={
          <EmptyState
            icon="podium-outline"
            title="Nothing to rank yet"
            message={`The ${many} you have ${done} line up here, best first.`}
            action={{ label: 'Go to Swipe', onPress: () => navigation.navigate('Swipe') }}
          />
        }
      />
    </Screen>
  );
}
