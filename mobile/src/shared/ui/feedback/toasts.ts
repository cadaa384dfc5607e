import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 7000;

export interface ToastContent {
  message: string;
  onUndo?: () => void;
}

/** Shows `message` above every screen and sheet, replacing the current toast. `onUndo` adds an Undo button. */
export function showToast(message: string, onUndo?: () => void): void {
  const props: ToastContent = { message, onUndo };
  Toast.show({ type: "info", props, visibilityTime: onUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
