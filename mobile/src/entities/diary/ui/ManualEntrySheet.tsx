import { revalidateLogic } from "@tanstack/react-form";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useFormatter } from "@/shared/i18n";
import type { EntryContent } from "@/shared/lib/entryContent";
import { MACROS } from "@/shared/lib/nutrients";
import { AppButton, SheetBody, SheetTitle, space, useAppForm, useSheetDiscardGuard, useWriteOnce } from "@/shared/ui";
import { createManualEntrySchema, type ManualEntryFormValues } from "../model/manualEntrySchema";

const MIN_MACRO_FIELD_WIDTH = 56;

interface ManualEntrySheetProps {
  title: string;
  titleAction?: ReactNode;
  initialContent: Partial<EntryContent>;
  submitLabel: string;
  /** Runs at most once, inside `attemptWrite`. */
  onSubmit: (content: EntryContent) => void;
  /** Further rows under the fields. */
  children?: ReactNode;
}

/** The content of a sheet that takes calories, with optional macros and name. */
export function ManualEntrySheet({
  title,
  titleAction,
  initialContent,
  submitLabel,
  onSubmit,
  children,
}: ManualEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const writeOnce = useWriteOnce();
  const schema = useMemo(() => createManualEntrySchema(formatter), [formatter]);
  const formatValue = (value?: number): string => (value === undefined ? "" : formatter.formatInputNumber(value));
  const defaultValues: ManualEntryFormValues = {
    name: initialContent.nameSnapshot ?? "",
    kcal: formatValue(initialContent.kcal),
    protein: formatValue(initialContent.protein),
    fat: formatValue(initialContent.fat),
    carbs: formatValue(initialContent.carbs),
  };
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => writeOnce(() => onSubmit(schema.parse(value))),
  });
  useSheetDiscardGuard(() => !form.state.isDefaultValue);

  return (
    <SheetBody footer={<AppButton label={submitLabel} onPress={form.handleSubmit} />}>
      <SheetTitle title={title}>{titleAction}</SheetTitle>
      <form.AppField name="kcal">
        {field => (
          <field.NumberField
            label={t("common.calories")}
            unit={t("common.kcal")}
            autoFocus={initialContent.kcal === undefined}
          />
        )}
      </form.AppField>
      <View style={styles.macroRow}>
        {MACROS.map(macro => (
          <form.AppField key={macro} name={macro}>
            {field => (
              <field.NumberField
                label={t(`common.${macro}`)}
                unit={t("common.gram")}
                placeholder="0"
                containerStyle={[styles.macroField, { width: MIN_MACRO_FIELD_WIDTH * fontScale }]}
              />
            )}
          </form.AppField>
        ))}
      </View>
      <form.AppField name="name">
        {field => <field.TextField label={t("diary.optionalName")} enterKeyHint="done" />}
      </form.AppField>
      {children}
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  macroRow: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  macroField: { flexGrow: 1 },
});
