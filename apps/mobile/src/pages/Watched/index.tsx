import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, EmptyState, PosterGrid, Screen } from '@/components';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { latestFirst, useLibrarySource, useWatchedTitles } from '@/hooks/useLibrary';
import type { MarkedTitle } from '@/store/library';
import { useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';
import { MEDIA_WORDS, stateLabel } from '@/utils/wording';

type Order = (a: MarkedTitle, b: MarkedTitle) => number;

const dayOf = ({ mark }: MarkedTitle): string => mark.watchedOn ?? mark.stateAt?.slice(0, 10) ?? '';
const byDay: Order = (a, b) =>
  dayOf(a) === dayOf(b) ? latestFirst(a, b) : dayOf(a) > dayOf(b) ? -1 : 1;
const collator = new Intl.Collator();

const ORDERS = {
  Recent: byDay,
  Rating: (a, b) => (b.mark.rating ?? 0) - (a.mark.rating ?? 0) || byDay(a, b),
  Name: (a, b) => collator.compare(a.title.name, b.title.name),
} satisfies Record<string, Order>;
const ORDER_NAMES = Object.keys(ORDERS) as (keyof typeof ORDERS)[];

export function WatchedPage(): ReactElement {
  const navigation = useAppNavigation();
  const mediaType = useMediaType();
  const watched = useWatchedTitles(mediaType);
  const [order, setOrder] = useState<keyof typeof ORDERS>('Recent');
  const sorted = useMemo(() => [...watched].sort(ORDERS[order]), [watched, order]);
  const { many, done } = MEDIA_WORDS[mediaType];

  return (
    <Screen
      layout="fill"
      title={`${stateLabel('watched', mediaType)} ${many}`}
      header={
        watched.length > 1 && (
          <View style={tw`pb-sm`}>
            <ChipRow label="Sort by">
              {ORDER_NAMES.map(name => (
                <Chip
                  key={name}
                  label={name}
                  isSelected={name === order}
                  onPress={() => setOrder(name)}
                />
              ))}
            </ChipRow>
          </View>
        )
      }
    >
      <PosterGrid
        key={order}
        source={useLibrarySource(sorted)}
        cardOf={({ title, mark }) => ({
          title,
          rating: mark.rating,
          caption: mark.isPrivate ? 'Private' : title.creators[0],
        })}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            title={`No ${many} ${done} yet`}
            message={`Swipe right on the ones you have ${done}, or import your log.`}
            action={{ label: 'Start swiping', onPress: () => navigation.navigate('Swipe') }}
          />
        }
      />
    </Screen>
  );
}
