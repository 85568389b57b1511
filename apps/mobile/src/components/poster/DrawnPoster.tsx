import type { TitleSummary } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { seededChoices } from '@/utils/seededChoices';
import { initialOf } from '@/utils/wording';
import { BOOK_FACES, fitName, SCREEN_FACES } from './lettering';
import { MOTIFS } from './motifs';
import { palettesFor } from './palettes';

/** Below this width a name cannot be read, and its initial stands for it. */
const THUMBNAIL_WIDTH = 80;
/** From this width there is room for the creator. */
const CREDIT_WIDTH = 150;
const ART_SHARE = 0.62;

interface Props {
  title: TitleSummary;
  width: number;
  height: number;
}

export function DrawnPoster({ title, width, height }: Props): ReactElement {
  const choices = seededChoices(title.id);
  const palette = choices.pick(palettesFor(title.genres));
  const layers = choices.pick(MOTIFS)(choices);
  const face = choices.pick(title.mediaType === 'book' ? BOOK_FACES : SCREEN_FACES);
  const mirror = choices.pick([undefined, 'matrix(-1 0 0 1 200 0)']);

  const artHeight = Math.round(height * ART_SHARE);
  const margin = width * 0.08;
  const credit = width >= CREDIT_WIDTH ? title.creators[0] : undefined;
  const creditSize = Math.min(width * 0.055, 14);
  const name = width < THUMBNAIL_WIDTH ? initialOf(title.name) : title.name;
  const fit = fitName(name, face, {
    width: width - margin * 2,
    height: height - artHeight - margin * 1.4 - (credit ? creditSize * 1.8 : 0),
  });
  const lettering = { color: palette.ink, textAlign: face.style.textAlign };

  return (
    <View style={{ flex: 1, backgroundColor: palette.ground }}>
      <Svg
        width={width}
        height={artHeight}
        viewBox="0 0 200 186"
        preserveAspectRatio="xMidYMid slice"
      >
        {layers.map(([colour, path], index) => (
          <Path key={index} d={path} fill={palette[colour]} fillRule="evenodd" transform={mirror} />
        ))}
      </Svg>
      <View
        style={{
          flex: 1,
          justifyContent: 'center',
          paddingHorizontal: margin,
          gap: creditSize / 2,
        }}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={fit.maxLines}
          style={[face.style, lettering, fit.style]}
        >
          {name}
        </Text>
        {credit ? (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[
              lettering,
              { fontSize: creditSize, letterSpacing: creditSize * 0.1, textTransform: 'uppercase' },
            ]}
          >
            {credit}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
