import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AuthScreen } from "./AuthScreen";
import { CredentialsForm } from "./CredentialsForm";

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthScreen
      title={t("signIn.signUp.title")}
      subtitle={t("signIn.signUp.subtitle")}
      alternative={{
        question: t("signIn.signUp.hasAccount"),
        label: t("signIn.submit"),
        onPress: () => router.dismissTo("/sign-in"),
      }}
    >
      <CredentialsForm isNewAccount />
    </AuthScreen>
  );
}
