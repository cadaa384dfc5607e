import { router } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { prepareItemFilter, type LibraryItem } from "@/entities/food";
import { useItemCreation } from "@/entities/food/ui";
import { SharedLinksButton } from "@/features/sharing";
import { FirstPullNotice } from "@/features/sync-status";
import { useAccountSession } from "@/shared/context";
import { IconButton, ListScreen, SearchField, SegmentedControl, space, TabHeader } from "@/shared/ui";
import { ItemList } from "./ItemList";

const ITEM_TYPES: readonly LibraryItem["type"][] = ["product", "recipe", "template"];

/** `typeParam` names the segment. It is a route parameter, so that saving a shared item can open its segment. */
export function LibraryScreen({ typeParam }: { typeParam: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { store } = useAccountSession();
  const createItem = useItemCreation();
  const type = ITEM_TYPES.find(candidate => candidate === typeParam) ?? "product";
  const [typedFilter, setFilter] = useState({ type, query: "" });
  const filter = useMemo(() => (typedFilter.type === type ? typedFilter : { type, query: "" }), [type, typedFilter]);
  const listFilter = useDeferredValue(filter);

  return (
    <ListScreen
      hasTabBar
      header={
        <TabHeader title={t("shell.tabs.library")}>
          <SharedLinksButton />
          <IconButton
            icon="add"
            variant="tinted"
            label={t(`library.${type}.create`)}
            onPress={() => createItem(type)}
          />
        </TabHeader>
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={t("library.segments")}
          options={ITEM_TYPES.map(value => ({ value, label: t(`library.${value}.segment`) }))}
          value={type}
          onChange={newType => router.setParams({ type: newType })}
        />
        <SearchField
          label={t(`library.${type}.search`)}
          value={filter.query}
          onFocus={() => prepareItemFilter(store, type)}
          onChangeText={query => setFilter({ type, query })}
        />
        <FirstPullNotice />
      </View>
      <ItemList key={listFilter.type} type={listFilter.type} query={listFilter.query.trim()} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
