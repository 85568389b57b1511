import type { PublicRating } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '@/styles';
import { countOf } from '@/utils/wording';
import { AppText } from '../basics/AppText';
import { Panel } from '../layout/Panel';
import { SectionHeading } from '../layout/SectionHeading';
import { PosterRail } from './PosterRail';

const CARD_WIDTH = 140;

interface Props<Item> {
  title: string;
  detail: string;
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  /** What an empty rail is waiting for. */
  emptyText: string;
  /** In place of the count of ratings. */
  captionOf?: (item: Item) => string;
}

/** A headed rail of titles with many people's average rating. */
export function RatingsRail<Item extends PublicRating>(props: Props<Item>): ReactElement {
  const { title, items, captionOf = item => countOf(item.ratingCount, 'rating') } = props;
  return (
    <View role="group" aria-label={title} style={tw`gap-sm`}>
      <SectionHeading title={title} detail={props.detail} style={tw`px-md`} />
      {items?.length === 0 ? (
        <Panel style={tw`mx-md`}>
          <AppText variant="small" tone="soft">
            {props.emptyText}
          </AppText>
        </Panel>
      ) : (
        <PosterRail
          items={items ?? []}
          isLoading={!items}
          cardWidth={CARD_WIDTH}
          cardOf={item => ({ title: item.title, rating: item.avgRating, caption: captionOf(item) })}
        />
      )}
    </View>
  );
}
