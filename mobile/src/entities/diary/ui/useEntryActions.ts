import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { DiaryEntry } from "@/shared/api";
import { useAccountSession } from "@/shared/context";
import type { EntryContent } from "@/shared/lib/entryContent";
import { playLightHaptic, showToast } from "@/shared/ui";
import { describeFoods } from "../model/descriptions";
import { deleteEntries, logEntries, restoreEntries } from "../model/entries";
import type { MealSlot } from "../model/meals";

/** Diary writes with their feedback: a toast whose one Undo reverts all of it. Call them inside `attemptWrite`. */
interface EntryActions {
  logWithUndo(contents: readonly EntryContent[], slot: MealSlot): void;
  deleteWithUndo(entries: readonly DiaryEntry[]): void;
}

export function useEntryActions(): EntryActions {
  const { t } = useTranslation();
  const session = useAccountSession();
  return useMemo(
    () => ({
      logWithUndo(contents, slot) {
        const entryIds = logEntries(session, contents, slot);
        const meal = t(`diary.mealsInSentence.${slot.meal}`);
        playLightHaptic();
        showToast(t("diary.added", { name: describeFoods(contents), meal }), () => deleteEntries(session, entryIds));
      },
      deleteWithUndo(entries) {
        const entryIds = entries.map(entry => entry.id);
        deleteEntries(session, entryIds);
        showToast(t("diary.deleted", { name: describeFoods(entries) }), () => restoreEntries(session, entryIds));
      },
    }),
    [session, t],
  );
}
