import { getProblemCode, isConnectionError } from "@/shared/api";
import { useServices } from "@/shared/context";
import { describeRequestError, i18n } from "@/shared/i18n";

interface ShareErrors {
  /** Tells a phone without a network from a server that does not answer. */
  isOfflineError(error: unknown): boolean;
  describeShareError(error: unknown): string;
}

export function useShareErrors(): ShareErrors {
  const { networkMonitor } = useServices();
  const isOfflineError = (error: unknown): boolean => isConnectionError(error) && !networkMonitor.isOnline();
  return {
    isOfflineError,
    describeShareError(error) {
      if (getProblemCode(error) === "payload_too_large") {
        return i18n.t("sharing.tooLarge");
      }
      return isOfflineError(error) ? i18n.t("sharing.offlineSharing") : describeRequestError(error);
    },
  };
}
