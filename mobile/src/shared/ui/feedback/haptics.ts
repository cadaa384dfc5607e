import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function playLightHaptic(): void {
  // A device without a haptic engine rejects, and the action must not fail with it.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
