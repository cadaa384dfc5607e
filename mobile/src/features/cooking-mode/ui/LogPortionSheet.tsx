import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getCurrentMealSlot } from "@/entities/diary";
import { MealSlotPicker, useEntryActions } from "@/entities/diary/ui";
import type { Food } from "@/entities/food";
import { AmountSheet } from "@/entities/food/ui";
import { useAccountSession } from "@/shared/context";
import { createDishEntryContent } from "../model/dishPortions";

export function LogPortionSheet({ dish, closeSheet }: { dish: Food; closeSheet: () => void }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAccountSession();
  const { logWithUndo } = useEntryActions();
  const [slot, setSlot] = useState(() => getCurrentMealSlot(clock));
  return (
    <AmountSheet
      food={dish}
      submitLabel={t("diary.addToMeal", { meal: t(`diary.mealsInSentence.${slot.meal}`) })}
      onSubmit={amount => {
        logWithUndo([createDishEntryContent(dish, amount)], slot);
        closeSheet();
      }}
    >
      <MealSlotPicker slot={slot} onChange={setSlot} />
    </AmountSheet>
  );
}
