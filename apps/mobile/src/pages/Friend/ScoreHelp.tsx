import { MIN_SHARED_TITLES } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Sheet } from '@/components';
import { tw } from '@/styles';

const POINTS = {
  Overlap:
    'How much of your two libraries is the same. Favourites and lesser-known titles count most. Two strangers overlap by about 10%.',
  Agreement:
    'Whether you like the same titles, each on your own scale: a harsh 6 can equal a generous 9, though 1s beside 10s count against you. Where you ranked a title and did not rate it, the rank counts. 50% means unrelated opinions.',
  'The score': `The two parts together give each hub a score, which is high when both are well above what two strangers have; strangers get 50%. It needs ${MIN_SHARED_TITLES} shared titles, and stays near the middle until there are more. The Twin score is the average of the hubs shown, and your friend sees the same number.`,
  Privacy: 'Skips and private marks count for nothing, and your friend never sees them.',
};

export function ScoreHelp({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet isOpen title="How the score works" onClose={onClose}>
      {Object.entries(POINTS).map(([name, text]) => (
        <View key={name} style={tw`gap-xs`}>
          <AppText isBold>{name}</AppText>
          <AppText variant="small" tone="soft">
            {text}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}
