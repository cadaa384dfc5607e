import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EditorScreen, type SaveEdits } from "@/entities/food/ui";
import { useAccountSession, useRecords } from "@/shared/context";
import { isJsonEqual } from "@/shared/lib/json";
import { attemptWrite, closeScreen, showToast, useAppForm } from "@/shared/ui";
import { createTemplateSchema, saveTemplate, type TemplateFields } from "../model/templateForm";
import { TemplateItemSection } from "./TemplateItemSection";
import { TemplateNutrition } from "./TemplateNutrition";

interface TemplateEditorScreenProps {
  /** The template to edit, or the id under which a new one is saved. */
  templateId: string;
  /** What a new template starts with. */
  initialFields: TemplateFields;
  renderHeaderActions: (saveEdits: SaveEdits) => ReactNode;
  /** Runs once the template is saved. */
  onApply: () => void;
}

export function TemplateEditorScreen({
  templateId,
  initialFields,
  renderHeaderActions,
  onApply,
}: TemplateEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const session = useAccountSession();
  const storedTemplate = useRecords(store => store.getRecord("template", templateId));
  const { name, items } = storedTemplate ?? initialFields;
  const [schema] = useState(createTemplateSchema);
  const form = useAppForm({
    defaultValues: { name, items },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmitMeta: { onSaved: closeScreen },
    onSubmit: ({ value, meta }) => attemptWrite(() => saveFields(schema.parse(value))) && meta.onSaved(),
    onSubmitInvalid: () => showToast(t("library.invalidForm")),
  });
  const values = useStore(form.store, state => state.values);
  const hasUnsavedChanges = !isJsonEqual(values, { name, items });
  const saveEdits: SaveEdits = onSaved => form.handleSubmit({ onSaved });

  function saveFields(fields: TemplateFields): void {
    // Writing an unchanged template would supersede an edit from another device that has not arrived yet.
    if (hasUnsavedChanges || !storedTemplate || storedTemplate.deleted) {
      saveTemplate(session, templateId, fields);
      // The stored items have no undefined fields, so only they compare equal to the next default values.
      form.reset({ ...fields, items: session.store.getRecord("template", templateId)?.items ?? [] });
      showToast(t("templateEditor.saved"));
    }
  }

  return (
    <EditorScreen
      title={t(storedTemplate ? "food.template" : "library.template.create")}
      headerActions={renderHeaderActions(saveEdits)}
      isDeleted={storedTemplate?.deleted ?? false}
      hasUnsavedChanges={hasUnsavedChanges}
      saveEdits={saveEdits}
      mainAction={{ label: t("templateEditor.apply"), icon: "checkmark-done", onPress: onApply }}
    >
      <form.AppField name="name">
        {field => <field.TextField label={t("common.name")} autoFocus={name === ""} enterKeyHint="done" />}
      </form.AppField>
      <TemplateNutrition items={values.items} />
      <form.AppField name="items">
        {({ state, handleChange }) => (
          <TemplateItemSection items={state.value} error={state.meta.errors[0]?.message} onChange={handleChange} />
        )}
      </form.AppField>
    </EditorScreen>
  );
}
