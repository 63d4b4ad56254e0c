import * as Haptics from "expo-haptics";

const FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playResultHaptic(result: keyof typeof FEEDBACK_TYPES): void {
  void Haptics.notificationAsync(FEEDBACK_TYPES[result]);
}

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}
