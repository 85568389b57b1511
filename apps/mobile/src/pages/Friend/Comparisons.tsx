import { COMPARISONS, type Comparison, type HubComparison } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { comparedCard, PosterRail, SectionHeading } from '@/components';
import { tw } from '@/styles';
import { comparisonTitle } from '@/utils/twinWording';
import { countOf, MEDIA_WORDS } from '@/utils/wording';
import { Likings } from './Likings';

interface Props {
  comparison: HubComparison;
  onOpenList: (list: Comparison) => void;
}

/** A rail for each list that holds a title, then the genres and creators that both like. */
export function Comparisons({ comparison, onOpenList }: Props): ReactElement {
  const { mediaType, lists, genres, creators } = comparison;
  const { one, creator } = MEDIA_WORDS[mediaType];
  return (
    <>
      {COMPARISONS.filter(list => lists[list].total > 0).map(list => {
        const title = comparisonTitle(list, mediaType);
        return (
          <View key={`${mediaType} ${list}`} role="group" aria-label={title} style={tw`gap-sm`}>
            <SectionHeading
              title={title}
              detail={countOf(lists[list].total, one)}
              action={{ label: 'All', onPress: () => onOpenList(list) }}
              style={tw`px-md`}
            />
            <PosterRail items={lists[list].items} cardOf={item => comparedCard(list, item)} />
          </View>
        );
      })}
      <Likings title="Genres you share" likings={genres} />
      <Likings title={`${creator}s you share`} likings={creators} />
    </>
  );
}
