import { useTransition, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAccountSession, useSyncStatus } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { AppButton, Footnote, MenuRow, Notice, RowGroup, ScreenHeader, ScrollScreen, Section } from "@/shared/ui";
import { describeLastSync } from "../model/syncDescriptions";
import { FailedChangeRow } from "./FailedChangeRow";

/** Further failed changes appear as the listed ones are retried or discarded. */
const MAX_LISTED_FAILURE_COUNT = 50;

const CONNECTION_KEYS = {
  connected: "syncStatus.connected",
  offline: "syncStatus.offline",
  unreachable: "syncStatus.cannotConnect",
} as const;

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock, syncClient } = useAccountSession();
  const { connection, failedChanges, pendingChangeCount, lastSyncedAtMs } = useSyncStatus(status => status);
  const [isRequestedSyncRunning, startTransition] = useTransition();

  return (
    <ScrollScreen
      header={<ScreenHeader dismissal="back" title={t("syncStatus.title")} />}
      footer={
        <AppButton
          label={t("syncStatus.syncNow")}
          isBusy={isRequestedSyncRunning}
          onPress={() => startTransition(() => syncClient.requestSync())}
        />
      }
    >
      <RowGroup>
        <MenuRow label={t("syncStatus.status")} value={t(CONNECTION_KEYS[connection])} />
        <MenuRow label={t("syncStatus.lastSynced")} value={describeLastSync(lastSyncedAtMs, clock, formatter)} />
        <MenuRow
          label={t("syncStatus.pending")}
          value={t("syncStatus.pendingCount", {
            count: pendingChangeCount,
            formattedCount: formatter.formatNumber(pendingChangeCount),
          })}
        />
      </RowGroup>
      <Footnote text={t("syncStatus.explanation")} />
      {failedChanges.length > 0 && (
        <Section title={t("syncStatus.failedTitle")}>
          <Notice message={t("syncStatus.failedExplanation")} />
          <RowGroup>
            {failedChanges.slice(0, MAX_LISTED_FAILURE_COUNT).map(failedChange => (
              <FailedChangeRow key={failedChange.key} failedChange={failedChange} />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollScreen>
  );
}
