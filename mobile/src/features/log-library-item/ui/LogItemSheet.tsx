import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getCurrentMealSlot } from "@/entities/diary";
import { MealSlotPicker, useEntryActions } from "@/entities/diary/ui";
import { convertItemToFood, createEntryContent, listTemplateContents, type LibraryItem } from "@/entities/food";
import { AmountSheet } from "@/entities/food/ui";
import { useAccountSession } from "@/shared/context";
import type { EntryContent } from "@/shared/lib/entryContent";
import { sumNutrients } from "@/shared/lib/nutrients";
import { AppButton, NutrientTiles, SheetBody, SheetTitle, useWriteOnce } from "@/shared/ui";

interface LogItemSheetProps {
  item: LibraryItem;
  closeSheet: () => void;
}

/** Takes a meal and a day, and for a product or a recipe also the amount. */
export function LogItemSheet({ item, closeSheet }: LogItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { store, clock } = useAccountSession();
  const { logWithUndo } = useEntryActions();
  const writeOnce = useWriteOnce();
  const [slot, setSlot] = useState(() => getCurrentMealSlot(clock));
  const meal = t(`diary.mealsInSentence.${slot.meal}`);
  const slotPicker = <MealSlotPicker slot={slot} onChange={setSlot} />;

  function logContents(contents: readonly EntryContent[]): void {
    logWithUndo(contents, slot);
    closeSheet();
  }

  if (item.type === "template") {
    const { name, items } = item.record;
    const contents = listTemplateContents(item.record, store);
    const applyTemplate = (): void => writeOnce(() => logContents(contents));
    return (
      <SheetBody footer={<AppButton label={t("library.applyToMeal", { meal })} onPress={applyTemplate} />}>
        <SheetTitle title={name} foodName={name} detail={t("food.itemCount", { count: items.length })} />
        <NutrientTiles nutrients={sumNutrients(contents)} />
        {slotPicker}
      </SheetBody>
    );
  }
  const food = convertItemToFood(item, store);
  return (
    <AmountSheet
      food={food}
      submitLabel={t("diary.addToMeal", { meal })}
      onSubmit={amount => logContents([createEntryContent(food, amount)])}
    >
      {slotPicker}
    </AmountSheet>
  );
}
