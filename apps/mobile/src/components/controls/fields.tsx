import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { ChipRow } from './Chip';

interface Props {
  label: string;
  children: ReactNode;
}

/** A visible label over controls that have none of their own. */
export function LabelledField({ label, children }: Props): ReactElement {
  return (
    <View style={tw`gap-sm`}>
      <AppText variant="small" isBold>
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function ChipField({ label, children }: Props): ReactElement {
  return (
    <LabelledField label={label}>
      <ChipRow wraps label={label}>
        {children}
      </ChipRow>
    </LabelledField>
  );
}
