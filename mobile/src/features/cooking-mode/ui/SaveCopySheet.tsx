import { revalidateLogic } from "@tanstack/react-form";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { saveRecipe, type RecipeFields } from "@/entities/food";
import { LIMITS } from "@/shared/api";
import { useAccountSession } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { SERVING_LABEL } from "@/shared/lib/amount";
import { AppButton, Notice, SheetBody, SheetTitle, showToast, useAppForm, useWriteOnce } from "@/shared/ui";
import { createCopyFormValues, createCopySchema, describeExcessWeight, scaleRecipe } from "../model/scaledRecipe";

interface SaveCopySheetProps {
  recipe: RecipeFields;
  factor: number;
  closeSheet: () => void;
}

export function SaveCopySheet({ recipe, factor, closeSheet }: SaveCopySheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const session = useAccountSession();
  const writeOnce = useWriteOnce();
  const scaledRecipe = scaleRecipe(recipe, factor);
  const excessWeightMessage = describeExcessWeight(scaledRecipe, session.store, formatter);
  const schema = useMemo(() => createCopySchema(formatter), [formatter]);
  const defaultValues = createCopyFormValues(recipe, factor, formatter);
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => writeOnce(() => saveCopy({ ...scaledRecipe, ...schema.parse(value) })),
  });

  function saveCopy(fields: RecipeFields): void {
    saveRecipe(session, session.createId(), fields);
    showToast(t("library.addedToLibrary", { name: fields.name }));
    closeSheet();
  }

  if (excessWeightMessage !== undefined) {
    return (
      <SheetBody footer={<AppButton variant="secondary" label={t("common.close")} onPress={closeSheet} />}>
        <SheetTitle title={t("cookingMode.saveAsNew")} />
        <Notice message={excessWeightMessage} />
      </SheetBody>
    );
  }
  return (
    <SheetBody footer={<AppButton label={t("cookingMode.saveRecipe")} onPress={form.handleSubmit} />}>
      <SheetTitle title={t("cookingMode.saveAsNew")} />
      <form.AppField name="name">
        {field => <field.TextField label={t("common.name")} enterKeyHint="done" />}
      </form.AppField>
      <form.AppField name="servings">
        {field => <field.NumberField label={t("library.servings")} inputMode="numeric" />}
      </form.AppField>
      {Number(defaultValues.servings) !== scaledRecipe.servings && (
        <Notice
          tone="neutral"
          message={t("cookingMode.roundedServings", {
            servings: formatter.formatPortion({ label: SERVING_LABEL, quantity: scaledRecipe.servings }),
            max: LIMITS.maxServings,
          })}
        />
      )}
    </SheetBody>
  );
}
