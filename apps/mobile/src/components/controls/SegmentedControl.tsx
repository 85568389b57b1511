import { MEDIA_TYPES, type MediaType } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { setMediaType, useMediaType } from '@/store/mediaType';
import { tw } from '@/styles';
import { MEDIA_WORDS } from '@/utils/wording';
import { AppText } from '../basics/AppText';
import { Tappable } from '../basics/Tappable';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={tw`flex-row rounded-panel bg-control`}>
      {props.options.map(({ value, label }) => {
        const isChosen = value === props.value;
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => props.onChange(value)}
            style={tw`min-h-touch flex-1 p-xs`}
          >
            <View style={tw.style('grow justify-center rounded-card px-xs', isChosen && 'bg-ink')}>
              <AppText variant="small" isBold isCentred tone={isChosen ? 'screen' : 'soft'}>
                {label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const MEDIA_TYPE_OPTIONS = MEDIA_TYPES.map(value => ({
  value,
  label: MEDIA_WORDS[value].hub,
}));

export function MediaTypeChoice(props: Pick<Props<MediaType>, 'value' | 'onChange'>): ReactElement {
  return <SegmentedControl label="Media type" options={MEDIA_TYPE_OPTIONS} {...props} />;
}

/** Films, TV or Books, for the whole app. */
export function MediaTypeControl(): ReactElement {
  return <MediaTypeChoice value={useMediaType()} onChange={setMediaType} />;
}
