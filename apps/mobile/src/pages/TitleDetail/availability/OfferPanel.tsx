import {
  groupOffers,
  OFFER_TYPES,
  offersMayBeOutOfDate,
  oldestCheck,
  type Offer,
} from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Panel } from '@/components';
import { tw } from '@/styles';
import {
  NO_OFFER_DATA,
  OFFER_LABELS,
  OFFERS_OUT_OF_DATE,
  SAMPLE_OFFERS,
} from '@/utils/offerWording';
import { timeAgo } from '@/utils/wording';

interface GroupProps {
  label: string;
  lines: { service: string; detail?: string }[];
}

function OfferGroup({ label, lines }: GroupProps): ReactElement | null {
  if (!lines.length) return null;
  return (
    <View role="group" aria-label={label} style={tw`flex-row gap-md`}>
      <AppText variant="small" tone="soft" style={tw`min-w-20`}>
        {label}
      </AppText>
      <View style={tw`flex-1 gap-xs`}>
        {lines.map(({ service, detail }) => (
          <AppText key={service} variant="small" isBold>
            {service}
            {detail && <AppText variant="small" tone="soft">{` · ${detail}`}</AppText>}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface Props {
  offers: Offer[];
  /** By the server's clock. A kept reply goes on ageing by the phone's. */
  wasOutOfDate: boolean;
  /** The latest call failed. */
  isLastKnown: boolean;
}

export function OfferPanel({ offers, wasOutOfDate, isLastKnown }: Props): ReactElement {
  const checkedAt = oldestCheck(offers);
  if (!checkedAt) {
    return (
      <Panel>
        <AppText variant="small" tone="soft">
          {NO_OFFER_DATA}
        </AppText>
      </Panel>
    );
  }
  const { mine, elsewhere } = groupOffers(offers);
  const isOutOfDate = wasOutOfDate || offersMayBeOutOfDate(offers, new Date());
  const notes = [
    offers.some(offer => offer.isSample) ? SAMPLE_OFFERS : `Checked ${timeAgo(checkedAt)}`,
    isOutOfDate && OFFERS_OUT_OF_DATE,
    isLastKnown && "couldn't refresh",
  ];
  return (
    <Panel style={tw`gap-3`}>
      {OFFER_TYPES.map(type => (
        <OfferGroup
          key={type}
          label={OFFER_LABELS[type]}
          lines={mine[type].map(service => ({ service }))}
        />
      ))}
      <OfferGroup
        label="Elsewhere"
        lines={elsewhere.map(({ service, types }) => ({ service, detail: types.join(', ') }))}
      />
      <AppText variant="caption" tone={isOutOfDate ? 'gold' : 'soft'}>
        {notes.filter(Boolean).join(' · ')}
      </AppText>
    </Panel>
  );
}
