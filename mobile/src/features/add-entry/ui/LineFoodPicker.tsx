import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { LibraryItem, MealLine } from "@/entities/food";
import { FoodResultList } from "@/entities/food/ui";
import { IconButton, SearchField, SheetTitle, space } from "@/shared/ui";
import type { EntrySearch } from "../model/entrySearch";

interface LineFoodPickerProps {
  line: MealLine;
  search: EntrySearch;
  onSelect: (item: LibraryItem) => void;
  onCreateProduct: (name: string) => void;
  onClose: () => void;
}

/** The content of a sheet that chooses the food of a typed line. */
export function LineFoodPicker({
  line,
  search,
  onSelect,
  onCreateProduct,
  onClose,
}: LineFoodPickerProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState(line.query);
  const searchedQuery = useDeferredValue(query.trim());
  const items = useMemo(() => search.findItems(searchedQuery), [search, searchedQuery]);
  return (
    <View style={[styles.container, { height }]}>
      <View style={styles.header}>
        <SheetTitle title={t("addEntry.chooseFood")} detail={t("addEntry.typedText", { text: line.text })}>
          <IconButton icon="close" variant="muted" isEndAligned label={t("common.close")} onPress={onClose} />
        </SheetTitle>
        <SearchField label={t("addEntry.searchFoods")} autoFocus={!line.item} value={query} onChangeText={setQuery} />
      </View>
      {searchedQuery !== "" && (
        <FoodResultList items={items} onSelect={onSelect} onCreateProduct={() => onCreateProduct(searchedQuery)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  header: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
