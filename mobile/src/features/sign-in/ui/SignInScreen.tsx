import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSessionState } from "@/shared/context";
import { Notice } from "@/shared/ui";
import { AccountFormFrame } from "./AccountFormFrame";
import { CredentialsForm } from "./CredentialsForm";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { endedSession } = useSessionState();
  return (
    <AccountFormFrame
      title={t("signIn.title")}
      subtitle={t("signIn.subtitle")}
      alternative={{
        question: t("signIn.newHere"),
        label: t("signIn.createAccountLink"),
        onPress: () => router.navigate("/sign-up"),
      }}
    >
      {endedSession && <Notice tone="neutral" message={t(`signIn.${endedSession.reason}`)} />}
      <CredentialsForm
        isNewAccount={false}
        initialEmail={endedSession?.reason === "expired" ? endedSession.email : ""}
      />
    </AccountFormFrame>
  );
}
