import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSessionManager } from "@/shared/context";
import { describeRequestError } from "@/shared/i18n";
import { AppButton, AppText, ErrorText, MenuRow, Notice, SheetBody, SheetTitle, useSheets } from "@/shared/ui";

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  return (
    <MenuRow
      icon="trash-outline"
      label={t("settings.deleteAccount")}
      isDestructive
      onPress={() =>
        openSheet(t("settings.deleteAccountTitle"), closeSheet => <DeleteAccountSheet closeSheet={closeSheet} />)
      }
    />
  );
}

function DeleteAccountSheet({ closeSheet }: { closeSheet: () => void }): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const deletion = useMutation({ mutationFn: () => sessionManager.deleteAccount() });
  return (
    <SheetBody
      footer={
        <>
          <ErrorText message={deletion.isError ? describeRequestError(deletion.error) : undefined} />
          <AppButton
            variant="danger"
            label={t("settings.deleteAccountConfirm")}
            isBusy={deletion.isPending}
            onPress={deletion.mutate}
          />
          <AppButton
            variant="secondary"
            label={t("common.cancel")}
            isDisabled={deletion.isPending}
            onPress={closeSheet}
          />
        </>
      }
    >
      <SheetTitle title={t("settings.deleteAccountTitle")} />
      <AppText color="textMuted">{t("settings.deleteAccountMessage")}</AppText>
      <Notice tone="neutral" icon="heart" message={t("settings.deleteAccountHealthNote")} />
    </SheetBody>
  );
}
