import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';

/** A label and its value, for a flush `Panel`. Nothing where there is no value. */
export function FactRow({
  label,
  value,
}: {
  label: string;
  value: string | null | undefined;
}): ReactElement | null {
  if (!value) return null;
  return (
    <View accessible style={tw`flex-row gap-md px-md py-2.5`}>
      <AppText variant="small" tone="soft">
        {label}
      </AppText>
      <AppText variant="small" isBold style={tw`flex-1 text-right`}>
        {value}
      </AppText>
    </View>
  );
}
