import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LibraryItem } from "@/entities/food";
import { getProblemCode, type ApiSchemas } from "@/shared/api";
import { useAccountSession } from "@/shared/context";
import {
  AppButton,
  EmptyState,
  Notice,
  playLightHaptic,
  ScreenHeader,
  ScrollScreen,
  showToast,
  useWriteOnce,
} from "@/shared/ui";
import { useSharedItem } from "../model/shareRequests";
import { createSnapshotLookup, findSharedItem, saveSnapshot } from "../model/snapshot";
import { useShareErrors } from "../model/useShareErrors";
import { ItemPreview } from "./ItemPreview";
import { LoadingIndicator } from "./LoadingIndicator";

export function SharedItemScreen({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { data: share, error, refetch } = useSharedItem(code);
  const item = share && findSharedItem(share);

  if (error || !item) {
    return (
      <ScrollScreen header={<ScreenHeader dismissal="close" />}>
        {error ? <OpeningFailure error={error} onRetry={refetch} /> : <LoadingIndicator />}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={<ScreenHeader dismissal="close" title={t(`sharing.previewTitles.${item.type}`)} />}
      footer={
        share.isOwner ? (
          <Notice tone="neutral" message={t("sharing.ownShare")} />
        ) : (
          <SaveButton item={item} snapshot={share.snapshot} />
        )
      }
    >
      <ItemPreview item={item} lookup={createSnapshotLookup(share.snapshot)} />
    </ScrollScreen>
  );
}

function SaveButton({ item, snapshot }: { item: LibraryItem; snapshot: ApiSchemas["Snapshot"] }): ReactElement {
  const { t } = useTranslation();
  const session = useAccountSession();
  const writeOnce = useWriteOnce();

  function saveToLibrary(): void {
    saveSnapshot(session, snapshot);
    playLightHaptic();
    showToast(t("sharing.saved", { name: item.record.name }));
    router.dismissTo({ pathname: "/library", params: { type: item.type } });
  }

  return <AppButton label={t("sharing.save")} onPress={() => writeOnce(saveToLibrary)} />;
}

function OpeningFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { describeShareError, isOfflineError } = useShareErrors();
  if (getProblemCode(error) === "share_unavailable") {
    return (
      <EmptyState
        icon="unlink-outline"
        title={t("sharing.unavailableTitle")}
        message={t("sharing.unavailableMessage")}
        action={{ label: t("common.goToToday"), onPress: () => router.dismissTo("/") }}
      />
    );
  }
  const isOffline = isOfflineError(error);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t(isOffline ? "sharing.offlineTitle" : "sharing.errorTitle")}
      message={isOffline ? t("sharing.offlineOpening") : describeShareError(error)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
