import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { savePreferences } from "@/entities/account";
import { APPEARANCES, useAppearance } from "@/entities/account/ui";
import { RemindersRow } from "@/features/reminders";
import type { UnitSystem } from "@/shared/api";
import { useAccountSession, useSyncStatus } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { attemptWrite, MenuRow, RowGroup, useSheets } from "@/shared/ui";

const UNIT_SYSTEMS: readonly UnitSystem[] = ["metric", "imperial"];

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useFormatter();
  const { appearance, saveAppearance } = useAppearance();
  const { openChoices } = useSheets();
  const session = useAccountSession();
  const hasCompletedFirstPull = useSyncStatus(status => status.hasCompletedFirstPull);

  function chooseUnits(): void {
    openChoices({
      title: t("settings.units"),
      choices: UNIT_SYSTEMS.map(value => ({
        value,
        label: t(`settings.unitSystems.${value}`),
        detail: t(`settings.unitExamples.${value}`),
      })),
      value: unitSystem,
      onChange: value => attemptWrite(() => savePreferences(session, { unitSystem: value })),
    });
  }

  function chooseAppearance(): void {
    openChoices({
      title: t("settings.appearance"),
      choices: APPEARANCES.map(value => ({ value, label: t(`settings.appearances.${value}`) })),
      value: appearance,
      onChange: value => attemptWrite(() => saveAppearance(value)),
    });
  }

  return (
    <RowGroup>
      <RemindersRow />
      <MenuRow
        icon="scale"
        label={t("settings.units")}
        value={t(`settings.unitSystems.${unitSystem}`)}
        hasChevron
        isDisabled={!hasCompletedFirstPull}
        onPress={chooseUnits}
      />
      <MenuRow
        icon="contrast"
        label={t("settings.appearance")}
        value={t(`settings.appearances.${appearance}`)}
        hasChevron
        onPress={chooseAppearance}
      />
    </RowGroup>
  );
}
