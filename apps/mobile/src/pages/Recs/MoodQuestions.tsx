import { LENGTH_LIMITS, type MediaType, type Mood } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Chip, ChipRow } from '@/components';
import { tw } from '@/styles';

type Questions = {
  [Key in keyof Mood]-?: { text: string; choices: Record<NonNullable<Mood[Key]>, string> };
};

function questionsFor(mediaType: MediaType): Questions {
  const { shortUpTo, longFrom } = LENGTH_LIMITS[mediaType];
  const unit = mediaType === 'book' ? 'pages' : 'min';
  return {
    energy: { text: 'How is your energy?', choices: { low: 'Winding down', high: 'Wide awake' } },
    length: {
      text: mediaType === 'tv' ? 'How long an episode?' : 'How long?',
      choices: {
        short: `Up to ${shortUpTo} ${unit}`,
        medium: 'Medium',
        long: `${longFrom}+ ${unit}`,
      },
    },
    novelty: { text: 'New or familiar?', choices: { new: 'Something new', familiar: 'My usual' } },
    company: { text: 'Who is it for?', choices: { alone: 'Just me', together: 'With others' } },
  };
}

interface Props {
  mediaType: MediaType;
  mood: Mood;
  onChange: (mood: Mood) => void;
}

export function MoodQuestions({ mediaType, mood, onChange }: Props): ReactElement {
  return (
    <View style={tw`gap-lg pt-sm`}>
      {Object.entries(questionsFor(mediaType)).map(([key, { text, choices }]) => (
        <View key={key} style={tw`gap-xs`}>
          <AppText role="heading" variant="section">
            {text}
          </AppText>
          <ChipRow wraps label={text}>
            {Object.entries<string>(choices).map(([value, label]) => {
              const isSelected = mood[key as keyof Mood] === value;
              return (
                <Chip
                  key={value}
                  label={label}
                  isSelected={isSelected}
                  onPress={() => onChange({ ...mood, [key]: isSelected ? undefined : value })}
                />
              );
            })}
          </ChipRow>
        </View>
      ))}
      <AppText variant="small" tone="soft">
        Leave a question open if you don&apos;t mind.
      </AppText>
    </View>
  );
}
