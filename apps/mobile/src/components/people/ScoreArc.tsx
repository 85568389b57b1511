import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { PALETTE } from '@/constants';
import { tw } from '@/styles';

interface Props {
  /** Null draws the empty track. */
  percent: number | null;
  size: number;
  thickness: number;
  /** Centred inside the arc. */
  children: ReactNode;
}

/** The share of a full circle that the track covers; the gap is at the bottom. */
const SWEEP = 0.75;
const START_DEGREES = 135;

/** A Twin score as an arc that warms from red to gold as it fills. */
export function ScoreArc({ percent, size, thickness, children }: Props): ReactElement {
  const gradientId = `arc${useId().replace(/\W/g, '')}`;
  const centre = size / 2;
  const radius = (size - thickness) / 2;
  const around = 2 * Math.PI * radius;
  const arc = (share: number, stroke: string): ReactElement => (
    <Circle
      cx={centre}
      cy={centre}
      r={radius}
      fill="none"
      stroke={stroke}
      strokeWidth={thickness}
      strokeLinecap="round"
      strokeDasharray={[around * SWEEP * share, around]}
      transform={`rotate(${START_DEGREES} ${centre} ${centre})`}
    />
  );
  return (
    <View style={[tw`items-center justify-center`, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          {/* It turns with the circle, so on screen this runs from left to right. */}
          <LinearGradient id={gradientId} x1="0.85" y1="0.85" x2="0.15" y2="0.15">
            <Stop offset="0.3" stopColor={PALETTE.accent} />
            <Stop offset="1" stopColor={PALETTE.gold} />
          </LinearGradient>
        </Defs>
        {arc(1, PALETTE.raised)}
        {percent ? arc(percent / 100, `url(#${gradientId})`) : null}
      </Svg>
      {children}
    </View>
  );
}
