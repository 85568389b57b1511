import * as Haptics from 'expo-haptics';

// A phone without a motor, or one that is saving power, may refuse.
const ignore = (): void => undefined;

export function tickAtThreshold(): void {
  Haptics.selectionAsync().catch(ignore);
}

export function thudOnSwipe(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}
