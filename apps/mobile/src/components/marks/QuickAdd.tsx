import type { TitleSummary } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMark } from '@/hooks/useLibrary';
import { useMarkActions } from '@/hooks/useMarkActions';
import { toast } from '@/store/overlays';
import { tw } from '@/styles';
import { nameAndYear, stateLabel } from '@/utils/wording';
import { AppIcon } from '../basics/AppIcon';
import { Tappable } from '../basics/Tappable';
import { MarkSheet } from './MarkSheet';
import { STATE_ICONS } from './stateIcons';

/** For a card's corner. It adds a title to the watchlist; on a marked one it opens the mark. */
export function QuickAdd({ title }: { title: TitleSummary }): ReactElement {
  const stored = useMark(title.id)?.state;
  const state = stored === 'skipped' ? null : stored;
  const { mark, undo } = useMarkActions();
  // The title itself, since a list may hand this card to another one while the sheet is open.
  const [edited, setEdited] = useState<TitleSummary | null>(null);

  const add = async (): Promise<void> => {
    const receipt = await mark(title, { state: 'watchlist', source: 'search' });
    if (!receipt) return;
    toast(`${title.name} is on your watchlist.`, {
      action: { label: 'Undo', onPress: () => void undo(receipt) },
    });
  };
  const name = nameAndYear(title);
  return (
    <>
      <Tappable
        aria-label={
          state
            ? `${stateLabel(state, title.mediaType)}: change the mark of ${name}`
            : `Add ${name} to watchlist`
        }
        onPress={() => (state ? setEdited(title) : void add())}
        style={tw`-m-1.5 h-touch w-touch items-center justify-center`}
      >
        <View
          style={tw.style(
            'h-8 w-8 items-center justify-center rounded-full',
            state ? 'bg-ink' : 'bg-scrim',
          )}
        >
          <AppIcon
            name={state ? STATE_ICONS[state] : 'add'}
            size={state ? 16 : 22}
            tone={state ? 'screen' : 'ink'}
          />
        </View>
      </Tappable>
      {edited && <MarkSheet title={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
