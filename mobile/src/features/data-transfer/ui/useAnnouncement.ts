import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Tells a screen reader of a new step, which replaces the screen's content without a navigation. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
