import type { Share } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Avatar, IconButton, Panel, TitleRow } from '@/components';
import { QuickAdd } from '@/components/marks/QuickAdd';
import { tw } from '@/styles';
import { timeAgo } from '@/utils/wording';

interface Props {
  share: Share;
  isNew: boolean;
  onReport: () => void;
  onRemove: () => void;
}

export function ShareCard({ share, isNew, onReport, onRemove }: Props): ReactElement {
  const { from, title, note, createdAt } = share;
  return (
    <Panel isFlush style={tw`mx-md mb-sm pb-xs`}>
      <View style={tw`flex-row items-center gap-3 pl-md pr-xs pt-sm`}>
        <Avatar name={from.username} size={32} />
        <View style={tw`flex-1`}>
          <AppText variant="small" isBold numberOfLines={1}>
            {from.username}
          </AppText>
          <AppText variant="caption" tone={isNew ? 'alert' : 'soft'}>
            {[isNew && 'New', timeAgo(createdAt), from.isSample && 'Sample']
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        <View style={tw`flex-row`}>
          {note ? (
            <IconButton
              icon="flag-outline"
              tone="soft"
              label={`Report the note on ${title.name}`}
              onPress={onReport}
            />
          ) : null}
          <IconButton
            icon="trash-outline"
            tone="soft"
            label={`Remove ${title.name}`}
            onPress={onRemove}
          />
        </View>
      </View>
      {note ? (
        <AppText selectable style={tw`px-md py-xs`}>
          {note}
        </AppText>
      ) : null}
      <TitleRow title={title} trailing={<QuickAdd title={title} />} />
    </Panel>
  );
}
