import { type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EntryHistory } from "@/entities/diary";
import type { Meal } from "@/shared/api";
import { useAccountSession } from "@/shared/context";
import { AppList, Chip, ChipRow, RowSeparator, SectionLabel, space, type IconName } from "@/shared/ui";
import { listSuggestionRows, type SuggestionRow, type SuggestionSection } from "../model/suggestionRows";
import { ChoiceRow } from "./ChoiceRow";
import { TypingExamples } from "./TypingExamples";
import type { ChoiceActions } from "./useChoiceActions";

/** The examples follow the list until it fills the screen. */
const MAX_ROW_COUNT_WITH_EXAMPLES = 6;

const SECTION_ICONS: Record<SuggestionSection, IconName> = {
  usual: "sparkles-outline",
  recent: "time-outline",
  templates: "albums-outline",
};

interface SuggestionListProps {
  history: EntryHistory;
  meal: Meal;
  actions: ChoiceActions;
  onCreateProduct: () => void;
  onSelectExample: (text: string) => void;
}

/** What Add Entry shows before typing: its shortcuts, the meal's usual foods, recent foods and templates. */
export function SuggestionList({
  history,
  meal,
  actions,
  onCreateProduct,
  onSelectExample,
}: SuggestionListProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useAccountSession();
  const listRef = useRef<FlashListRef<SuggestionRow>>(null);
  const rows = useMemo(() => listSuggestionRows(store, history, meal), [store, history, meal]);

  function scrollToRecentFoods(): void {
    const headerIndex = rows.findIndex(row => row.kind === "header" && row.key === "recent");
    void listRef.current?.scrollToIndex({ index: Math.max(headerIndex, 0), animated: true });
  }

  function renderRow(row: SuggestionRow): ReactElement {
    if (row.kind === "header") {
      const title = t(`addEntry.sections.${row.key}`, { meal: t(`diary.mealsInSentence.${meal}`) });
      return (
        <View style={styles.sectionHeader}>
          <SectionLabel icon={SECTION_ICONS[row.key]} title={title} />
        </View>
      );
    }
    return (
      <>
        {!row.isFirstOfSection && <RowSeparator />}
        <ChoiceRow choice={row.choice} actions={actions} />
      </>
    );
  }

  return (
    <>
      <View style={styles.shortcuts}>
        <ChipRow>
          <Chip icon="time-outline" label={t("addEntry.sections.recent")} isSelected onPress={scrollToRecentFoods} />
          <Chip icon="add" label={t("food.createProduct")} onPress={onCreateProduct} />
          <Chip icon="flash-outline" label={t("diary.quickAdd")} onPress={actions.openQuickAdd} />
        </ChipRow>
      </View>
      <AppList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={({ item }) => renderRow(item)}
        ListFooterComponent={
          rows.length <= MAX_ROW_COUNT_WITH_EXAMPLES ? <TypingExamples onSelect={onSelectExample} /> : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  sectionHeader: { paddingTop: space.md },
});
