import type { MarkState, TitleSummary } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLeaveWatched } from '@/hooks/useLeaveWatched';
import { useMark } from '@/hooks/useLibrary';
import { useMarkActions } from '@/hooks/useMarkActions';
import type { MarkFields } from '@/store/library';
import { tw } from '@/styles';
import { MEDIA_WORDS, stateOptions } from '@/utils/wording';
import { AppText } from '../basics/AppText';
import { Button, ButtonRow } from '../controls/Button';
import { RatingPicker } from '../controls/RatingPicker';
import { SegmentedControl } from '../controls/SegmentedControl';
import { SwitchRow } from '../layout/ListRow';
import { Panel } from '../layout/Panel';
import { Sheet } from '../overlays/Sheet';

interface Props {
  title: TitleSummary;
  onClose: () => void;
}

/** A title's state, rating and privacy. Each tap is saved at once. */
export function MarkSheet({ title, onClose }: Props): ReactElement {
  const { state = null, rating = null, isPrivate = false } = useMark(title.id) ?? {};
  const { mark } = useMarkActions();
  const mayChangeState = useLeaveWatched();
  const edit = (fields: Omit<MarkFields, 'source'>): void =>
    void mark(title, { ...fields, source: 'search' });
  const changeState = async (next: MarkState | null): Promise<void> => {
    if (next !== state && (await mayChangeState(title, next))) edit({ state: next });
  };

  return (
    <Sheet isOpen onClose={onClose} title={title.name}>
      <SegmentedControl<MarkState>
        label="Your mark"
        options={stateOptions(title.mediaType)}
        value={state}
        onChange={next => void changeState(next)}
      />
      <View style={tw`gap-sm`}>
        <AppText variant="small" tone="soft">
          {state === 'watched'
            ? 'Your rating'
            : `Rating it marks it ${MEDIA_WORDS[title.mediaType].done}`}
        </AppText>
        <RatingPicker value={rating} onChange={next => edit({ rating: next })} />
      </View>
      <Panel isFlush>
        <SwitchRow
          icon="lock-closed-outline"
          title="Private"
          subtitle="Hidden from friends and left out of Twin scores."
          value={isPrivate}
          onChange={next => edit({ isPrivate: next })}
        />
      </Panel>
      <ButtonRow>
        <Button
          isSmall
          label="Clear rating"
          isDisabled={rating === null}
          onPress={() => edit({ rating: null })}
        />
        <Button
          isSmall
          label="Remove mark"
          isDisabled={state === null}
          onPress={() => void changeState(null)}
        />
      </ButtonRow>
      <Button kind="primary" label="Done" onPress={onClose} />
    </Sheet>
  );
}
