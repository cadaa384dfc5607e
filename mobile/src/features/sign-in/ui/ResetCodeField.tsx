import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CodeField } from "react-native-confirmation-code-field";
import { AppText, defineStyles, ErrorText, radius, size } from "@/shared/ui";
import { extractResetCode, RESET_CODE_LENGTH } from "../model/credentialSchemas";

/** Longer than the code, so that a pasted code with spaces or surrounding words arrives whole. */
const MAX_PASTE_LENGTH = 100;

interface ResetCodeFieldProps {
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

export function ResetCodeField({ code, error, onChange }: ResetCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useLocalStyles();
  return (
    <View style={styles.spacing}>
      <AppText aria-hidden variant="small" weight="medium" color="textMuted">
        {t("signIn.reset.code")}
      </AppText>
      <CodeField
        aria-label={t("signIn.reset.code")}
        autoFocus
        value={code}
        onChangeText={text => onChange(extractResetCode(text))}
        cellCount={RESET_CODE_LENGTH}
        maxLength={MAX_PASTE_LENGTH}
        inputMode="numeric"
        autoComplete="one-time-code"
        textInputStyle={styles.input}
        rootStyle={styles.spacing}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, isFocused && styles.focusedCell, error !== undefined && styles.invalidCell]}
          >
            <AppText variant="heading" isCompact>
              {symbol}
            </AppText>
          </View>
        )}
      />
      <ErrorText message={error} />
    </View>
  );
}

const useLocalStyles = defineStyles(colors => ({
  spacing: { gap: 6 },
  // The input lies over the cells, which draw its digits.
  input: { color: "transparent" },
  cell: {
    flex: 1,
    height: size.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.input,
    borderWidth: size.outline,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focusedCell: { borderColor: colors.text },
  invalidCell: { borderColor: colors.danger },
}));
