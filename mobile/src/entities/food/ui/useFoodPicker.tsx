import { useTranslation } from "react-i18next";
import { useAccountSession } from "@/shared/context";
import type { Amount } from "@/shared/lib/amount";
import type { Nutrients } from "@/shared/lib/nutrients";
import { useSheets } from "@/shared/ui";
import { convertItemToFood, type Food } from "../model/food";
import type { FoodItem } from "../model/libraryItem";
import { storeReferenceProducts } from "../model/referenceProducts";
import { AmountSheet } from "./AmountSheet";
import { FoodSearchSheet, type FoodSearchOptions } from "./FoodSearchSheet";
import { RemoveFoodButton } from "./RemoveFoodButton";
import { useProductCreation } from "./useProductCreation";

interface FoodPickerOptions<Row> extends FoodSearchOptions {
  addLabel: string;
  rows: Row[];
  onChange: (updateRows: (currentRows: Row[]) => Row[]) => void;
  createRow: (id: string, food: Food, amount: Amount) => Row;
  /** Returns the amount that the sheet of a new row starts with. */
  getInitialAmount: (food: Food) => Amount;
  /** Describes the total of `otherRows` and the `nutrients` of the amount that is being typed. */
  describeTotal: (otherRows: Row[], nutrients: Nutrients) => string;
}

interface FoodPicker<Row> {
  /** Opens the search, then the amount sheet, and appends a row. */
  openSearch(): void;
  /** Opens the amount sheet that changes or removes a row. */
  openRowAmount(rowId: string, food: Food, amount: Amount | undefined): void;
  replaceRow(row: Row): void;
  removeRow(rowId: string): void;
}

/** Edits a list of foods with amounts, such as a recipe's ingredients, in sheets above the current screen. */
export function useFoodPicker<Row extends { id: string }>({
  addLabel,
  rows,
  onChange,
  createRow,
  getInitialAmount,
  describeTotal,
  ...searchOptions
}: FoodPickerOptions<Row>): FoodPicker<Row> {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const session = useAccountSession();
  const createProduct = useProductCreation(record => openNewRowAmount({ type: "product", record }));

  function removeRow(rowId: string): void {
    onChange(currentRows => currentRows.filter(row => row.id !== rowId));
  }

  function replaceRow(newRow: Row): void {
    onChange(currentRows => currentRows.map(row => (row.id === newRow.id ? newRow : row)));
  }

  function openNewRowAmount(item: FoodItem, closeSearch?: () => void): void {
    const food = convertItemToFood(item, session.store);
    openSheet(food.name, closeSheet => (
      <AmountSheet
        food={food}
        initialAmount={getInitialAmount(food)}
        describeEffect={nutrients => describeTotal(rows, nutrients)}
        submitLabel={addLabel}
        onSubmit={amount => {
          storeReferenceProducts(session, [item]);
          const newRow = createRow(session.createId(), food, amount);
          onChange(currentRows => [...currentRows, newRow]);
          closeSheet();
          closeSearch?.();
        }}
      />
    ));
  }

  function openSearch(): void {
    openSheet(searchOptions.title, closeSheet => (
      <FoodSearchSheet
        {...searchOptions}
        onSelect={item => openNewRowAmount(item, closeSheet)}
        onCreateProduct={createProduct}
        closeSheet={closeSheet}
      />
    ));
  }

  function openRowAmount(rowId: string, food: Food, initialAmount: Amount | undefined): void {
    const otherRows = rows.filter(row => row.id !== rowId);
    openSheet(food.name, closeSheet => (
      <AmountSheet
        food={food}
        initialAmount={initialAmount}
        titleAction={<RemoveFoodButton name={food.name} onRemove={() => removeRow(rowId)} closeSheet={closeSheet} />}
        describeEffect={nutrients => describeTotal(otherRows, nutrients)}
        submitLabel={t("library.update")}
        onSubmit={amount => {
          replaceRow(createRow(rowId, food, amount));
          closeSheet();
        }}
      />
    ));
  }

  return { openSearch, openRowAmount, replaceRow, removeRow };
}
