import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { saveTemplate, type TemplateFields } from "@/entities/food";
import { EditorScreen, useEditorForm, type SaveEdits } from "@/entities/food/ui";
import { useAccountSession, useRecords } from "@/shared/context";
import { createTemplateSchema } from "../model/templateForm";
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
  const { form, values, editorState } = useEditorForm({
    storedRecord: storedTemplate,
    defaultValues: useMemo(() => ({ name, items }), [name, items]),
    schema,
    saveFields: fields => saveTemplate(session, templateId, fields),
    savedMessage: t("templateEditor.saved"),
  });

  return (
    <EditorScreen
      {...editorState}
      // A new template that starts from a logged meal is unsaved before any edit.
      hasUnsavedChanges={editorState.hasUnsavedChanges || (!storedTemplate && items.length > 0)}
      title={t(storedTemplate ? "food.template" : "library.template.create")}
      headerActions={renderHeaderActions(editorState.saveEdits)}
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
