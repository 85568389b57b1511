import minBy from 'lodash/minBy';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon, Poster } from '@/components';
import { useStoredTitle } from '@/hooks/useLibrary';
import type { CustomList } from '@/store/library';
import { tw } from '@/styles';

/** The poster of the list's first title. */
export function ListCover({ list: { items } }: { list: CustomList }): ReactElement {
  const firstId = useMemo(() => minBy([...items], ([, position]) => position)?.[0], [items]);
  const title = useStoredTitle(firstId ?? '');
  if (title) return <Poster title={title} width={48} />;
  return (
    <View style={tw`h-18 w-12 items-center justify-center rounded-badge bg-card`}>
      <AppIcon name="list" size={20} tone="soft" />
    </View>
  );
}
