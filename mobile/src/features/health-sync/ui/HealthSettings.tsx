import { useState, useTransition, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { getPreferences, savePreferences } from "@/entities/account";
import { useAccountSession, useRecords, useServices, useSyncStatus } from "@/shared/context";
import { useRequiredContext } from "@/shared/lib/useRequiredContext";
import { AppSwitch, attemptWrite, Footnote, MenuRow, Notice, RowGroup, showToast } from "@/shared/ui";
import { describeHealthState } from "../model/describeHealthState";
import type { HealthMirror } from "../model/healthMirror";
import { HealthSyncContext } from "../model/healthSync";

/** The health sync toggle with its permission state. */
export function HealthSettings(): ReactElement | undefined {
  const { mirror } = useStore(useRequiredContext(HealthSyncContext, "HealthSyncContext").state);
  return mirror && <HealthToggle mirror={mirror} />;
}

function HealthToggle({ mirror }: { mirror: HealthMirror }): ReactElement {
  const { t } = useTranslation();
  const { healthSink } = useServices();
  const session = useAccountSession();
  const status = useStore(mirror.status);
  const isEnabled = useRecords(store => getPreferences(store).healthSyncEnabled);
  const hasCompletedFirstPull = useSyncStatus(syncStatus => syncStatus.hasCompletedFirstPull);
  const [hasRequestedAccess, setHasRequestedAccess] = useState(false);
  const [isRequestingAccess, startTransition] = useTransition();
  const { provider } = healthSink;
  const { isOn, detail, notice } = describeHealthState({ ...status, provider, isEnabled, hasRequestedAccess });

  function saveEnabled(healthSyncEnabled: boolean): void {
    attemptWrite(() => savePreferences(session, { healthSyncEnabled }));
  }

  function showFailure(): void {
    showToast(t("common.unexpectedError"));
  }

  /** A denial leaves the preference alone, so that the account's other devices go on writing. */
  async function enableHealthSync(): Promise<void> {
    await healthSink.requestAccess();
    await mirror.refreshAccess();
    setHasRequestedAccess(true);
    if (mirror.status.getState().access?.grantedMetrics.length) {
      saveEnabled(true);
    }
  }

  const noticeActions = {
    openSettings: () => void healthSink.openSettings().catch(showFailure),
    openStore: () => void healthSink.openSettings().catch(showFailure),
    retry: () => void mirror.refreshAccess(),
  };
  const label = t("health.toggle", { app: t(`health.apps.${provider}`) });

  return (
    <>
      <RowGroup>
        <MenuRow
          icon="heart"
          iconColor="danger"
          label={label}
          detail={detail}
          trailing={
            <AppSwitch
              label={label}
              isOn={isOn || isRequestingAccess}
              isDisabled={!hasCompletedFirstPull || isRequestingAccess || status.access?.availability !== "available"}
              onChange={isNowOn =>
                isNowOn ? startTransition(() => enableHealthSync().catch(showFailure)) : saveEnabled(false)
              }
            />
          }
        />
      </RowGroup>
      {notice && (
        <Notice
          message={notice.message}
          action={notice.action && { label: t(`health.${notice.action}`), onPress: noticeActions[notice.action] }}
        />
      )}
      <Footnote text={t("health.trendsNote")} />
    </>
  );
}
