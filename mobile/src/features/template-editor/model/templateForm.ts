import { z } from "zod";
import { listMealEntries, type MealSlot } from "@/entities/diary";
import { convertEntryToTemplateItem, type TemplateFields } from "@/entities/food";
import { LIMITS, type TemplateItem } from "@/shared/api";
import { i18n } from "@/shared/i18n";
import { createNameSchema } from "@/shared/lib/fieldSchemas";
import type { ActionContext } from "@/shared/session";

export function createTemplateSchema(): z.ZodType<TemplateFields, TemplateFields> {
  return z.object({
    name: createNameSchema(LIMITS.maxFoodNameLength),
    items: z
      .array(z.custom<TemplateItem>())
      .min(1, i18n.t("templateEditor.itemsRequired"))
      .max(LIMITS.maxTemplateItemCount, i18n.t("templateEditor.tooManyItems", { max: LIMITS.maxTemplateItemCount })),
  });
}

/** Returns an unsaved template with one item for each entry of `slot`. */
export function createTemplateFromMeal({ store, createId }: ActionContext, slot: MealSlot): TemplateFields {
  return {
    name: i18n.t("templateEditor.mealTemplateName", { meal: i18n.t(`diary.mealsInSentence.${slot.meal}`) }),
    items: listMealEntries(store, slot).map(entry => convertEntryToTemplateItem(createId(), entry, store)),
  };
}
