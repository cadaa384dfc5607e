import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccountSession } from "@/shared/context";
import { joinDetails, useFormatter } from "@/shared/i18n";
import type { FailedChange } from "@/shared/sync";
import { attemptWrite, MenuRow, space, TextButton, useSheets } from "@/shared/ui";
import { getChangeName } from "../model/syncDescriptions";

export function FailedChangeRow({ failedChange: { key, change } }: { failedChange: FailedChange }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { syncClient } = useAccountSession();
  const { openConfirmation } = useSheets();
  const name = getChangeName(change);
  const typeName = t(`syncStatus.recordTypes.${change.type}`);

  function confirmDiscard(): void {
    openConfirmation({
      title: t("syncStatus.discardTitle"),
      message: t("syncStatus.discardMessage", { name }),
      confirmLabel: t("common.discard"),
      onConfirm: () => attemptWrite(() => syncClient.discardFailedChange(key)),
    });
  }

  return (
    <MenuRow
      label={name}
      detail={joinDetails(
        typeName !== name && typeName,
        "date" in change.record && formatDate(change.record.date, "date"),
      )}
      trailing={
        <View style={styles.actions}>
          <TextButton
            label={t("syncStatus.retry")}
            accessibleLabel={t("syncStatus.retryChange", { name })}
            onPress={() => attemptWrite(() => syncClient.retryFailedChange(key))}
          />
          <TextButton
            label={t("common.discard")}
            accessibleLabel={t("syncStatus.discardChange", { name })}
            color="textMuted"
            onPress={confirmDiscard}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", columnGap: space.md, maxWidth: "50%" },
});
