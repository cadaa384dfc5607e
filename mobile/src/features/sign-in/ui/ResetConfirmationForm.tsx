import { revalidateLogic } from "@tanstack/react-form";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { getProblemCode } from "@/shared/api";
import { useServices } from "@/shared/context";
import { describeRequestError } from "@/shared/i18n";
import { AppButton, ErrorText, showToast, TextButton, useAppForm } from "@/shared/ui";
import { useRequestResetCode, useStartSession } from "../model/authMutations";
import { RESET_CODE_LENGTH, resetConfirmationSchema } from "../model/credentialSchemas";
import { usePasswordFieldProps } from "./credentialFields";
import { ResetCodeField } from "./ResetCodeField";

/** The server sends at most one reset mail a minute. */
const RESEND_INTERVAL_MS = 60_000;
const COUNTDOWN_TICK_MS = 1000;

export function ResetConfirmationForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const passwordInputRef = useRef<TextInput>(null);
  const passwordFieldProps = usePasswordFieldProps(true);
  const sessionRequest = useStartSession("/auth/reset/confirm");
  const form = useAppForm({
    defaultValues: { code: "", password: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: resetConfirmationSchema },
    onSubmit({ value }) {
      if (!sessionRequest.isPending) {
        sessionRequest.mutate({ email, ...value });
      }
    },
  });
  const requestError = sessionRequest.isError ? describeRequestError(sessionRequest.error) : undefined;
  const isCodeRejected = getProblemCode(sessionRequest.error) === "reset_code_invalid";

  return (
    <>
      <form.AppField name="code">
        {field => (
          <ResetCodeField
            code={field.state.value}
            error={field.state.meta.errors[0]?.message ?? (isCodeRejected ? requestError : undefined)}
            onChange={code => {
              field.handleChange(code);
              if (code.length === RESET_CODE_LENGTH) {
                passwordInputRef.current?.focus();
              }
            }}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {field => (
          <field.TextField
            {...passwordFieldProps}
            ref={passwordInputRef}
            label={t("signIn.reset.newPassword")}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <ErrorText message={isCodeRejected ? undefined : requestError} />
      <AppButton label={t("signIn.reset.submit")} isBusy={sessionRequest.isPending} onPress={form.handleSubmit} />
      <ResendButton email={email} />
    </>
  );
}

function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const codeRequest = useRequestResetCode();
  const [nowMs, setNowMs] = useState(() => clock.now());
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const seconds = Math.ceil((RESEND_INTERVAL_MS - Math.max(nowMs - sentAtMs, 0)) / COUNTDOWN_TICK_MS);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), COUNTDOWN_TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);

  function resendCode(): void {
    codeRequest.mutate(
      { email },
      {
        onSuccess() {
          setSentAtMs(clock.now());
          showToast(t("signIn.reset.resent"));
        },
        onError: error => showToast(describeRequestError(error)),
      },
    );
  }

  return (
    <View style={styles.resend}>
      <TextButton
        label={seconds > 0 ? t("signIn.reset.resendCountdown", { seconds }) : t("signIn.reset.resend")}
        isDisabled={seconds > 0 || codeRequest.isPending}
        onPress={resendCode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  resend: { alignSelf: "center" },
});
