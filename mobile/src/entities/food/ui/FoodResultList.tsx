import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAccountSession } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import type { Amount } from "@/shared/lib/amount";
import { AppButton, AppList, EmptyState, FoodRow, Notice, RowSeparator, space } from "@/shared/ui";
import { describeLibraryItem } from "../model/itemDescriptions";
import type { LibraryItem } from "../model/libraryItem";
import type { SearchResult } from "../model/search/searchFoods";

interface FoodResultListProps {
  items: readonly SearchResult[];
  onSelect: (item: LibraryItem) => void;
  onCreateProduct: () => void;
  /** Returns the amount that a row describes, in place of the food's default. */
  getAmount?: (item: LibraryItem) => Amount | undefined;
  /** Renders a control at the end of a row. */
  renderAction?: (item: LibraryItem) => ReactNode;
  /** Further results, shown before `items`. */
  leadingRows?: ReactElement;
}

/** Search results, followed by a way to create the product that was not found. */
export function FoodResultList({
  items,
  onSelect,
  onCreateProduct,
  getAmount,
  renderAction,
  leadingRows,
}: FoodResultListProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useAccountSession();
  const formatter = useFormatter();
  const createAction = { label: t("food.createProduct"), icon: "add", onPress: onCreateProduct } as const;
  return (
    <AppList
      resetKey={items}
      data={items}
      keyExtractor={item => item.record.id}
      renderItem={({ item }) => (
        <FoodRow
          name={item.record.name}
          detail={describeLibraryItem(item, store, formatter, getAmount?.(item))}
          action={renderAction?.(item)}
          onPress={() => onSelect(item)}
        />
      )}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <>
          {leadingRows}
          {items[0]?.isPartialMatch && !leadingRows && <Notice tone="neutral" message={t("addEntry.similarFoods")} />}
        </>
      }
      ListFooterComponent={
        items.length > 0 || leadingRows ? (
          <AppButton variant="secondary" {...createAction} style={styles.createButton} />
        ) : (
          <EmptyState
            icon="search"
            title={t("food.noResultsTitle")}
            message={t("food.noResultsMessage")}
            action={createAction}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  createButton: { marginTop: space.md },
});
