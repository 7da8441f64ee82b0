import { AccessibilityInfo } from "react-native";

/** Said after whatever is being said. Phones announce no `role`, and `aria-live` is Android's alone. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
