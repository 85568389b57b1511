import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants';
import { useAppWidth } from '@/hooks/useLayout';
import { RowList, type RowListProps } from '../layout/RowList';
import { CardSkeletons } from './CardSkeletons';
import { PosterCard, type CardContent } from './PosterCard';

interface Props<Item> extends Pick<
  RowListProps<Item>,
  'source' | 'header' | 'hasTallHeader' | 'footer' | 'empty' | 'listProps'
> {
  cardOf: (item: Item, index: number) => CardContent;
}

/** Two columns of cards. It scrolls by itself, so its `Screen` takes `layout="fill"`. */
export function PosterGrid<Item>({ cardOf, listProps, ...list }: Props<Item>): ReactElement {
  const width = Math.floor((useAppWidth() - SPACE.md * 3) / 2);
  return (
    <RowList
      {...list}
      keyOf={item => cardOf(item, 0).title.id}
      renderItem={(item, index) => (
        <View style={{ paddingBottom: SPACE.md, paddingLeft: index % 2 ? SPACE.sm : SPACE.md }}>
          <PosterCard {...cardOf(item, index)} width={width} />
        </View>
      )}
      skeleton={<CardSkeletons width={width} gap={SPACE.md} wraps />}
      listProps={{ numColumns: 2, ...listProps }}
    />
  );
}
