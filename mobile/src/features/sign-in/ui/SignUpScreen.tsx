import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccountFormFrame } from "./AccountFormFrame";
import { CredentialsForm } from "./CredentialsForm";

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountFormFrame
      title={t("signIn.signUp.title")}
      subtitle={t("signIn.signUp.subtitle")}
      alternative={{
        question: t("signIn.signUp.hasAccount"),
        label: t("signIn.submit"),
        onPress: () => router.dismissTo("/sign-in"),
      }}
    >
      <CredentialsForm isNewAccount />
    </AccountFormFrame>
  );
}
