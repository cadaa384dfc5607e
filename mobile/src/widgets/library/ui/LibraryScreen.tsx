import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { prepareItemFilter, type LibraryItem } from "@/entities/food";
import { FirstPullNotice } from "@/features/sync-status";
import { useAccountSession } from "@/shared/context";
import { IconButton, ListScreen, SearchField, SegmentedControl, space, TabHeader } from "@/shared/ui";
import { openItemEditor } from "../model/openItemEditor";
import { ItemList } from "./ItemList";

const ITEM_TYPES: readonly LibraryItem["type"][] = ["product", "recipe", "template"];

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const { store, createId } = useAccountSession();
  const [filter, setFilter] = useState<{ type: LibraryItem["type"]; query: string }>({ type: "product", query: "" });
  const listFilter = useDeferredValue(filter);
  const { type } = filter;

  return (
    <ListScreen
      hasTabBar
      header={
        <TabHeader title={t("shell.tabs.library")}>
          <IconButton
            icon="add"
            variant="tinted"
            label={t(`library.${type}.create`)}
            onPress={() => openItemEditor(type, { id: createId() })}
          />
        </TabHeader>
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={t("library.segments")}
          options={ITEM_TYPES.map(value => ({ value, label: t(`library.${value}.segment`) }))}
          value={type}
          onChange={newType => setFilter({ type: newType, query: "" })}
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
