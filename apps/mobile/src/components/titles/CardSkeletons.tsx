import type { ReactElement } from 'react';
import { POSTER_RATIO, SPACE } from '@/constants';
import { tw } from '@/styles';
import { SkeletonBlock, SkeletonGroup } from '../feedback/skeletons';

const CAPTION_HEIGHT = 54;

interface Props {
  width: number;
  gap: number;
  wraps?: boolean;
}

export function CardSkeletons({ width, gap, wraps }: Props): ReactElement {
  const size = { width, height: width / POSTER_RATIO + CAPTION_HEIGHT };
  return (
    <SkeletonGroup
      style={[tw`flex-row overflow-hidden`, wraps && tw`flex-wrap`, { gap, paddingLeft: SPACE.md }]}
    >
      {[0, 1, 2, 3].map(index => (
        <SkeletonBlock key={index} style={size} />
      ))}
    </SkeletonGroup>
  );
}
