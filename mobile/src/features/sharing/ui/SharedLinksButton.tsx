import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { i18n } from "@/shared/i18n";
import { AppButton, IconButton, SheetBody, SheetTitle, useAppForm, useSheets } from "@/shared/ui";
import { openSharedItem } from "../model/pendingShare";
import { extractShareCode } from "../model/shareCode";
import { ActiveShareList } from "./ActiveShareList";

const linkFormSchema = z.object({
  code: z
    .string()
    .transform(extractShareCode)
    .pipe(z.string(i18n.t("sharing.linkError"))),
});

/** Opens a sheet that takes a pasted link or code, and lists the user's own active links. */
export function SharedLinksButton(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const label = t("sharing.sharedLinks");
  return (
    <IconButton
      icon="link-outline"
      label={label}
      onPress={() => openSheet(label, closeSheet => <SharedLinksSheet closeSheet={closeSheet} />)}
    />
  );
}

function SharedLinksSheet({ closeSheet }: { closeSheet: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { code: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: linkFormSchema },
    onSubmit({ value }) {
      closeSheet();
      openSharedItem(linkFormSchema.parse(value).code);
    },
  });

  return (
    <SheetBody>
      <SheetTitle title={t("sharing.sharedLinks")} />
      <form.AppField name="code">
        {field => (
          <field.TextField
            label={t("sharing.linkField")}
            placeholder={t("sharing.linkPlaceholder")}
            inputMode="url"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <AppButton label={t("sharing.openLink")} onPress={form.handleSubmit} />
      <ActiveShareList />
    </SheetBody>
  );
}
