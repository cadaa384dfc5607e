import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeLoggingProblem, type LibraryItem } from "@/entities/food";
import { LIMITS } from "@/shared/api";
import { useAccountSession, useSyncStatus } from "@/shared/context";
import { AppButton, AppText, ErrorText, Notice, SheetBody, SheetTitle, useSheets } from "@/shared/ui";
import { useCreateShare } from "../model/shareRequests";
import { createShareContent } from "../model/snapshot";
import { useShareErrors } from "../model/useShareErrors";
import { ActiveShareList } from "./ActiveShareList";
import { useSendLink } from "./useSendLink";

/** Returns a function that opens the share sheet. The item need not be stored, but what it refers to must be. */
export function useShareSheet(): (item: LibraryItem) => void {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  return item => openSheet(t(`sharing.titles.${item.type}`), () => <ShareSheet item={item} />);
}

function ShareSheet({ item }: { item: LibraryItem }): ReactElement {
  const { t } = useTranslation();
  const { store, createId } = useAccountSession();
  const { describeShareError } = useShareErrors();
  const isOffline = useSyncStatus(status => status.connection === "offline");
  const creation = useCreateShare();
  const sendLink = useSendLink();
  const { name } = item.record;
  const hasTooManyItems = item.type === "template" && item.record.items.length > LIMITS.maxTemplateItemCount;
  const itemProblem = hasTooManyItems
    ? t("sharing.tooManyItems", { maxCount: LIMITS.maxTemplateItemCount })
    : describeLoggingProblem(item, store);
  const problem = isOffline ? t("sharing.offlineSharing") : itemProblem;

  /** A second tap sends the same link again. */
  function shareLink(): void {
    if (creation.data) {
      sendLink(name, creation.data.url);
    } else {
      creation.mutate(createShareContent(item, store, createId), { onSuccess: link => sendLink(name, link.url) });
    }
  }

  return (
    <SheetBody>
      <SheetTitle title={t(`sharing.titles.${item.type}`)} detail={name} foodName={name} />
      <AppText variant="small" color="textMuted">
        {t("sharing.explanation")}
      </AppText>
      {problem !== undefined && <Notice icon={isOffline ? "cloud-offline" : undefined} message={problem} />}
      <AppButton
        icon="share-outline"
        label={t("sharing.shareLink")}
        isBusy={creation.isPending}
        isDisabled={problem !== undefined}
        onPress={shareLink}
      />
      <ErrorText message={creation.isError && !isOffline ? describeShareError(creation.error) : undefined} />
      {creation.data && (
        <AppText selectable variant="caption" color="textMuted" isCentered>
          {creation.data.url}
        </AppText>
      )}
      {!isOffline && <ActiveShareList onRevoked={code => code === creation.data?.code && creation.reset()} />}
    </SheetBody>
  );
}
