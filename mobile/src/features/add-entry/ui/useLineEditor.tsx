import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { convertItemToFood, type FoodItem } from "@/entities/food";
import { AmountSheet, RemoveFoodButton, useProductCreation } from "@/entities/food/ui";
import { useAccountSession } from "@/shared/context";
import { MenuRow, RowGroup, useSheets } from "@/shared/ui";
import type { DraftLine } from "../model/draftLines";
import type { EntrySearch } from "../model/entrySearch";
import { LineFoodPicker } from "./LineFoodPicker";

export interface LineEditorOptions {
  search: EntrySearch;
  onChangeLine: (line: DraftLine) => void;
  onRemoveLine: (line: DraftLine) => void;
}

/** Returns a function that opens the sheet of a typed line: its amount if it takes one, and else its food. */
export function useLineEditor({ search, onChangeLine, onRemoveLine }: LineEditorOptions): (line: DraftLine) => void {
  const { t } = useTranslation();
  const { store } = useAccountSession();
  const { openSheet } = useSheets();
  const lineOfNewProductRef = useRef<DraftLine>(undefined);
  const createProduct = useProductCreation(record => {
    if (lineOfNewProductRef.current) {
      onChangeLine(search.replaceLineItem(lineOfNewProductRef.current, { type: "product", record }));
    }
  });

  function openFoodPicker(line: DraftLine): void {
    openSheet(t("addEntry.chooseFood"), closeSheet => (
      <LineFoodPicker
        line={line}
        search={search}
        onClose={closeSheet}
        onSelect={item => {
          closeSheet();
          onChangeLine(search.replaceLineItem(line, item));
        }}
        onCreateProduct={name => {
          closeSheet();
          lineOfNewProductRef.current = line;
          createProduct(name);
        }}
      />
    ));
  }

  function openAmountSheet(line: DraftLine, item: FoodItem): void {
    openSheet(item.record.name, closeSheet => (
      <AmountSheet
        food={convertItemToFood(item, store)}
        initialAmount={line.amount}
        submitLabel={t("common.save")}
        onSubmit={amount => {
          closeSheet();
          onChangeLine({ ...line, amount, amountSource: undefined, problem: undefined, isAmountEdited: true });
        }}
        titleAction={
          <RemoveFoodButton name={item.record.name} onRemove={() => onRemoveLine(line)} closeSheet={closeSheet} />
        }
      >
        <RowGroup>
          <MenuRow
            icon="swap-horizontal"
            label={t("addEntry.changeFood")}
            hasChevron
            onPress={() => {
              closeSheet();
              openFoodPicker(line);
            }}
          />
        </RowGroup>
      </AmountSheet>
    ));
  }

  return line => (line.item && line.item.type !== "template" ? openAmountSheet(line, line.item) : openFoodPicker(line));
}
