import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 7000;

export interface ToastContent {
  message: string;
  onUndo?: () => void;
}

let isUndoOffered = false;
let waitingStatusMessage: string | undefined;

function showWaitingStatus(): void {
  const message = waitingStatusMessage;
  isUndoOffered = false;
  waitingStatusMessage = undefined;
  if (message !== undefined) {
    showToast(message);
  }
}

/** Shows `message` above every screen and sheet, replacing the current toast. `onUndo` adds an Undo button. */
export function showToast(message: string, onUndo?: () => void): void {
  const props: ToastContent = { message, onUndo };
  isUndoOffered = onUndo !== undefined;
  const visibilityTime = isUndoOffered ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS;
  Toast.show({ type: "info", props, visibilityTime, onHide: showWaitingStatus });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a message that no tap caused. It waits for an Undo toast to end instead of replacing it. */
export function showStatusToast(message: string): void {
  waitingStatusMessage = message;
  if (!isUndoOffered) {
    showWaitingStatus();
  }
}

/** Hides the current toast and drops a waiting one. */
export function hideToast(): void {
  isUndoOffered = false;
  waitingStatusMessage = undefined;
  Toast.hide();
}
