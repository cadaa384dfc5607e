import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "@/shared/context";
import { IconButton } from "@/shared/ui";

/** A quiet icon that appears only while changes cannot reach the server. */
export function ConnectionIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const connection = useSyncStatus(status => status.connection);
  if (connection === "connected") {
    return null;
  }
  return (
    <IconButton
      icon="cloud-offline-outline"
      variant="muted"
      label={t(`syncStatus.${connection}`)}
      onPress={() => router.navigate("/sync")}
    />
  );
}
