import type { MediaType, TitleSummary } from '@twinpicks/core';
import chunk from 'lodash/chunk';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Poster } from '@/components';
import { PALETTE } from '@/constants';
import { useAppWidth } from '@/hooks/useLayout';
import { tw } from '@/styles';

const SHOWN: [name: string, genre: string, mediaType: MediaType][] = [
  ['Heat', 'Crime', 'movie'],
  ['Emma', 'Romance', 'book'],
  ['Alien', 'Horror', 'movie'],
  ['Fleabag', 'Comedy', 'tv'],
  ['Dune', 'Western', 'book'],
  ['Vertigo', 'Thriller', 'movie'],
  ['Arrival', 'Science Fiction', 'movie'],
  ['Spirited Away', 'Animation', 'movie'],
  ['The Wire', 'Drama', 'tv'],
  ['Past Lives', 'Romance', 'movie'],
  ['Jaws', 'Adventure', 'movie'],
  ['Circe', 'Fantasy', 'book'],
];

const COLUMNS = chunk(
  SHOWN.map(([name, genre, mediaType]): TitleSummary => ({
    id: name,
    name,
    mediaType,
    genres: [genre],
    year: null,
    creators: [],
    posterUrl: null,
  })),
  3,
);

/** Decoration. It takes the room that the form leaves, down to none when the keyboard is open. */
export const PosterWall = memo(function PosterWall(): ReactElement {
  const width = Math.round(useAppWidth() * 0.29);
  return (
    <View aria-hidden style={tw`-mx-4 -mt-2 grow overflow-hidden`}>
      <View
        style={[
          tw`absolute inset-0 flex-row items-center justify-center gap-sm`,
          { transform: [{ rotate: '-8deg' }] },
        ]}
      >
        {COLUMNS.map((column, index) => (
          <View
            key={index}
            style={[tw`gap-sm`, { marginTop: index % 2 ? width * 0.6 : -width * 0.6 }]}
          >
            {column.map(title => (
              <Poster key={title.id} title={title} width={width} />
            ))}
          </View>
        ))}
      </View>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={PALETTE.screen} stopOpacity={1} />
            <Stop offset="0.2" stopColor={PALETTE.screen} stopOpacity={0} />
            <Stop offset="0.65" stopColor={PALETTE.screen} stopOpacity={0} />
            <Stop offset="0.99" stopColor={PALETTE.screen} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
});
