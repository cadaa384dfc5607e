import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { listMealEntries, type MealSlot } from "@/entities/diary";
import { useEntryActions } from "@/entities/diary/ui";
import { getCurrentContent } from "@/entities/food";
import type { DiaryEntry } from "@/shared/api";
import { useAccountSession, useRecords, useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import type { EntryContent } from "@/shared/lib/entryContent";
import { sumNutrients } from "@/shared/lib/nutrients";
import { attemptWrite, Chip, space } from "@/shared/ui";

interface PreviousMealChipProps {
  slot: MealSlot;
  /** The entries of the same meal on the day before. */
  previousEntries: readonly DiaryEntry[];
}

/** Fills an empty meal with the day before's foods and amounts, at the foods' current values. */
export function PreviousMealChip({ slot, previousEntries }: PreviousMealChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { store } = useAccountSession();
  const { logWithUndo } = useEntryActions();
  const today = useToday();
  const listContents = (): EntryContent[] => previousEntries.map(entry => getCurrentContent(entry, store));
  const kcal = useRecords(() => sumNutrients(listContents()).kcal);

  function copyPreviousMeal(): void {
    // The second tap of a double tap finds the meal filled.
    if (listMealEntries(store, slot).length === 0) {
      attemptWrite(() => logWithUndo(listContents(), slot));
    }
  }

  return (
    <View style={styles.row}>
      <Chip
        icon="repeat"
        label={t(slot.date === today ? "today.sameAsYesterday" : "today.sameAsPreviousDay")}
        detail={formatKcal(kcal)}
        onPress={copyPreviousMeal}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: space.xs },
});
