import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { isJsonEqual } from "@/shared/lib/json";
import { attemptWrite, closeScreen, showToast, useAppForm } from "@/shared/ui";

/** Validates and saves an editor's form. `onSaved` runs only if both succeed. */
export type SaveEdits = (onSaved: () => void) => void;

export interface EditorState {
  isDeleted: boolean;
  hasUnsavedChanges: boolean;
  saveEdits: SaveEdits;
}

interface EditorFormOptions<Values, Fields> {
  /** Undefined while the item is new. */
  storedRecord: { deleted: boolean } | undefined;
  /** The form values of `storedRecord` or of a new item. The object must change when, and only when, the record does. */
  defaultValues: Values;
  schema: z.ZodType<Fields, Values>;
  saveFields: (fields: Fields) => void;
  /** Without it the editor shows no toasts, which suits a form that fits on the screen. */
  savedMessage?: string;
}

/** TanStack Form has one type parameter for each kind of validator, and the editors use only `onDynamic`. */
type None = undefined;
type EditorForm<Values, Fields> = ReturnType<
  typeof useAppForm<Values, None, None, None, None, None, None, None, z.ZodType<Fields, Values>, None, None, () => void>
>;

/** The form of a library item's editor. While it has no edits of its own, it follows the stored record. */
export function useEditorForm<Values, Fields>({
  storedRecord,
  defaultValues,
  schema,
  saveFields,
  savedMessage,
}: EditorFormOptions<Values, Fields>): { form: EditorForm<Values, Fields>; values: Values; editorState: EditorState } {
  const { t } = useTranslation();
  const savedValuesRef = useRef(defaultValues);
  const form: EditorForm<Values, Fields> = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmitMeta: closeScreen,
    onSubmit: ({ value, meta: onSaved }) => attemptWrite(() => saveValues(value)) && onSaved(),
    onSubmitInvalid: () => savedMessage && showToast(t("library.invalidForm")),
  });
  const values = useStore(form.store, state => state.values);
  const hasUnsavedChanges = !isJsonEqual(values, defaultValues);
  const isDeleted = storedRecord?.deleted ?? false;

  useLayoutEffect(() => {
    if (savedValuesRef.current !== defaultValues && isJsonEqual(form.state.values, savedValuesRef.current)) {
      form.reset(defaultValues);
    }
    savedValuesRef.current = defaultValues;
  }, [defaultValues, form]);

  function saveValues(validValues: Values): void {
    // Writing an unchanged record would supersede an edit from another device that has not arrived yet.
    if (hasUnsavedChanges || isDeleted || !storedRecord) {
      saveFields(schema.parse(validValues));
      savedValuesRef.current = validValues;
      if (savedMessage) {
        showToast(savedMessage);
      }
    }
  }

  function saveEdits(onSaved: () => void): void {
    if (!form.state.isSubmitting) {
      void form.handleSubmit(onSaved);
    }
  }

  return { form, values, editorState: { isDeleted, hasUnsavedChanges, saveEdits } };
}
