import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails, useFormatter } from "@/shared/i18n";
import type { Amount } from "@/shared/lib/amount";
import { AppText, FoodRow } from "@/shared/ui";

interface FoodAmountRowProps {
  name: string;
  amount?: Amount;
  /** Undefined if the energy cannot be computed. */
  kcal: number | undefined;
  onPress?: () => void;
}

export function FoodAmountRow({ name, amount, kcal, onPress }: FoodAmountRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatKcal, formatPortion, formatWeight } = useFormatter();
  return (
    <FoodRow
      name={name}
      detail={joinDetails(
        amount?.portion && formatPortion(amount.portion),
        kcal === undefined ? t("library.uncountedDetail") : formatKcal(kcal),
      )}
      detailColor={kcal === undefined ? "warning" : "textMuted"}
      value={
        amount && (
          <AppText weight="semibold" isCompact>
            {formatWeight(amount.grams)}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}
