import { AccessibilityInfo } from "react-native";
import { toast } from "sonner-native";

export function notify(
  message: string,
  options?: Parameters<typeof toast.success>[1]
): void {
  // After the next paint: a toast is slow to draw, and would hold up what it confirms.
  requestAnimationFrame(() =>
    setTimeout(() => toast.success(message, options))
  );
  AccessibilityInfo.announceForAccessibility(message);
}

export function notifyFailure(message: string): void {
  toast.error(message, { duration: 6000 });
  AccessibilityInfo.announceForAccessibility(message);
}
