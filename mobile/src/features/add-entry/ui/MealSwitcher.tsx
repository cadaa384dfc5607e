import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MEALS, type MealSlot } from "@/entities/diary";
import { MEAL_ICONS } from "@/entities/diary/ui";
import { useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { AppText, Icon, space, Touchable, useSheets } from "@/shared/ui";

interface MealSwitcherProps {
  slot: MealSlot;
  onChange: (slot: MealSlot) => void;
}

/** The screen's title: the meal and day that receive the entries. A tap changes the meal. */
export function MealSwitcher({ slot, onChange }: MealSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { openChoices } = useSheets();
  const today = useToday();

  function chooseMeal(): void {
    openChoices({
      title: t("diary.meal"),
      choices: MEALS.map(meal => ({ value: meal, label: t(`diary.meals.${meal}`), icon: MEAL_ICONS[meal] })),
      value: slot.meal,
      onChange: meal => onChange({ date: slot.date, meal }),
    });
  }

  return (
    <Touchable accessibilityHint={t("addEntry.changeMeal")} onPress={chooseMeal} style={styles.title}>
      <View style={styles.titleLine}>
        <AppText weight="semibold" isCompact>
          {t(`diary.meals.${slot.meal}`)}
        </AppText>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </View>
      <AppText variant="caption" color="textMuted" isCompact>
        {formatRelativeDate(slot.date, today)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: "center", padding: space.xs },
  titleLine: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
