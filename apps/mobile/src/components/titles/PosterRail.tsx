import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { SPACE } from '@/constants';
import { tw } from '@/styles';
import { CardSkeletons } from './CardSkeletons';
import { PosterCard, type CardContent } from './PosterCard';

interface Props<Item> {
  items: readonly Item[];
  cardOf: (item: Item, index: number) => CardContent;
  isLoading?: boolean;
  cardWidth?: number;
}

/** A sideways row of cards, edge to edge. */
export function PosterRail<Item>({
  items,
  cardOf,
  isLoading,
  cardWidth = 124,
}: Props<Item>): ReactElement {
  if (isLoading) return <CardSkeletons width={cardWidth} gap={SPACE.sm} />;
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={(item, index) => cardOf(item, index).title.id}
      renderItem={({ item, index }) => <PosterCard {...cardOf(item, index)} width={cardWidth} />}
      initialNumToRender={5}
      showsHorizontalScrollIndicator={false}
      style={tw`grow-0`}
      contentContainerStyle={tw`items-start gap-sm px-md`}
    />
  );
}
