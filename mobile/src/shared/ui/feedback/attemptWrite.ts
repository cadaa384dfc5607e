import { useRef } from "react";
import { i18n } from "@/shared/i18n";
import { StorageWriteError } from "@/shared/sync";
import { showToast } from "./toasts";

/**
 * Runs `write` and reports whether it completed. If the device's storage refuses it, the user is told and the rest of
 * `write`, such as closing the form, does not run.
 */
export function attemptWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    if (!(error instanceof StorageWriteError)) {
      throw error;
    }
    showToast(i18n.t("common.saveFailed"));
    return false;
  }
}

/** Returns an `attemptWrite` that ignores every call after its first success, so a double tap saves once. */
export function useWriteOnce(): (write: () => void) => void {
  const hasWrittenRef = useRef(false);
  return write => {
    hasWrittenRef.current ||= attemptWrite(write);
  };
}
