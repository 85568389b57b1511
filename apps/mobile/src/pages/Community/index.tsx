import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaTypeControl, Screen } from '@/components';
import { useCircles, useCommunityFigures } from '@/hooks/useCommunity';
import { tw } from '@/styles';
import { CircleList } from './CircleList';
import { Sections } from './Sections';

export function CommunityPage(): ReactElement {
  const figures = useCommunityFigures();
  const circles = useCircles();
  const isUnreachable = !figures.data && figures.error && !circles.data;
  const reload = (): Promise<unknown> => Promise.all([figures.refetch(), circles.refetch()]);
  return (
    <Screen
      title="Community"
      layout="scroll"
      onRefresh={reload}
      header={
        <View style={tw`px-md pb-sm`}>
          <MediaTypeControl />
        </View>
      }
    >
      <View style={tw`grow gap-lg pt-sm`}>
        <Sections figures={{ ...figures, refetch: reload }} />
        {!isUnreachable && <CircleList list={circles} />}
      </View>
    </Screen>
  );
}
