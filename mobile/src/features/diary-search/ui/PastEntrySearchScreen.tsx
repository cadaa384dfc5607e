import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccountSession } from "@/shared/context";
import { AppList, AppText, closeScreen, EmptyState, IconButton, ListScreen, SearchField, space } from "@/shared/ui";
import { createDiarySearch } from "../model/diarySearch";
import { ResultRow } from "./ResultRow";
import { SearchFilters, type FilterSelection } from "./SearchFilters";

const NO_FILTERS: FilterSelection = { meals: [], period: "anyTime", dateRange: undefined };

export function PastEntrySearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { store } = useAccountSession();
  const [text, setText] = useState("");
  const [selection, setSelection] = useState(NO_FILTERS);
  const query = useDeferredValue(text.trim());
  const search = useMemo(() => createDiarySearch(store, { query, ...selection }), [store, query, selection]);
  const { entries, isComplete } = useStore(search.results);

  useEffect(() => search.startScanning(), [search]);

  function renderFooter(): ReactElement | null {
    if (!isComplete) {
      return (
        <AppText variant="small" color="textMuted" isCentered>
          {t("diarySearch.searching")}
        </AppText>
      );
    }
    if (entries.length > 0) {
      return null;
    }
    if (selection.meals.length > 0 || selection.dateRange) {
      return (
        <EmptyState
          icon="funnel-outline"
          title={t("diarySearch.noResultsTitle")}
          message={t("diarySearch.noFilteredResultsMessage")}
          action={{ label: t("diarySearch.clearFilters"), onPress: () => setSelection(NO_FILTERS) }}
        />
      );
    }
    return query ? (
      <EmptyState icon="search" title={t("diarySearch.noResultsTitle")} message={t("diarySearch.noResultsMessage")} />
    ) : (
      <EmptyState
        icon="book-outline"
        title={t("diarySearch.emptyTitle")}
        message={t("diarySearch.emptyMessage")}
        action={{ label: t("common.goToToday"), onPress: closeScreen }}
      />
    );
  }

  return (
    <ListScreen
      header={
        <View style={styles.header}>
          <IconButton icon="chevron-back" label={t("common.back")} onPress={closeScreen} />
          <SearchField
            autoFocus
            label={t("diarySearch.searchLabel")}
            value={text}
            onChangeText={setText}
            containerStyle={styles.searchField}
          />
        </View>
      }
    >
      <SearchFilters selection={selection} onChange={setSelection} />
      <AppList
        resetKey={JSON.stringify([query, selection])}
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({ item, index }) => (
          <ResultRow entry={item} isFirstOfDay={item.date !== entries[index - 1]?.date} />
        )}
        onEndReached={search.requestNextPage}
        onEndReachedThreshold={1}
        ListFooterComponent={renderFooter()}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.sm,
    paddingStart: 6,
    paddingEnd: space.gutter,
  },
  searchField: { flex: 1 },
  content: { paddingHorizontal: space.gutter },
  footer: { paddingVertical: space.xl },
});
