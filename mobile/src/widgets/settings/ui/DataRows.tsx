import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SyncRow } from "@/features/sync-status";
import { MenuRow, RowGroup } from "@/shared/ui";

export function DataRows(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SyncRow />
      <MenuRow
        icon="download"
        label={t("dataTransfer.title")}
        hasChevron
        onPress={() => router.navigate("/data-transfer")}
      />
      <MenuRow icon="lock-closed" label={t("privacy.title")} hasChevron onPress={() => router.navigate("/privacy")} />
    </RowGroup>
  );
}
