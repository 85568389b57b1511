import type { MediaType } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, AppIcon, Tappable, type IconName } from '@/components';
import type { Tone } from '@/constants';
import type { Verdict } from '@/store/deck';
import { tw } from '@/styles';
import { VERDICT_LOOKS, verdictCommand, VERDICTS, verdictWord } from './verdicts';

interface Props {
  mediaType: MediaType;
  hasCard: boolean;
  canUndo: boolean;
  onSwipe: (verdict: Verdict) => void;
  onUndo: () => void;
  onOpen: () => void;
}

export function SwipeButtons(props: Props): ReactElement {
  const { mediaType, hasCard } = props;
  return (
    <View style={tw`flex-row px-sm`}>
      <RoundButton
        icon="arrow-undo"
        caption="Undo"
        label="Undo last swipe"
        isDisabled={!props.canUndo}
        onPress={props.onUndo}
      />
      {VERDICTS.map(verdict => (
        <RoundButton
          key={verdict}
          {...VERDICT_LOOKS[verdict]}
          caption={verdictWord(verdict, mediaType)}
          label={verdictCommand(verdict, mediaType)}
          isDisabled={!hasCard}
          onPress={() => props.onSwipe(verdict)}
        />
      ))}
      <RoundButton
        icon="information"
        caption="Details"
        label="Show details"
        isDisabled={!hasCard}
        onPress={props.onOpen}
      />
    </View>
  );
}

interface RoundButtonProps {
  icon: IconName;
  /** The three that mark have a colour, and are larger. */
  tone?: Tone;
  caption: string;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function RoundButton({ icon, tone, caption, label, ...button }: RoundButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={button.isDisabled}
      onPress={() => button.onPress()}
      style={tw`flex-1 items-center gap-xs`}
    >
      <View style={tw`h-15 justify-center`}>
        <View
          style={tw.style(
            'items-center justify-center rounded-full bg-card',
            tone ? 'h-15 w-15 border border-control' : 'h-touch w-touch',
          )}
        >
          <AppIcon name={icon} tone={tone ?? 'soft'} size={tone ? 28 : 20} />
        </View>
      </View>
      <AppText variant="caption" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {caption}
      </AppText>
    </Tappable>
  );
}
