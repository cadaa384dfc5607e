import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getGoals } from "@/entities/account";
import { useRecords, useSyncStatus, useToday } from "@/shared/context";
import { joinDetails, joinWithUnit, useFormatter } from "@/shared/i18n";
import { MenuRow, RowGroup, useSheets } from "@/shared/ui";
import type { GoalGroup } from "../model/goalFields";
import { GoalSheet } from "./GoalSheet";

/** Today's goals, each opening its sheet. */
export function GoalRows(): ReactElement {
  const { t } = useTranslation();
  const { formatKcal, formatNumber, formatVolume } = useFormatter();
  const { openSheet } = useSheets();
  const today = useToday();
  const goals = useRecords(store => getGoals(store, today));
  const isDisabled = useSyncStatus(status => !status.hasCompletedFirstPull);
  const macroNumbers = [goals.proteinG, goals.fatG, goals.carbsG].map(grams => formatNumber(grams));

  function editGoals(group: GoalGroup): void {
    openSheet(t(`settings.goalTitles.${group}`), closeSheet => (
      <GoalSheet group={group} goals={goals} closeSheet={closeSheet} />
    ));
  }

  return (
    <RowGroup>
      <MenuRow
        icon="flame"
        iconColor="energy"
        label={t("common.calories")}
        value={formatKcal(goals.kcal)}
        hasChevron
        isDisabled={isDisabled}
        onPress={() => editGoals("kcal")}
      />
      <MenuRow
        icon="pie-chart"
        iconColor="protein"
        label={t("settings.macros")}
        value={joinWithUnit(joinDetails(...macroNumbers), t("common.gram"))}
        hasChevron
        isDisabled={isDisabled}
        onPress={() => editGoals("macros")}
      />
      <MenuRow
        icon="water"
        iconColor="water"
        label={t("settings.water")}
        value={formatVolume(goals.waterMl)}
        hasChevron
        isDisabled={isDisabled}
        onPress={() => editGoals("water")}
      />
    </RowGroup>
  );
}
