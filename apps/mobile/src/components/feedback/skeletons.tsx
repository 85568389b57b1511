import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { MOTION_MS } from '@/constants';
import { tw } from '@/styles';

/** One grey block; give it a size. */
export function SkeletonBlock({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[tw`rounded-card bg-control`, style]} />;
}

interface GroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its blocks together, and is read out once as "Loading". */
export function SkeletonGroup({ children, style }: GroupProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: MOTION_MS.slow,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, { opacity }]}>
      {children}
    </Animated.View>
  );
}

export function RowSkeletons({
  count = 6,
  isRound,
}: {
  count?: number;
  isRound?: boolean;
}): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={tw`flex-row items-center gap-md px-md py-sm`}>
          <SkeletonBlock style={isRound ? tw`h-touch w-touch rounded-full` : tw`h-18 w-12`} />
          <View style={tw`flex-1 gap-sm`}>
            <SkeletonBlock style={tw`h-4 w-2/3`} />
            <SkeletonBlock style={tw`h-3 w-1/3`} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
