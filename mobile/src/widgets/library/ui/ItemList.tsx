import { useIsFocused } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { LibraryItem } from "@/entities/food";
import { useItemCreation } from "@/entities/food/ui";
import { AppList, EmptyState, RowSeparator, space, type IconName } from "@/shared/ui";
import { useItemPages } from "../model/useItemPages";
import { ItemRow } from "./ItemRow";

const TYPE_ICONS: Record<LibraryItem["type"], IconName> = {
  product: "nutrition-outline",
  recipe: "book-outline",
  template: "albums-outline",
};

interface ItemListProps {
  type: LibraryItem["type"];
  query: string;
}

export const ItemList = memo(function ItemList({ type, query }: ItemListProps): ReactElement {
  const { t } = useTranslation();
  const createItem = useItemCreation();
  const isFocused = useIsFocused();
  const { items, isLibraryEmpty, loadNextPage } = useItemPages(type, query);
  const emptyContent = isLibraryEmpty
    ? { icon: TYPE_ICONS[type], title: t(`library.${type}.emptyTitle`), message: t(`library.${type}.emptyMessage`) }
    : { icon: "search" as const, title: t("food.noResultsTitle"), message: t("library.noMatchesMessage") };

  return (
    <AppList
      resetKey={query}
      data={items}
      keyExtractor={item => item.record.id}
      renderItem={renderRow}
      ItemSeparatorComponent={RowSeparator}
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <EmptyState
            {...emptyContent}
            action={{ label: t(`library.${type}.emptyAction`), icon: "add", onPress: () => createItem(type, query) }}
          />
        </View>
      }
      // A hidden list can measure its rows as empty, and would then request every page.
      onEndReached={isFocused ? loadNextPage : undefined}
      onEndReachedThreshold={1.5}
    />
  );
});

function renderRow({ item }: { item: LibraryItem }): ReactElement {
  return <ItemRow item={item} />;
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: space.xxl },
});
