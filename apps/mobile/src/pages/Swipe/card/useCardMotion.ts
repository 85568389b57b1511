import { useEffect, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_APP_WIDTH, MOTION_MS } from '@/constants';
import type { Verdict } from '@/store/deck';
import { tickAtThreshold } from '../haptics';
import { HEADINGS, leanOf, verdictOnRelease, type Vector } from './dragRules';

/** How far each card peeks out under the one above it. */
export const STACK_STEP = 10;
const SHRINK_PER_STEP = 0.05;
const DEGREES_PER_POINT = 0.06;
const TAP_SLOP = 8;
const SETTLE = { damping: 24, stiffness: 280, mass: 0.9 };

export interface CardMotionOptions {
  /** 0 for the top card, and for one that is leaving. */
  depth: number;
  height: number;
  /** Set once it has been swiped, by any means. */
  exit?: Verdict;
  /** Where it went, if it is coming back. */
  entry?: { verdict: Verdict };
  /** How near the top card is to leaving, which the cards under it rise by. */
  lift: SharedValue<number>;
  onSwipe: (verdict: Verdict) => void;
  onTap: () => void;
}

interface CardMotion {
  gesture: ComposedGesture;
  offset: SharedValue<Vector>;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

function offScreen(verdict: Verdict, from: Vector, height: number): Vector {
  'worklet';
  const { x, y } = HEADINGS[verdict];
  const reach = x ? MAX_APP_WIDTH * 1.2 : height * 1.6;
  // Carries on a little along the line that the finger drew.
  return { x: x ? x * reach : from.x * 1.5, y: y ? y * reach : from.y * 1.5 };
}

/** Runs on the UI thread. JavaScript hears only of the outcome. */
export function useCardMotion(options: CardMotionOptions): CardMotion {
  const { depth, height, exit, entry, lift, onSwipe, onTap } = options;
  const start = entry ? offScreen(entry.verdict, { x: 0, y: 0 }, height) : { x: 0, y: 0 };
  const x = useSharedValue(start.x);
  const y = useSharedValue(start.y);
  const isGone = useSharedValue(false);
  // Held by its lower half, a card turns the other way.
  const pivot = useSharedValue(1);

  const { gesture, leave, settle } = useMemo(() => {
    const leave = (verdict: Verdict, isThrown: boolean): void => {
      'worklet';
      if (isGone.get()) return;
      isGone.set(true);
      const target = offScreen(verdict, { x: x.get(), y: y.get() }, height);
      const easing = isThrown ? Easing.out(Easing.quad) : Easing.in(Easing.quad);
      x.set(withTiming(target.x, { duration: MOTION_MS.normal, easing }));
      y.set(withTiming(target.y, { duration: MOTION_MS.normal, easing }));
    };
    const settle = (velocity: Vector): void => {
      'worklet';
      isGone.set(false);
      x.set(withSpring(0, { ...SETTLE, velocity: velocity.x }));
      y.set(withSpring(0, { ...SETTLE, velocity: velocity.y }));
    };
    const pan = Gesture.Pan()
      .withTestId('card-drag')
      .minDistance(TAP_SLOP)
      .maxPointers(1)
      .onStart(event => pivot.set(event.y > height * 0.6 ? -1 : 1))
      .onUpdate(({ translationX, translationY }) => {
        if (isGone.get()) return;
        x.set(translationX);
        y.set(translationY);
        const { strength } = leanOf({ x: translationX, y: translationY });
        if (strength === 1 && lift.get() < 1) scheduleOnRN(tickAtThreshold);
        lift.set(strength);
      })
      .onEnd((event, isCompleted) => {
        if (isGone.get()) return;
        const velocity = { x: event.velocityX, y: event.velocityY };
        const offset = { x: event.translationX, y: event.translationY };
        const verdict = isCompleted ? verdictOnRelease(offset, velocity) : null;
        lift.set(verdict ? 1 : 0);
        if (!verdict) return settle(velocity);
        leave(verdict, true);
        scheduleOnRN(onSwipe, verdict);
      });
    const tap = Gesture.Tap()
      .maxDistance(TAP_SLOP)
      .onEnd((_, isCompleted) => {
        if (isCompleted) scheduleOnRN(onTap);
      });
    return { gesture: Gesture.Exclusive(pan, tap), leave, settle };
  }, [height, isGone, lift, onSwipe, onTap, pivot, x, y]);

  useEffect(() => {
    if (exit) leave(exit, false);
    else settle({ x: 0, y: 0 });
  }, [exit, entry, leave, settle]);

  const offset = useDerivedValue(() => ({ x: x.get(), y: y.get() }));
  const level = useDerivedValue(() => withSpring(Math.max(depth - lift.get(), 0), SETTLE));
  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() + level.get() * (STACK_STEP + (height * SHRINK_PER_STEP) / 2) },
      { rotate: `${x.get() * DEGREES_PER_POINT * pivot.get()}deg` },
      { scale: 1 - level.get() * SHRINK_PER_STEP },
    ],
  }));
  return { gesture, offset, style };
}
