import type { TitleSummary } from '@twinpicks/core';
import type { ReactElement, ReactNode } from 'react';
import { useOpenTitle } from '@/hooks/useOpenTitle';
import { yearAndCreator } from '@/utils/wording';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { Poster } from '../poster/Poster';

interface Props extends Omit<ListRowProps, 'title' | 'icon' | 'leading'> {
  title: TitleSummary;
  /** Left of the poster: a position. */
  before?: ReactNode;
}

/** A small poster, the name, and the year and creator. A tap opens the title unless told otherwise. */
export function TitleRow({ title, before, ...row }: Props): ReactElement {
  const openTitle = useOpenTitle();
  return (
    <ListRow
      subtitle={yearAndCreator(title)}
      onPress={() => openTitle(title)}
      {...row}
      title={title.name}
      leading={
        <>
          {before}
          <Poster title={title} width={48} />
        </>
      }
    />
  );
}
