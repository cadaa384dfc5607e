import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeFoods, getFoodKey, type MealSlot } from "@/entities/diary";
import { useEntryToggles } from "@/entities/diary/ui";
import { getCurrentContent } from "@/entities/food";
import type { DiaryEntry } from "@/shared/api";
import { useAccountSession, useRecords } from "@/shared/context";
import { AppText, attemptWrite, Chip, ChipRow, space, TextButton } from "@/shared/ui";

interface UsualFoodChipsProps {
  slot: MealSlot;
  usualEntries: readonly DiaryEntry[];
  mealEntries: readonly DiaryEntry[];
}

/**
 * One chip for each usual food that the meal lacks. A tapped chip keeps its position and width, and Undo appears under
 * the row, because a toast could cover the next chip.
 */
export function UsualFoodChips({ slot, usualEntries, mealEntries }: UsualFoodChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useAccountSession();
  const { addedEntries, isAdded, toggleEntries, deleteAddedEntries } = useEntryToggles(slot);
  const loggedKeys = new Set(mealEntries.map(getFoodKey));
  const offers = usualEntries
    .map(entry => ({ entry, key: getFoodKey(entry) }))
    .filter(({ key }) => isAdded(key) || !loggedKeys.has(key));

  if (offers.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ChipRow>
        {offers.map(({ entry, key }) => (
          <FoodChip
            key={key}
            entry={entry}
            isAdded={isAdded(key)}
            onPress={() => attemptWrite(() => toggleEntries(key, [getCurrentContent(entry, store)]))}
          />
        ))}
      </ChipRow>
      {addedEntries.length > 0 && (
        <View style={styles.undoRow}>
          <AppText
            accessibilityLiveRegion="polite"
            variant="small"
            color="textMuted"
            numberOfLines={2}
            style={styles.undoText}
          >
            {t("diary.added", { name: describeFoods(addedEntries), meal: t(`diary.mealsInSentence.${slot.meal}`) })}
          </AppText>
          <TextButton label={t("common.undo")} onPress={() => attemptWrite(deleteAddedEntries)} />
        </View>
      )}
    </View>
  );
}

interface FoodChipProps {
  entry: DiaryEntry;
  isAdded: boolean;
  onPress: () => void;
}

function FoodChip({ entry, isAdded, onPress }: FoodChipProps): ReactElement {
  const name = useRecords(store => getCurrentContent(entry, store).nameSnapshot);
  return (
    <Chip role="checkbox" icon={isAdded ? "checkmark" : "add"} label={name} isSelected={isAdded} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: space.xs },
  undoRow: { flexDirection: "row", alignItems: "center", gap: space.md },
  undoText: { flex: 1 },
});
