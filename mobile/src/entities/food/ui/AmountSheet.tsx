import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "@/shared/api";
import { joinDetails, useFormatter } from "@/shared/i18n";
import type { Amount } from "@/shared/lib/amount";
import type { Nutrients } from "@/shared/lib/nutrients";
import {
  AppButton,
  AppText,
  AppTextInput,
  Chip,
  ChipRow,
  COMPACT_FONT_SCALE_LIMIT,
  ErrorText,
  IconButton,
  NutrientTiles,
  SheetBody,
  SheetTitle,
  size,
  useWriteOnce,
} from "@/shared/ui";
import {
  changeDraftText,
  changeDraftUnit,
  createAmountDraft,
  resolveAmountDraft,
  stepAmountDraft,
} from "../model/amountDraft";
import { isLoggableAmount } from "../model/entryContent";
import { calculateNutrients, getDefaultAmount, type Food } from "../model/food";
import { describeEnergyDensity } from "../model/itemDescriptions";

interface AmountSheetProps {
  food: Food;
  initialAmount?: Amount;
  titleAction?: ReactNode;
  submitLabel: string;
  /** Runs at most once, inside `attemptWrite`. */
  onSubmit: (amount: Amount) => void;
  /** Returns a line under the preview, such as the calories left after this entry. */
  describeEffect?: (nutrients: Nutrients) => string;
  /** Further rows under the preview. */
  children?: ReactNode;
}

/** The content of a sheet that takes an amount by weight or household portion, and previews its nutrients. */
export function AmountSheet({
  food,
  initialAmount = getDefaultAmount(food),
  titleAction,
  submitLabel,
  onSubmit,
  describeEffect,
  children,
}: AmountSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const writeOnce = useWriteOnce();
  const [draft, setDraft] = useState(() => createAmountDraft(initialAmount, formatter));
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);

  const typedAmount = resolveAmountDraft(draft, formatter);
  const amount = typedAmount && isLoggableAmount(food, typedAmount) ? typedAmount : undefined;
  const nutrients = calculateNutrients(food, amount?.grams ?? 0);
  // Blank text and "0" are steps on the way to a valid number, so they are flagged only on submit.
  const showsError = !amount && (hasTriedToSubmit || (typedAmount?.grams ?? 0) > 0);
  const errorMessage = t("common.positiveRangeError", { max: formatter.formatWeightLimit(LIMITS.maxGrams) });

  function submitAmount(): void {
    setHasTriedToSubmit(true);
    if (amount) {
      writeOnce(() => onSubmit(amount));
    }
  }

  return (
    <SheetBody footer={<AppButton label={submitLabel} onPress={submitAmount} />}>
      <SheetTitle
        title={food.name}
        foodName={food.name}
        detail={joinDetails(food.brand, describeEnergyDensity(food, formatter))}
      >
        {titleAction}
      </SheetTitle>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          variant="tinted"
          isLarge
          label={t("food.decreaseAmount")}
          onPress={() => setDraft(stepAmountDraft(draft, -1, formatter))}
        />
        <View style={styles.value}>
          <AppTextInput
            aria-label={t("food.amount")}
            variant="display"
            value={draft.text}
            onChangeText={text => setDraft(changeDraftText(draft, text))}
            // With further rows to fill in, the keypad's Done only closes the keypad.
            onSubmitEditing={children ? undefined : submitAmount}
            inputMode="decimal"
            enterKeyHint="done"
            autoComplete="off"
            selectTextOnFocus
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.input}
          />
          <AppText variant="small" color="textMuted" isCentered>
            {draft.portion
              ? joinDetails(draft.portion.label, amount && formatter.formatWeight(amount.grams))
              : formatter.weightUnit.symbol}
          </AppText>
        </View>
        <IconButton
          icon="add"
          variant="tinted"
          isLarge
          label={t("food.increaseAmount")}
          onPress={() => setDraft(stepAmountDraft(draft, 1, formatter))}
        />
      </View>
      <ErrorText message={showsError ? errorMessage : undefined} isCentered />
      {food.portions.length > 0 && (
        <ChipRow>
          {[undefined, ...food.portions].map((portion, index) => (
            <Chip
              key={index}
              role="radio"
              label={portion?.label ?? formatter.weightUnit.symbol}
              isSelected={portion?.label === draft.portion?.label}
              onPress={() => setDraft(changeDraftUnit(draft, portion, formatter))}
            />
          ))}
        </ChipRow>
      )}
      <NutrientTiles nutrients={nutrients} />
      {describeEffect && (
        <AppText variant="small" color="textMuted" isCentered>
          {describeEffect(nutrients)}
        </AppText>
      )}
      {children}
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { flex: 1 },
  input: { minHeight: size.control, textAlign: "center" },
});
