import type { SharedLiking } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, SectionHeading } from '@/components';
import { tw } from '@/styles';

export function Likings({
  title,
  likings,
}: {
  title: string;
  likings: SharedLiking[];
}): ReactElement | null {
  if (!likings.length) return null;
  return (
    <View role="group" aria-label={title} style={tw`gap-sm px-md`}>
      <SectionHeading title={title} detail="How many titles each of you liked" />
      <View style={tw`flex-row flex-wrap gap-sm`}>
        {likings.map(({ name, mine, theirs }) => (
          <View key={name} accessible style={tw`grow basis-2/5 gap-0.5 rounded-panel bg-card p-3`}>
            <AppText variant="small" isBold numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" tone="soft">
              You {mine} · Them {theirs}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
