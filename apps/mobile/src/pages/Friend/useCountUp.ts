import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from '@/constants';

/** Runs up to `target`, or stands on it where the user asked for less motion. */
export function useCountUp(target: number): number {
  const isStill = useReducedMotion();
  const [value] = useState(() => new Animated.Value(0));
  const [shown, setShown] = useState(0);
  useEffect(() => {
    const listener = value.addListener(frame => setShown(frame.value));
    const run = Animated.timing(value, {
      toValue: target,
      duration: MOTION_MS.slow,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    if (!isStill) run.start();
    return () => {
      run.stop();
      value.removeListener(listener);
    };
  }, [isStill, target, value]);
  return isStill ? target : shown;
}
