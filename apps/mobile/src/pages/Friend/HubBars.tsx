import { formatCount, MEDIA_TYPES, type MediaType, type Twin } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Panel, Tappable } from '@/components';
import { tw } from '@/styles';
import { NO_OVERLAP, sharedCount } from '@/utils/twinWording';
import { MEDIA_WORDS } from '@/utils/wording';
import { Meter } from './Meter';

interface Props {
  hubs: Twin['hubs'];
  chosen: MediaType;
  onChoose: (mediaType: MediaType) => void;
}

/** A bar for each hub. Choosing one decides what the rest of the profile compares. */
export function HubBars({ hubs, chosen, onChoose }: Props): ReactElement {
  return (
    <Panel isFlush role="radiogroup" aria-label="Match by hub" style={tw`p-xs`}>
      {MEDIA_TYPES.map(type => {
        const { percent, shared } = hubs[type];
        const isChosen = type === chosen;
        const score = percent === null ? NO_OVERLAP : `${percent}%`;
        return (
          <Tappable
            key={type}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${MEDIA_WORDS[type].hub}, ${score}, ${sharedCount(shared, type)}`}
            onPress={() => onChoose(type)}
            style={tw.style('gap-1.5 rounded-card px-3 pb-3 pt-sm', isChosen && 'bg-control')}
          >
            <View style={tw`flex-row items-baseline gap-sm`}>
              <AppText isBold>{MEDIA_WORDS[type].hub}</AppText>
              <AppText variant="caption" tone="soft" style={tw`flex-1`}>
                {formatCount(shared)} shared
              </AppText>
              <AppText
                variant={percent === null ? 'small' : 'section'}
                tone={percent === null ? 'soft' : 'ink'}
                style={tw`shrink`}
              >
                {score}
              </AppText>
            </View>
            <Meter percent={percent} tone={isChosen ? 'accent' : 'soft'} />
          </Tappable>
        );
      })}
    </Panel>
  );
}
