import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { LIMITS } from "@/shared/api";
import { AppTextInput, COMPACT_FONT_SCALE_LIMIT, IconButton, size } from "@/shared/ui";

/** It does not depend on the text, because Android selects all text again when a focused input is laid out. */
const INPUT_WIDTH = 60;

interface ServingsStepperProps {
  text: string;
  /** The number from which the buttons step to the next whole number. */
  servings: number;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** A number of servings that is typed or stepped. */
export function ServingsStepper({ text, servings, onChangeText, onBlur }: ServingsStepperProps): ReactElement {
  const { t } = useTranslation();
  const inputWidth = INPUT_WIDTH * Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE_LIMIT);

  function enterServings(newServings: number): void {
    onChangeText(String(Math.min(newServings, LIMITS.maxServings)));
    onBlur();
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="tinted"
        isLarge
        label={t("library.fewerServings")}
        isDisabled={servings <= LIMITS.minServings}
        onPress={() => enterServings(Math.ceil(servings) - 1)}
      />
      <AppTextInput
        aria-label={t("library.servings")}
        variant="heading"
        value={text}
        onChangeText={onChangeText}
        onBlur={onBlur}
        inputMode="decimal"
        enterKeyHint="done"
        autoComplete="off"
        selectTextOnFocus
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={[styles.input, { width: inputWidth }]}
      />
      <IconButton
        icon="add"
        variant="tinted"
        isLarge
        label={t("library.moreServings")}
        isDisabled={servings >= LIMITS.maxServings}
        onPress={() => enterServings(Math.floor(servings) + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  input: { minHeight: size.touchTarget, textAlign: "center" },
});
