import { MIN_SHARED_TITLES, twinBand, type Person, type Twin } from '@twinpicks/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { AppText, Avatar, SAMPLE_LABEL, ScoreArc } from '@/components';
import { PALETTE } from '@/constants';
import { useUser } from '@/hooks/useUser';
import { tw } from '@/styles';
import { NO_OVERLAP, sharedCount } from '@/utils/twinWording';
import { useCountUp } from './useCountUp';

export const GAUGE_SIZE = 184;
const NUMBER = { fontSize: 56, lineHeight: 62, fontWeight: '800', letterSpacing: -1.5 } as const;
/** Under this many shared titles, the score is called an early reading. */
const FIRM_FROM = 10;

/** The closer the match, the brighter. */
function Glow({ percent }: { percent: number }): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="twinGlow" cx="50%" cy="42%" rx="56%" ry="42%">
          <Stop offset="0" stopColor={PALETTE.accent} stopOpacity={0.1 + percent / 250} />
          <Stop offset="1" stopColor={PALETTE.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#twinGlow)" />
    </Svg>
  );
}

function Side({ name, label }: { name: string; label: string }): ReactElement {
  return (
    <View aria-hidden style={tw`flex-1 items-center gap-xs`}>
      <Avatar name={name} size={52} />
      <AppText variant="caption" tone="soft" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

function Dial({ percent }: { percent: number | null }): ReactElement {
  const shown = useCountUp(percent ?? 0);
  return (
    <View
      accessible
      role="img"
      aria-label={percent === null ? 'No Twin score yet' : `Twin score ${percent}%`}
    >
      <ScoreArc percent={shown} size={GAUGE_SIZE} thickness={12}>
        <AppText allowFontScaling={false} tone={percent === null ? 'soft' : 'ink'} style={NUMBER}>
          {percent === null ? '?' : Math.round(shown)}
          {percent !== null && (
            <AppText variant="display" tone="soft" allowFontScaling={false}>
              %
            </AppText>
          )}
        </AppText>
        <AppText variant="small" tone="soft" isBold allowFontScaling={false}>
          Twin score
        </AppText>
      </ScoreArc>
    </View>
  );
}

function basisOf({ overall, shared }: Twin): string {
  if (overall === null) return `A score needs ${MIN_SHARED_TITLES} shared films, shows or books.`;
  return shared < FIRM_FROM
    ? `An early reading, from ${sharedCount(shared)}`
    : `Based on ${sharedCount(shared)}`;
}

export function Gauge({ username, isSample, twin }: Person & { twin: Twin }): ReactElement {
  const me = useUser().username ?? '';
  return (
    <View style={tw`items-center px-sm pt-md`}>
      <Glow percent={twin.overall ?? 0} />
      <View style={tw`flex-row items-center self-stretch`}>
        <Side name={me} label="You" />
        <Dial percent={twin.overall} />
        <Side name={username} label="Them" />
      </View>
      <AppText role="heading" variant="title" isCentred style={tw`-mt-sm`}>
        {twin.overall === null ? NO_OVERLAP : twinBand(twin.overall)}
      </AppText>
      <AppText variant="small" tone="soft" isCentred style={tw`pt-xs`}>
        {basisOf(twin)}
        {isSample && ` · ${SAMPLE_LABEL}`}
      </AppText>
    </View>
  );
}
