import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DeleteAccountRow } from "@/features/delete-account";
import { GoalRows } from "@/features/goal-editor";
import { HealthSettings } from "@/features/health-sync";
import { SignOutRow } from "@/features/sign-out";
import { useAccountSession, useSyncStatus } from "@/shared/context";
import { MenuRow, Notice, RowGroup, ScrollScreen, Section, TabHeader } from "@/shared/ui";
import { DataRows } from "./DataRows";
import { PreferenceRows } from "./PreferenceRows";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccountSession();
  const hasCompletedFirstPull = useSyncStatus(status => status.hasCompletedFirstPull);
  return (
    <ScrollScreen hasTabBar header={<TabHeader title={t("shell.tabs.settings")} />}>
      {!hasCompletedFirstPull && <Notice tone="neutral" message={t("syncStatus.firstPullRequired")} />}
      <Section title={t("settings.dailyGoals")}>
        <GoalRows />
      </Section>
      <Section title={t("health.section")}>
        <HealthSettings />
      </Section>
      <Section title={t("settings.preferences")}>
        <PreferenceRows />
      </Section>
      <Section title={t("settings.yourData")}>
        <DataRows />
      </Section>
      <Section title={t("settings.account")}>
        <RowGroup>
          <MenuRow icon="person-circle" label={t("settings.signedInAs")} detail={user.email} />
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
