import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useAccountSession } from "@/shared/context";
import {
  EmptyState,
  IconButton,
  SearchField,
  SectionLabel,
  SheetBody,
  SheetTitle,
  space,
  TextButton,
} from "@/shared/ui";
import { listLatestFoods } from "../model/latestFoods";
import type { FoodItem } from "../model/libraryItem";
import { createLibrarySearch } from "../model/librarySearch";
import { FoodResultList } from "./FoodResultList";

export interface FoodSearchOptions {
  title: string;
  searchLabel: string;
  types: readonly FoodItem["type"][];
}

interface FoodSearchSheetProps extends FoodSearchOptions {
  onSelect: (item: FoodItem) => void;
  onCreateProduct: (initialName: string) => void;
  closeSheet: () => void;
}

/** The content of a full-height sheet that searches the user's foods and the reference table. */
export function FoodSearchSheet({
  title,
  searchLabel,
  types,
  onSelect,
  onCreateProduct,
  closeSheet,
}: FoodSearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useAccountSession();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState("");
  const [searchLibrary] = useState(() => createLibrarySearch(store, types));
  const [latestFoods] = useState(() => listLatestFoods(store, types));
  const searchedQuery = useDeferredValue(query.trim());
  const isSearching = searchedQuery !== "";
  const items = useMemo(
    () => (searchedQuery ? searchLibrary(searchedQuery) : latestFoods),
    [latestFoods, searchLibrary, searchedQuery],
  );

  // Sheets cover every screen, so this one must close for the product editor to show.
  function createProduct(): void {
    closeSheet();
    onCreateProduct(query.trim());
  }

  return (
    <View style={[styles.sheet, { height }]}>
      <View style={styles.controls}>
        <SheetTitle title={title}>
          <TextButton label={t("library.new")} accessibleLabel={t("library.product.create")} onPress={createProduct} />
          <IconButton icon="close" variant="muted" isEndAligned label={t("common.close")} onPress={closeSheet} />
        </SheetTitle>
        <SearchField autoFocus label={searchLabel} value={query} onChangeText={setQuery} />
        {!isSearching && items.length > 0 && <SectionLabel icon="time-outline" title={t("library.recentFoods")} />}
      </View>
      {isSearching || items.length > 0 ? (
        <FoodResultList
          items={items}
          onSelect={item => item.type !== "template" && onSelect(item)}
          onCreateProduct={createProduct}
        />
      ) : (
        <SheetBody>
          <View style={styles.emptyState}>
            <EmptyState
              icon="search"
              title={t("library.pickerEmptyTitle")}
              message={t("library.pickerEmptyMessage")}
              action={{ label: t("food.createProduct"), icon: "add", onPress: createProduct }}
            />
          </View>
        </SheetBody>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1 },
  emptyState: { paddingTop: space.lg },
  controls: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.xs },
});
