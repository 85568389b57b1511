import type { MembershipTier } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, SectionHeading, Tappable } from '@/components';
import { tw } from '@/styles';

interface Props {
  tiers: MembershipTier[];
  chosenId: string | undefined;
  currentId: string | undefined;
  onChoose: (tierId: string) => void;
}

export function TierPicker({ tiers, chosenId, currentId, onChoose }: Props): ReactElement {
  return (
    <View style={tw`gap-sm`}>
      <SectionHeading title="Choose your price" detail="Every tier has the same benefits." />
      <View role="radiogroup" aria-label="Monthly tier" style={tw`flex-row flex-wrap gap-sm`}>
        {tiers.map(({ id, name, price }) => (
          <Tappable
            key={id}
            role="radio"
            aria-checked={id === chosenId}
            aria-label={`${name}, ${price} a month${id === currentId ? ', your tier' : ''}`}
            onPress={() => onChoose(id)}
            style={tw.style(
              'min-w-24 grow items-center gap-0.5 rounded-panel border-2 bg-card px-sm py-3',
              id === chosenId ? 'border-accent' : 'border-card',
            )}
          >
            <AppText variant="small" isBold>
              {name}
            </AppText>
            <AppText variant="display">{price}</AppText>
            <AppText variant="caption" tone={id === currentId ? 'good' : 'soft'}>
              {id === currentId ? 'your tier' : 'a month'}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}
