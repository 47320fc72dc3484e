import * as Haptics from 'expo-haptics'

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
}

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // Rejects on devices without a vibration motor, where the visual feedback is sufficient.
  HAPTICS[kind]().catch(() => {})
}
