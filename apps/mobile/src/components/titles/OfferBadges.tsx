import { offersMayBeOutOfDate, type Offer } from '@twinpicks/core';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '@/styles';
import {
  NO_OFFER_DATA,
  OFFER_LABELS,
  OFFERS_OUT_OF_DATE,
  SAMPLE_OFFERS,
} from '@/utils/offerWording';
import { AppText } from '../basics/AppText';
import { AppIcon } from '../basics/AppIcon';

const MOST_BADGES = 3;

function Badge({ text, isMine }: { text: string; isMine?: boolean }): ReactElement {
  return (
    <View
      style={tw`max-w-full flex-row items-center gap-xs rounded-badge bg-control px-1.5 py-0.5`}
    >
      {isMine && <AppIcon name="checkmark" size={12} tone="good" />}
      <AppText variant="caption" isBold numberOfLines={1} style={tw`shrink`}>
        {text}
      </AppText>
    </View>
  );
}

/** A film's or show's offers in brief, in the server's order. Leave it out for a book. */
export function OfferBadges({ offers }: { offers: readonly Offer[] }): ReactElement {
  const services = uniqBy(offers, offer => offer.service);
  const mine = services.filter(offer => offer.isMine);
  const shown = mine.slice(0, MOST_BADGES);
  const others = services.filter(offer => !offer.isMine).map(offer => offer.service);
  const notes = [
    !offers.length && NO_OFFER_DATA,
    offers.some(offer => offer.isSample) && SAMPLE_OFFERS,
    offersMayBeOutOfDate(offers, new Date()) && `Availability ${OFFERS_OUT_OF_DATE}`,
  ].filter(Boolean);
  return (
    <View style={tw`flex-row flex-wrap items-center gap-xs`}>
      {shown.map(({ service, type }) => (
        <Badge key={service} isMine text={`${OFFER_LABELS[type]} on ${service}`} />
      ))}
      {others.length > 0 && (
        <Badge text={`Elsewhere: ${others[0]}${others[1] ? ` +${others.length - 1}` : ''}`} />
      )}
      {notes.length > 0 && (
        <AppText variant="caption" tone="soft">
          {notes.join(' · ')}
        </AppText>
      )}
    </View>
  );
}
