import { usePreventRemove } from '@react-navigation/native';
import { MAX_PASTE_LENGTH } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  LabelledField,
  MediaTypeControl,
  PinnedAction,
  Screen,
  SegmentedControl,
  TextField,
} from '@/components';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStartImport } from '@/hooks/useStartImport';
import { errorMessage } from '@/services/api';
import { useMediaType } from '@/store/mediaType';
import { confirmDiscard } from '@/store/overlays';
import { tw } from '@/styles';
import { countOf, stateLabel } from '@/utils/wording';

const PLAIN_STATES = ['watched', 'watchlist'] as const;

const EXAMPLES = {
  movie: 'Heat (1995) 9/10\n- Past Lives\nBlade Runner 2049\n\nTo watch:\nPerfect Days',
  tv: 'The Wire 10/10\n- Fleabag\nThe Office (2005)\n\nTo watch:\nSeverance',
  book: 'Emma by Jane Austen\n- Beloved 9/10\nDune\n\nTo read:\nMiddlemarch',
};

function problemWith(text: string): string | null {
  if (!text.trim()) return 'Paste or type at least one title.';
  return text.length > MAX_PASTE_LENGTH
    ? `That is over ${countOf(MAX_PASTE_LENGTH, 'character')}. Paste it in parts.`
    : null;
}

export function ImportPastePage(): ReactElement {
  const navigation = useAppNavigation();
  const mediaType = useMediaType();
  const [state, setState] = useState<(typeof PLAIN_STATES)[number]>('watched');
  const [text, setText] = useState('');
  const [sentText, setSentText] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const start = useStartImport();

  usePreventRemove(text.trim() !== '' && text !== sentText, ({ data }) => {
    void confirmDiscard('this list').then(isSure => isSure && navigation.dispatch(data.action));
  });

  const submit = (): void => {
    const found = problemWith(text);
    setProblem(found);
    if (found) return;
    start.mutate(
      { query: { kind: 'paste', mediaType, state }, bytes: new TextEncoder().encode(text) },
      { onSuccess: () => setSentText(text) },
    );
  };

  return (
    <Screen
      title="Paste a list"
      footer={
        <>
          {start.error && (
            <Banner isError message={errorMessage(start.error)} style={tw`mx-md mb-sm`} />
          )}
          <PinnedAction label="Find these titles" isBusy={start.isPending} onPress={submit} />
        </>
      }
    >
      <TextField
        label="Your list"
        hint="One title a line. Bullets, years, ratings and headings are understood."
        placeholder={`For example:\n${EXAMPLES[mediaType]}`}
        multiline
        autoCorrect={false}
        value={text}
        error={problem}
        onChangeText={next => {
          setText(next);
          setProblem(null);
        }}
        style={tw`h-60`}
      />
      <LabelledField label="Lines that don't say otherwise are">
        <MediaTypeControl />
        <SegmentedControl
          label="State of plain lines"
          options={PLAIN_STATES.map(value => ({ value, label: stateLabel(value, mediaType) }))}
          value={state}
          onChange={setState}
        />
      </LabelledField>
    </Screen>
  );
}
