import * as Haptics from 'expo-haptics';

const hapticEffects = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof hapticEffects;

export function playHaptic(effect: HapticEffect): void {
  // A device without a haptic engine rejects the call; the action itself is unaffected.
  hapticEffects[effect]().catch(() => undefined);
}
