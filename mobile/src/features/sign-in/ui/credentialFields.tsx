import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "@/shared/api";
import { i18n } from "@/shared/i18n";
import { IconButton, type TextFieldProps } from "@/shared/ui";

export const EMAIL_FIELD_PROPS: TextFieldProps = {
  label: i18n.t("signIn.email"),
  inputMode: "email",
  autoComplete: "email",
  textContentType: "username",
  autoCapitalize: "none",
  autoCorrect: false,
};

/** Returns the props of a password field with a button that reveals its text. */
export function usePasswordFieldProps(isNewPassword: boolean): TextFieldProps {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return {
    label: t("signIn.password"),
    placeholder: isNewPassword ? t("signIn.passwordHint", { minLength: LIMITS.minPasswordLength }) : undefined,
    secureTextEntry: !isRevealed,
    autoComplete: isNewPassword ? "new-password" : "current-password",
    autoCapitalize: "none",
    autoCorrect: false,
    returnKeyType: "go",
    trailing: (
      <IconButton
        icon={isRevealed ? "eye-off-outline" : "eye-outline"}
        variant="muted"
        label={t(isRevealed ? "signIn.hidePassword" : "signIn.showPassword")}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };
}
