import { ImpactFeedbackStyle, impactAsync, selectionAsync } from "expo-haptics";

// A phone without a vibrator rejects, which is no reason to disturb a prayer.
const ignore = () => undefined;

export function tapForCompletion(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
}

export function tickForAlignment(): void {
  selectionAsync().catch(ignore);
}
