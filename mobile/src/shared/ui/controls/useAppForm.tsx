import { createFormHook, createFormHookContexts } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { TextField, type TextFieldProps } from "./TextField";

const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

/** A `TextField` bound to the enclosing form field. It shows the field's first Zod issue. */
function BoundTextField(props: TextFieldProps): ReactElement {
  const field = useFieldContext<string>();
  const firstIssue: { message: string } | undefined = field.state.meta.errors[0];
  return (
    <TextField
      value={field.state.value}
      error={firstIssue?.message}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      {...props}
    />
  );
}

/** A bound field for a number. Its value stays the typed text, and the form's schema parses it. */
function BoundNumberField(props: TextFieldProps): ReactElement {
  return <BoundTextField inputMode="decimal" enterKeyHint="done" autoComplete="off" selectTextOnFocus {...props} />;
}

/** TanStack Form with the app's fields. Give it `validationLogic: revalidateLogic()` and an `onDynamic` schema. */
export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField: BoundTextField, NumberField: BoundNumberField },
  formComponents: {},
});
