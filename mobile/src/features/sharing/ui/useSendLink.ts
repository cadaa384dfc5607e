import { useTranslation } from "react-i18next";
import { useServices } from "@/shared/context";
import { showToast } from "@/shared/ui";

/** Returns a function that hands a share link to the system's share dialog. */
export function useSendLink(): (name: string, url: string) => void {
  const { t } = useTranslation();
  const { shareDialog } = useServices();
  return (name, url) => {
    shareDialog.shareMessage(t("sharing.message", { name, url })).catch(() => showToast(t("common.unexpectedError")));
  };
}
