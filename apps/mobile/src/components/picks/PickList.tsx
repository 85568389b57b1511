import type { RecItem, Title } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMark } from '@/hooks/useLibrary';
import { useMarkActions } from '@/hooks/useMarkActions';
import type { MarkReceipt } from '@/store/library';
import { tw } from '@/styles';
import { stateLabel } from '@/utils/wording';
import { AppText } from '../basics/AppText';
import { Button, ButtonRow } from '../controls/Button';
import { SkeletonBlock, SkeletonGroup } from '../feedback/skeletons';
import { PickCard } from './PickCard';

function PickActions({ title }: { title: Title }): ReactElement {
  const state = useMark(title.id)?.state;
  const { mark, undo } = useMarkActions();
  const [receipt, setReceipt] = useState<MarkReceipt | null>(null);
  const choose = (next: 'watchlist' | 'skipped'): void =>
    void mark(title, { state: next, source: 'rec' }).then(setReceipt);

  if (state) {
    const outcomes = { watchlist: 'On your watchlist', skipped: 'Dismissed' };
    return (
      <View style={tw`min-h-touch flex-row items-center justify-between gap-sm`}>
        <AppText role="status" variant="small" tone="soft" isBold>
          {state === 'watchlist' || state === 'skipped'
            ? outcomes[state]
            : stateLabel(state, title.mediaType)}
        </AppText>
        {receipt && (
          <Button
            isSmall
            kind="quiet"
            label="Undo"
            accessibilityLabel={`Undo for ${title.name}`}
            onPress={() => void undo(receipt)}
          />
        )}
      </View>
    );
  }
  return (
    <ButtonRow>
      <Button
        isSmall
        icon="add"
        label="Watchlist"
        accessibilityLabel={`Add ${title.name} to watchlist`}
        onPress={() => choose('watchlist')}
      />
      <Button
        isSmall
        icon="close"
        label="Dismiss"
        accessibilityLabel={`Dismiss ${title.name}`}
        onPress={() => choose('skipped')}
      />
    </ButtonRow>
  );
}

export function PickList({ items }: { items: RecItem[] }): ReactElement {
  return (
    <View style={tw`gap-3`}>
      {items.map(item => (
        <PickCard key={item.title.id} item={item} kicker={`No. ${item.rank}`}>
          <PickActions title={item.title} />
        </PickCard>
      ))}
    </View>
  );
}

export function PickSkeletons({ count = 3 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup style={tw`gap-3`}>
      {Array.from({ length: count }, (_, at) => (
        <SkeletonBlock key={at} style={tw`h-48 rounded-panel`} />
      ))}
    </SkeletonGroup>
  );
}
