import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useFormatter } from "@/shared/i18n";
import { AppText, CheckCircle, COMPACT_FONT_SCALE_LIMIT, size, space, TextField, useIsNarrowLayout } from "@/shared/ui";
import type { ScaleFieldBinding } from "../model/useCookingScale";

/** Longer texts take smaller type, so that they fit beside each other. */
const MAX_LARGE_NAME_LENGTH = 24;
const MAX_LARGE_AMOUNT_LENGTH = 4;

interface CookingLineProps extends ScaleFieldBinding {
  name: string;
  /** The saved weight. Undefined while the recipe is not scaled. */
  originalGrams: number | undefined;
}

/** An ingredient that can be checked off, with its amount in large type. */
export function CookingLine({ name, originalGrams, text, ...fieldProps }: CookingLineProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeight, weightUnit } = useFormatter();
  const [isChecked, setIsChecked] = useState(false);
  const { fontScale } = useWindowDimensions();
  const isNarrowLayout = useIsNarrowLayout();
  const hasLongName = name.length > MAX_LARGE_NAME_LENGTH;
  const isSideBySide = fontScale <= COMPACT_FONT_SCALE_LIMIT && !(isNarrowLayout && hasLongName);
  const hasLargeName = !isNarrowLayout && !hasLongName;
  const hasLargeAmount = text.replace(/[.,]/, "").length <= MAX_LARGE_AMOUNT_LENGTH;
  return (
    <View style={[styles.line, isSideBySide && styles.sideBySideLine]}>
      <View style={[styles.ingredient, isSideBySide && styles.flexible]}>
        <CheckCircle label={name} isChecked={isChecked} onChange={setIsChecked} />
        <View style={styles.flexible}>
          <AppText
            aria-hidden
            variant={hasLargeName ? "heading" : "body"}
            weight="semibold"
            color={isChecked ? "textMuted" : "text"}
          >
            {name}
          </AppText>
          {originalGrams !== undefined && (
            <AppText variant="small" color="textMuted">
              {t("cookingMode.originalAmount", { weight: formatWeight(originalGrams) })}
            </AppText>
          )}
        </View>
      </View>
      <TextField
        {...fieldProps}
        label={t("cookingMode.ingredientAmount", { name })}
        isLabelHidden
        value={text}
        unit={weightUnit.symbol}
        variant="heading"
        inputMode="decimal"
        enterKeyHint="done"
        autoComplete="off"
        selectTextOnFocus
        allowFontScaling={!isSideBySide}
        style={[styles.amountInput, hasLargeAmount && styles.largeAmountInput]}
        containerStyle={isSideBySide && styles.amountField}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm, paddingVertical: 10 },
  sideBySideLine: { flexDirection: "row", alignItems: "flex-start" },
  ingredient: { flexDirection: "row", alignItems: "center", minHeight: size.control + 2 * size.outline },
  flexible: { flex: 1 },
  amountField: { width: 128 },
  amountInput: { minHeight: size.control, textAlign: "right" },
  largeAmountInput: { fontSize: 26 },
});
