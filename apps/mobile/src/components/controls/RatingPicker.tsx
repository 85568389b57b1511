import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '@/styles';
import { AppText } from '../basics/AppText';
import { Tappable } from '../basics/Tappable';

// Two rows, since ten 44-point targets do not fit across a phone.
const ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

interface Props {
  value: number | null;
  onChange: (rating: number) => void;
}

export function RatingPicker({ value, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Rating" style={tw`gap-sm`}>
      {ROWS.map((row, index) => (
        <View key={index} style={tw`flex-row gap-sm`}>
          {row.map(rating => (
            <Tappable
              key={rating}
              role="radio"
              aria-checked={rating === value}
              aria-label={`Rate ${rating} out of 10`}
              onPress={() => onChange(rating)}
              style={tw.style(
                'min-h-touch flex-1 items-center justify-center rounded-card',
                rating === value ? 'bg-gold' : 'bg-control',
              )}
            >
              <AppText
                isBold
                tone={rating === value ? 'screen' : rating < (value ?? 0) ? 'gold' : 'ink'}
              >
                {rating}
              </AppText>
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}
