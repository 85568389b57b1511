import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RetryBanner, SectionHeading, SkeletonBlock, SkeletonGroup } from '@/components';
import { useAvailability } from '@/hooks/useAvailability';
import { tw } from '@/styles';
import { OfferPanel } from './OfferPanel';

export function WhereToWatch({ titleId }: { titleId: string }): ReactElement {
  const { data, error, isLoading, refetch } = useAvailability(titleId);
  return (
    <View style={tw`gap-sm`}>
      <SectionHeading title={data ? `Where to watch in the ${data.region}` : 'Where to watch'} />
      {data ? (
        <OfferPanel
          offers={data.offers}
          wasOutOfDate={data.mayBeOutOfDate}
          isLastKnown={error !== null}
        />
      ) : isLoading ? (
        <SkeletonGroup>
          <SkeletonBlock style={tw`h-14 rounded-panel`} />
        </SkeletonGroup>
      ) : (
        <RetryBanner error={error} onRetry={refetch} />
      )}
    </View>
  );
}
