import { revalidateLogic } from "@tanstack/react-form";
import { router } from "expo-router";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { describeRequestError } from "@/shared/i18n";
import { AppButton, ErrorText, space, TextButton, useAppForm } from "@/shared/ui";
import { useStartSession } from "../model/authMutations";
import { signInSchema, signUpSchema } from "../model/credentialSchemas";
import { EMAIL_FIELD_PROPS, usePasswordFieldProps } from "./credentialFields";

interface CredentialsFormProps {
  isNewAccount: boolean;
  initialEmail?: string;
}

export function CredentialsForm({ isNewAccount, initialEmail = "" }: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const passwordInputRef = useRef<TextInput>(null);
  const passwordFieldProps = usePasswordFieldProps(isNewAccount);
  const sessionRequest = useStartSession(isNewAccount ? "/auth/signup" : "/auth/login");
  const schema = isNewAccount ? signUpSchema : signInSchema;
  const form = useAppForm({
    defaultValues: { email: initialEmail, password: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit({ value }) {
      if (!sessionRequest.isPending) {
        sessionRequest.mutate(schema.parse(value));
      }
    },
  });

  function openPasswordReset(): void {
    router.push({ pathname: "/reset-password", params: { email: form.state.values.email } });
  }

  return (
    <>
      <form.AppField name="email">
        {field => (
          <field.TextField
            {...EMAIL_FIELD_PROPS}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInputRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {field => (
          <field.TextField {...passwordFieldProps} ref={passwordInputRef} onSubmitEditing={() => form.handleSubmit()} />
        )}
      </form.AppField>
      <ErrorText message={sessionRequest.isError ? describeRequestError(sessionRequest.error) : undefined} />
      <View style={styles.resetLink}>
        {!isNewAccount && <TextButton label={t("signIn.forgotPassword")} onPress={openPasswordReset} />}
      </View>
      <AppButton
        label={t(isNewAccount ? "signIn.signUp.submit" : "signIn.submit")}
        isBusy={sessionRequest.isPending}
        onPress={form.handleSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: "flex-end", marginVertical: -space.xs },
});
