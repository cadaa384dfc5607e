import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getGoals } from "@/entities/account";
import { describeKcalBalance } from "@/entities/diary";
import { useRecords } from "@/shared/context";
import { joinWithUnit, useFormatter } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { MACROS, type Macro, type Nutrients } from "@/shared/lib/nutrients";
import { AppText, Panel, ProgressBar, ProgressRing, space, useIsNarrowLayout } from "@/shared/ui";

/** The width that a macro's label and figures need at the default font size. */
const MIN_MACRO_WIDTH = 128;

export function NutritionCard({ date, totals }: { date: CalendarDate; totals: Nutrients }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const isNarrowLayout = useIsNarrowLayout();
  const goals = useRecords(store => getGoals(store, date));
  const goal = formatter.formatKcal(goals.kcal);
  const hasSmallRing = isNarrowLayout && fontScale <= 1;

  return (
    <Panel style={[styles.card, hasSmallRing && styles.narrowCard]}>
      <ProgressRing
        label={t("today.kcalSummary", { eaten: formatter.formatKcal(totals.kcal), goal })}
        progress={totals.kcal / goals.kcal}
        diameter={hasSmallRing ? 112 : 132}
        thickness={hasSmallRing ? 9 : 11}
        color="energy"
      >
        <AppText variant={isNarrowLayout || totals.kcal >= 10_000 ? "heading" : "title"} isCompact>
          {formatter.formatNumber(totals.kcal)}
        </AppText>
        <AppText variant="caption" color="textMuted" isCompact>
          {t("today.kcalGoal", { goal })}
        </AppText>
      </ProgressRing>
      <View style={[styles.macros, { flexBasis: MIN_MACRO_WIDTH * fontScale }]}>
        <AppText variant="small" weight="semibold" color={Math.round(totals.kcal) > goals.kcal ? "text" : "accent"}>
          {describeKcalBalance(totals.kcal, goals.kcal, formatter)}
        </AppText>
        {MACROS.map(macro => (
          <MacroBar key={macro} macro={macro} grams={totals[macro]} goalGrams={goals[`${macro}G`]} />
        ))}
      </View>
    </Panel>
  );
}

function MacroBar({ macro, grams, goalGrams }: { macro: Macro; grams: number; goalGrams: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const label = t(`common.${macro}`);
  const eaten = formatNumber(grams);
  const goal = joinWithUnit(formatNumber(goalGrams), t("common.gram"));
  return (
    <View
      accessible
      role="img"
      aria-label={t("today.macroSummary", { macro: label, eaten, goal })}
      style={styles.macro}
    >
      <View style={styles.macroLine}>
        <AppText variant="small" weight="medium">
          {label}
        </AppText>
        <AppText variant="small" weight="semibold">
          {eaten}
          <AppText variant="small" color="textMuted">{`\u00a0/\u00a0${goal}`}</AppText>
        </AppText>
      </View>
      <ProgressBar progress={grams / Math.max(goalGrams, 1)} color={macro} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center", gap: space.gutter },
  narrowCard: { gap: space.md, padding: space.md },
  macros: { flexGrow: 1, gap: space.sm },
  macro: { gap: space.xs },
  macroLine: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.xs },
});
