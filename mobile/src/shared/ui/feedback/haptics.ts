import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from "expo-haptics";
import { Platform } from "react-native";

export function playLightHaptic(): void {
  // On Android an impact is a raw vibration, which ignores the system's touch feedback setting.
  const playback =
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);
  // A device without a haptic engine rejects, and the action must not fail with it.
  playback.catch(() => undefined);
}
