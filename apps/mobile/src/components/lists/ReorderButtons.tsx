import type { ReactElement } from 'react';
import { IconButton } from '../controls/IconButton';

interface Props {
  rows: readonly { id: string; name: string }[];
  index: number;
  /** Null is the top. */
  onPlaceAfter: (afterId: string | null) => unknown;
}

export function ReorderButtons({ rows, index, onPlaceAfter }: Props): ReactElement {
  const name = rows[index]?.name;
  const below = rows[index + 1];
  return (
    <>
      <IconButton
        isFilled
        icon="arrow-up"
        label={`Move ${name} up`}
        isDisabled={index === 0}
        onPress={() => onPlaceAfter(rows[index - 2]?.id ?? null)}
      />
      <IconButton
        isFilled
        icon="arrow-down"
        label={`Move ${name} down`}
        isDisabled={!below}
        onPress={() => below && onPlaceAfter(below.id)}
      />
    </>
  );
}
