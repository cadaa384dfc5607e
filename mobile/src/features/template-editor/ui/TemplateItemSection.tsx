import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ManualEntrySheet } from "@/entities/diary/ui";
import {
  calculateTemplateTotals,
  convertEntryToTemplateItem,
  createTemplateItem,
  getDefaultAmount,
  getDisplayedFood,
  getTemplateItemAmount,
} from "@/entities/food";
import { EditorFoodList, RemoveFoodButton, TemplateItemRow, useFoodPicker, useLibraryLookup } from "@/entities/food/ui";
import { LIMITS, type TemplateItem } from "@/shared/api";
import { useFormatter } from "@/shared/i18n";
import { showToast, useSheets } from "@/shared/ui";

interface TemplateItemSectionProps {
  items: TemplateItem[];
  error: string | undefined;
  onChange: (updateItems: (currentItems: TemplateItem[]) => TemplateItem[]) => void;
}

export const TemplateItemSection = memo(function TemplateItemSection({
  items,
  error,
  onChange,
}: TemplateItemSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { openSheet } = useSheets();
  const lookup = useLibraryLookup();
  const { openSearch, openRowAmount, replaceRow, removeRow } = useFoodPicker({
    title: t("templateEditor.addItem"),
    searchLabel: t("templateEditor.searchLabel"),
    addLabel: t("templateEditor.addToTemplate"),
    types: ["product", "recipe"],
    rows: items,
    onChange,
    createRow: createTemplateItem,
    getInitialAmount: getDefaultAmount,
    describeTotal(otherItems, { kcal }) {
      const totalKcal = calculateTemplateTotals({ items: otherItems }, lookup).kcal + kcal;
      return t("templateEditor.totalEffect", { kcal: formatKcal(totalKcal) });
    },
  });

  function addItem(): void {
    if (items.length < LIMITS.maxTemplateItemCount) {
      openSearch();
    } else {
      showToast(t("templateEditor.tooManyItems", { max: LIMITS.maxTemplateItemCount }));
    }
  }

  function editManualItem({ id, name = "", grams, kcal, protein, fat, carbs }: TemplateItem): void {
    openSheet(t("templateEditor.editItem"), closeSheet => (
      <ManualEntrySheet
        title={t("templateEditor.editItem")}
        titleAction={<RemoveFoodButton name={name} onRemove={() => removeRow(id)} closeSheet={closeSheet} />}
        initialContent={{ nameSnapshot: name, kcal, protein, fat, carbs }}
        submitLabel={t("library.update")}
        onSubmit={content => {
          replaceRow(convertEntryToTemplateItem(id, { ...content, grams }, lookup));
          closeSheet();
        }}
      />
    ));
  }

  function editItem(item: TemplateItem): void {
    const { id, itemType, itemId = "" } = item;
    if (itemType === "manual") {
      editManualItem(item);
    } else {
      const food = getDisplayedFood(lookup, itemType, itemId);
      openRowAmount(id, food, getTemplateItemAmount(item, food));
    }
  }

  return (
    <EditorFoodList
      title={t("templateEditor.items")}
      icon="list-outline"
      rows={items}
      renderRow={item => <TemplateItemRow item={item} lookup={lookup} onPress={() => editItem(item)} />}
      addLabel={t("templateEditor.addItem")}
      onAdd={addItem}
      emptyMessage={t("templateEditor.noItems")}
      error={error}
    />
  );
});
