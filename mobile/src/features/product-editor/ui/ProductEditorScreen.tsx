import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { REFERENCE_GRAMS, saveProduct } from "@/entities/food";
import { useEditorForm, type SaveEdits } from "@/entities/food/ui";
import { useAccountSession, useRecords } from "@/shared/context";
import { joinWithUnit, useFormatter } from "@/shared/i18n";
import {
  AppButton,
  closeScreen,
  Notice,
  ScreenHeader,
  ScrollScreen,
  Section,
  SegmentedControl,
  space,
  useDiscardGuard,
  useWriteOnce,
} from "@/shared/ui";
import {
  changeBasis,
  createProductFormValues,
  NUTRIENT_FIELDS,
  sumMacrosPer100G,
  type NutrientBasis,
} from "../model/productForm";
import { createProductSchema } from "../model/productSchema";

const BASES: readonly NutrientBasis[] = ["per100G", "perServing"];

interface ProductEditorScreenProps {
  /** The product to edit, or the id under which a new one is saved. */
  productId: string;
  initialName?: string;
  renderHeaderActions: (saveEdits: SaveEdits) => ReactNode;
}

export function ProductEditorScreen({
  productId,
  initialName,
  renderHeaderActions,
}: ProductEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const session = useAccountSession();
  const writeOnce = useWriteOnce();
  const storedProduct = useRecords(store => store.getRecord("product", productId));
  const defaultValues = useMemo(
    () => createProductFormValues(storedProduct ?? { name: initialName }, formatter),
    [formatter, initialName, storedProduct],
  );
  const { form, values, editorState } = useEditorForm({
    storedRecord: storedProduct,
    defaultValues,
    schema: useMemo(() => createProductSchema(formatter), [formatter]),
    saveFields: fields => saveProduct(session, productId, fields),
  });
  const disableDiscardGuard = useDiscardGuard(editorState.hasUnsavedChanges);
  const macroSum = sumMacrosPer100G(values, formatter);
  const macroSumText = joinWithUnit(formatter.formatNumber(macroSum, 1), t("common.gram"));

  function closeEditor(): void {
    disableDiscardGuard();
    writeOnce(closeScreen);
  }

  function selectBasis(basis: NutrientBasis): void {
    const newValues = changeBasis(values, basis, formatter);
    for (const field of ["basis", "exactNumbers", ...NUTRIENT_FIELDS] as const) {
      form.setFieldValue(field, newValues[field]);
    }
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader dismissal="close" title={t(storedProduct ? "productEditor.editTitle" : "productEditor.newTitle")}>
          {renderHeaderActions(editorState.saveEdits)}
        </ScreenHeader>
      }
      footer={<AppButton label={t("productEditor.save")} onPress={() => editorState.saveEdits(closeEditor)} />}
    >
      {editorState.isDeleted && <Notice message={t("library.deletedNotice")} />}
      <form.AppField name="name">
        {field => (
          <field.TextField label={t("common.name")} autoFocus={defaultValues.name === ""} enterKeyHint="done" />
        )}
      </form.AppField>
      <form.AppField name="brand">
        {field => <field.TextField label={t("productEditor.brand")} autoCapitalize="words" enterKeyHint="done" />}
      </form.AppField>
      <form.AppField name="serving">
        {field => (
          <field.NumberField
            label={t(values.basis === "perServing" ? "productEditor.servingSize" : "productEditor.optionalServingSize")}
            unit={formatter.weightUnit.symbol}
          />
        )}
      </form.AppField>
      <Section icon="pie-chart-outline" title={t("productEditor.nutrition")}>
        <SegmentedControl
          label={t("productEditor.basis")}
          options={BASES.map(basis => ({ value: basis, label: t(`productEditor.${basis}`) }))}
          value={values.basis}
          onChange={selectBasis}
        />
      </Section>
      <View style={styles.nutrientGrid}>
        {NUTRIENT_FIELDS.map(name => (
          <form.AppField key={name} name={name}>
            {field => (
              <field.NumberField
                label={t(name === "kcal" ? "common.calories" : `common.${name}`)}
                unit={t(name === "kcal" ? "common.kcal" : "common.gram")}
                placeholder={name === "kcal" ? undefined : "0"}
                containerStyle={styles.nutrientField}
              />
            )}
          </form.AppField>
        ))}
      </View>
      {macroSum > REFERENCE_GRAMS && <Notice message={t("productEditor.macroSumWarning", { sum: macroSumText })} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  nutrientGrid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  nutrientField: { flexGrow: 1, width: "40%" },
});
