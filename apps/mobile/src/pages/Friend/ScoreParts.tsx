import { MIN_SHARED_TITLES, type HubTwin, type MediaType } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Panel } from '@/components';
import { tw } from '@/styles';
import { countOf, MEDIA_WORDS } from '@/utils/wording';
import { Meter } from './Meter';

type Scale = readonly (readonly [from: number, word: string])[];

// Two strangers overlap by about 10, and agree by about 55.
const OVERLAP_WORDS: Scale = [
  [40, 'Very high'],
  [20, 'High'],
  [7, 'Typical'],
  [0, 'Low'],
];
const AGREEMENT_WORDS: Scale = [
  [80, 'Very high'],
  [65, 'High'],
  [45, 'Mixed'],
  [0, 'Low'],
];

interface PartProps {
  name: string;
  percent: number | null;
  scale: Scale;
  basis: string;
}

function Part({ name, percent, scale, basis }: PartProps): ReactElement {
  const word = percent === null ? 'Unknown' : scale.find(([from]) => percent >= from)?.[1];
  return (
    <Panel accessible style={tw`flex-1 gap-1.5 p-3`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-sm`}>
        <AppText variant="small" tone="soft">
          {name}
        </AppText>
        {percent !== null && (
          <AppText variant="small" tone="soft">
            {percent}%
          </AppText>
        )}
      </View>
      <AppText variant="section">{word}</AppText>
      <Meter percent={percent} tone="gold" />
      <AppText variant="caption" tone="soft">
        {basis}
      </AppText>
    </Panel>
  );
}

export function ScoreParts({
  hub,
  mediaType,
}: {
  hub: HubTwin;
  mediaType: MediaType;
}): ReactElement {
  const { one, many, done } = MEDIA_WORDS[mediaType];
  return (
    <View style={tw`flex-row gap-sm`}>
      <Part
        name="Overlap"
        percent={hub.overlap}
        scale={OVERLAP_WORDS}
        basis={`${countOf(hub.shared, one)} you both ${done}`}
      />
      <Part
        name="Agreement"
        percent={hub.agreement}
        scale={AGREEMENT_WORDS}
        basis={
          hub.agreement === null
            ? `Needs ${MIN_SHARED_TITLES} ${many} you both rated`
            : `${countOf(hub.judged, one)} you both rated`
        }
      />
    </View>
  );
}
