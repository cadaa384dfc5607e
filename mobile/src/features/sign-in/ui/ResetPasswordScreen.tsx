import { revalidateLogic } from "@tanstack/react-form";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeRequestError } from "@/shared/i18n";
import { AppButton, ErrorText, useAppForm } from "@/shared/ui";
import { useRequestResetCode } from "../model/authMutations";
import { resetRequestSchema } from "../model/credentialSchemas";
import { AccountFormFrame } from "./AccountFormFrame";
import { EMAIL_FIELD_PROPS } from "./credentialFields";
import { ResetConfirmationForm } from "./ResetConfirmationForm";

export function ResetPasswordScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const codeRequest = useRequestResetCode();
  const form = useAppForm({
    defaultValues: { email: initialEmail },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: resetRequestSchema },
    onSubmit: ({ value }) => codeRequest.mutate(resetRequestSchema.parse(value)),
  });

  if (codeRequest.isSuccess) {
    const { email } = codeRequest.variables;
    return (
      <AccountFormFrame
        title={t("signIn.reset.codeTitle")}
        subtitle={t("signIn.reset.codeSubtitle", { email })}
        alternative={{
          question: t("signIn.reset.wrongAddress"),
          label: t("signIn.reset.changeEmail"),
          onPress: codeRequest.reset,
        }}
      >
        <ResetConfirmationForm email={email} />
      </AccountFormFrame>
    );
  }

  return (
    <AccountFormFrame
      title={t("signIn.reset.title")}
      subtitle={t("signIn.reset.subtitle")}
      alternative={{
        question: t("signIn.reset.remembered"),
        label: t("signIn.submit"),
        onPress: () => router.dismissTo("/sign-in"),
      }}
    >
      <form.AppField name="email">
        {field => (
          <field.TextField {...EMAIL_FIELD_PROPS} enterKeyHint="send" onSubmitEditing={() => form.handleSubmit()} />
        )}
      </form.AppField>
      <ErrorText message={codeRequest.isError ? describeRequestError(codeRequest.error) : undefined} />
      <AppButton label={t("signIn.reset.sendCode")} isBusy={codeRequest.isPending} onPress={form.handleSubmit} />
    </AccountFormFrame>
  );
}
