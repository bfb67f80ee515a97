import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";

// A phone without a vibrator rejects.
const ignore = () => undefined;

export function tapForCompletion(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
}

export function tickForAlignment(): void {
  selectionAsync().catch(ignore);
}

/** A pattern of pulses, which cannot be mistaken for a single tap. */
export function pulseForEndOfCount(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}
