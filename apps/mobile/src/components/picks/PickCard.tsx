import type { RecItem } from '@twinpicks/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenTitle } from '@/hooks/useOpenTitle';
import { tw } from '@/styles';
import { yearAndCreator } from '@/utils/wording';
import { AppText } from '../basics/AppText';
import { Tappable } from '../basics/Tappable';
import { Panel } from '../layout/Panel';
import { Poster } from '../poster/Poster';
import { OfferBadges } from '../titles/OfferBadges';

interface Props {
  item: RecItem;
  /** Above the name. */
  kicker: string;
  children?: ReactNode;
}

export function PickCard({
  item: { title, reason, offers },
  kicker,
  children,
}: Props): ReactElement {
  const openTitle = useOpenTitle();
  return (
    <Panel role="article" aria-label={title.name} style={tw`gap-3 p-3`}>
      <Tappable onPress={() => openTitle(title)} style={tw`gap-3`}>
        <View style={tw`flex-row items-center gap-3`}>
          <Poster title={title} width={80} />
          <View style={tw`flex-1 gap-xs`}>
            <AppText variant="caption" tone="alert" isBold>
              {kicker}
            </AppText>
            <AppText variant="section" numberOfLines={2}>
              {title.name}
            </AppText>
            <AppText variant="caption" tone="soft" numberOfLines={1}>
              {yearAndCreator(title)}
            </AppText>
            {title.mediaType !== 'book' && <OfferBadges offers={offers} />}
          </View>
        </View>
        <AppText variant="small">{reason}</AppText>
      </Tappable>
      {children}
    </Panel>
  );
}
