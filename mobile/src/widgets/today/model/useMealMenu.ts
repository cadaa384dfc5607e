import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { MealSlot } from "@/entities/diary";
import { useEntryActions } from "@/entities/diary/ui";
import { useCopySheets } from "@/features/copy-entries";
import { useShareSheet } from "@/features/sharing";
import { createTemplateFromMeal } from "@/features/template-editor";
import type { DiaryEntry } from "@/shared/api";
import { useAccountSession, useToday } from "@/shared/context";
import { joinDetails, useFormatter } from "@/shared/i18n";
import { sumNutrients } from "@/shared/lib/nutrients";
import { attemptWrite, useSheets } from "@/shared/ui";

/** Returns a function that opens the actions of a logged meal. */
export function useMealMenu(): (slot: MealSlot, entries: readonly DiaryEntry[]) => void {
  const { t } = useTranslation();
  const { formatKcal, formatRelativeDate } = useFormatter();
  const { openMenu } = useSheets();
  const { deleteWithUndo } = useEntryActions();
  const { openMealCopy, openDayCopy } = useCopySheets();
  const session = useAccountSession();
  const today = useToday();
  const openShareSheet = useShareSheet();

  function shareMeal(slot: MealSlot): void {
    const record = { ...createTemplateFromMeal(session, slot), id: session.createId(), deleted: false };
    openShareSheet({ type: "template", record });
  }

  return (slot, entries) =>
    openMenu({
      title: t(`diary.meals.${slot.meal}`),
      detail: joinDetails(formatRelativeDate(slot.date, today), formatKcal(sumNutrients(entries).kcal)),
      actions: [
        { icon: "copy-outline", label: t("copyEntries.copyMeal"), onPress: () => openMealCopy(slot) },
        { icon: "calendar-outline", label: t("copyEntries.copyDay"), onPress: () => openDayCopy(slot.date) },
        {
          icon: "albums-outline",
          label: t("templateEditor.saveMeal"),
          onPress: () => router.push({ pathname: "/template/[id]", params: { id: session.createId(), ...slot } }),
        },
        { icon: "share-outline", label: t("sharing.shareMeal"), onPress: () => shareMeal(slot) },
        {
          icon: "trash-outline",
          label: t("today.clearMeal"),
          isDestructive: true,
          onPress: () => attemptWrite(() => deleteWithUndo(entries)),
        },
      ],
    });
}
