import type { TitleSummary } from '@twinpicks/core';
import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOTION_MS, PALETTE, POSTER_RATIO, RADIUS } from '@/constants';
import { DrawnPoster } from './DrawnPoster';

interface Props {
  title: TitleSummary;
  width: number;
  /** 2:3 unless given. */
  height?: number;
  radius?: number;
}

/** A title's picture, or one drawn for it. It takes no touches and is not read out. */
export const Poster = memo(function Poster(props: Props): ReactElement {
  const { title, width, height = Math.round(width / POSTER_RATIO) } = props;
  const borderRadius = props.radius ?? (width < 80 ? RADIUS.badge : RADIUS.card);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const url = title.posterUrl;
  return (
    <View aria-hidden style={[styles.frame, { width, height, borderRadius }]}>
      {url && url !== failedUrl ? (
        <Image
          source={url}
          recyclingKey={title.id}
          alt=""
          transition={MOTION_MS.quick}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <DrawnPoster title={title} width={width} height={height} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    pointerEvents: 'none',
    userSelect: 'none',
    backgroundColor: PALETTE.raised,
  },
});
