import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MealSlot } from "@/entities/diary";
import { MEAL_ICONS } from "@/entities/diary/ui";
import type { DiaryEntry } from "@/shared/api";
import { useFormatter } from "@/shared/i18n";
import { sumNutrients } from "@/shared/lib/nutrients";
import { AppText, IconButton, SectionLabel, space } from "@/shared/ui";
import { openAddEntry } from "../model/openAddEntry";
import { useMealMenu } from "../model/useMealMenu";

export function MealHeader({ slot, entries }: { slot: MealSlot; entries: readonly DiaryEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const openMealMenu = useMealMenu();
  const title = t(`diary.meals.${slot.meal}`);
  return (
    <View style={styles.header}>
      <SectionLabel icon={MEAL_ICONS[slot.meal]} title={title}>
        {entries.length > 0 && (
          <>
            <AppText variant="small" color="textMuted" isCompact>
              {formatKcal(sumNutrients(entries).kcal)}
            </AppText>
            <IconButton
              icon="ellipsis-horizontal"
              variant="muted"
              label={t("today.mealActions", { meal: title })}
              onPress={() => openMealMenu(slot, entries)}
            />
          </>
        )}
        <IconButton
          icon="add"
          variant="tinted"
          isEndAligned
          label={t("today.addFoodToMeal", { meal: t(`diary.mealsInSentence.${slot.meal}`) })}
          onPress={() => openAddEntry(slot.meal)}
        />
      </SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs },
});
