import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DiaryEntry, Meal } from "@/shared/api";
import { useFormatter } from "@/shared/i18n";
import { sumNutrients } from "@/shared/lib/nutrients";
import { AppButton, AppText, Panel, size, space } from "@/shared/ui";

interface AddedBarProps {
  entries: readonly DiaryEntry[];
  meal: Meal;
  onDone: () => void;
}

export function AddedBar({ entries, meal, onDone }: AddedBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  return (
    <Panel style={styles.bar}>
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText weight="semibold" isCompact>
          {t("addEntry.addedCount", { count: entries.length, meal: t(`diary.mealsInSentence.${meal}`) })}
        </AppText>
        <AppText variant="small" color="textMuted" isCompact>
          {formatKcal(sumNutrients(entries).kcal)}
        </AppText>
      </View>
      <AppButton label={t("addEntry.done")} onPress={onDone} style={styles.button} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: 10, paddingEnd: 10 },
  texts: { flex: 1 },
  button: { minHeight: size.touchTarget, paddingHorizontal: space.xl },
});
