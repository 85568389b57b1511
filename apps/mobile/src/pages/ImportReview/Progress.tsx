import type { ImportDetail } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, EmptyState } from '@/components';
import { tw } from '@/styles';
import { countOf } from '@/utils/wording';

export function Progress({ detail }: { detail: ImportDetail }): ReactElement {
  const percent = Math.floor(detail.progress * 100);
  return (
    <EmptyState
      icon="hourglass-outline"
      title={`Matching ${countOf(detail.records, 'record')}`}
      message="You can leave. It carries on, and waits for you under Past imports."
    >
      <View
        accessible
        role="progressbar"
        aria-label="Matching"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={tw`mt-md h-2 self-stretch overflow-hidden rounded-full bg-control`}
      >
        <View style={[tw`h-2 rounded-full bg-accent`, { width: `${Math.max(percent, 2)}%` }]} />
      </View>
      <AppText variant="small" tone="soft">
        {percent}%
      </AppText>
    </EmptyState>
  );
}
