import { twinBand, type ListedFriend } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Avatar, SAMPLE_LABEL, ScoreArc, Tappable } from '@/components';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { tw } from '@/styles';
import { NO_OVERLAP, sharedCount } from '@/utils/twinWording';

export function FriendRow({ username, isSample, overall, shared }: ListedFriend): ReactElement {
  const navigation = useAppNavigation();
  const verdict = overall === null ? NO_OVERLAP : `${twinBand(overall)} · ${sharedCount(shared)}`;
  return (
    <Tappable
      onPress={() => navigation.navigate('Friend', { username })}
      style={tw`flex-row items-center gap-3 px-md py-sm`}
    >
      <Avatar name={username} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText isBold numberOfLines={1}>
          {username}
        </AppText>
        <AppText variant="small" tone="soft">
          {verdict}
        </AppText>
        {isSample && (
          <AppText variant="caption" tone="faint">
            {SAMPLE_LABEL}
          </AppText>
        )}
      </View>
      <ScoreArc percent={overall} size={54} thickness={4}>
        <AppText
          variant="small"
          isBold
          allowFontScaling={false}
          tone={overall === null ? 'soft' : 'ink'}
        >
          {overall === null ? '–' : `${overall}%`}
        </AppText>
      </ScoreArc>
    </Tappable>
  );
}
