import { useTranslation } from "react-i18next";
import { deleteWaterEntry, restoreWaterEntry } from "@/entities/water";
import type { WaterEntry } from "@/shared/api";
import { useAccountSession } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { attemptWrite, showToast } from "@/shared/ui";

/** Returns a function that deletes a water entry and offers Undo. */
export function useWaterRemoval(): (entry: WaterEntry) => void {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  const session = useAccountSession();
  return entry =>
    attemptWrite(() => {
      deleteWaterEntry(session, entry);
      showToast(t("water.removed", { volume: formatVolume(entry.ml) }), () => restoreWaterEntry(session, entry));
    });
}
