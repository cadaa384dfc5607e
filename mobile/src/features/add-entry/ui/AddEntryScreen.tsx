import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { readHistory, type MealSlot } from "@/entities/diary";
import { useSelectedDate } from "@/entities/diary/ui";
import { useProductCreation } from "@/entities/food/ui";
import { useAccountSession, useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import {
  AppButton,
  ListScreen,
  ScreenHeader,
  SearchField,
  space,
  useDiscardGuard,
  useIsNarrowLayout,
} from "@/shared/ui";
import { listKeptLines, listMealChoices, type DraftLine } from "../model/draftLines";
import { createItemChoice } from "../model/foodChoice";
import { useEntryQuery } from "../model/useEntryQuery";
import { useTargetSlot } from "../model/useTargetSlot";
import { AddedBar } from "./AddedBar";
import { MatchList } from "./MatchList";
import { MealSwitcher } from "./MealSwitcher";
import { SuggestionList } from "./SuggestionList";
import { CaloriesPreview, TypedMealPreview } from "./TypedMealPreview";
import { useChoiceActions } from "./useChoiceActions";

/** Adds to the day that Today shows. `mealParam` names the meal; without a valid one, the time of day decides. */
export function AddEntryScreen({ mealParam }: { mealParam: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { store } = useAccountSession();
  const { selectedDate } = useSelectedDate();
  const today = useToday();
  const isNarrowLayout = useIsNarrowLayout();
  const [slot, setSlot] = useTargetSlot(mealParam);
  // Read once, so that adding a food does not reorder the suggestions.
  const [history] = useState(() => readHistory(store, selectedDate > today ? selectedDate : today));
  const { text, search, result, getCurrentResult, changeText, changeLine } = useEntryQuery();
  const lines = result.kind === "lines" ? listKeptLines(result.lines) : [];
  const actions = useChoiceActions(slot, useDiscardGuard(lines.length > 1));
  const createProduct = useProductCreation(record =>
    actions.selectChoice(createItemChoice({ type: "product", record })),
  );

  function switchMeal(newSlot: MealSlot): void {
    // What was added stays in its meal. Its checks are about to disappear, so the user is told.
    if (newSlot.meal !== slot.meal && actions.addedEntries.length > 0) {
      actions.showAddedToast();
    }
    setSlot(newSlot);
  }

  function submitText(): void {
    const currentResult = getCurrentResult();
    if (currentResult.kind === "calories") {
      actions.submitCalories(currentResult.kcal);
    } else if (currentResult.kind === "lines") {
      actions.submitChoices(listMealChoices(currentResult.lines));
    }
  }

  function removeLine(line: DraftLine): void {
    if (lines.length === 1) {
      changeText("");
    } else {
      changeLine({ ...line, isRemoved: true });
    }
  }

  function renderBody(): ReactElement {
    if (!search || result.kind === "blank") {
      return (
        <SuggestionList
          history={history}
          meal={slot.meal}
          actions={actions}
          onCreateProduct={createProduct}
          onSelectExample={changeText}
        />
      );
    }
    switch (result.kind) {
      case "matches":
        return (
          <MatchList
            items={result.items}
            manualChoices={result.manualChoices}
            search={search}
            actions={actions}
            onCreateProduct={() => createProduct(text.trim())}
          />
        );
      case "calories":
        return <CaloriesPreview kcal={result.kcal} onEdit={() => actions.openQuickAdd({ kcal: result.kcal })} />;
      case "lines":
        return <TypedMealPreview lines={lines} search={search} onChangeLine={changeLine} onRemoveLine={removeLine} />;
    }
  }

  function renderFooter(): ReactElement | undefined {
    const meal = t(`diary.mealsInSentence.${slot.meal}`);
    if (result.kind === "calories") {
      return (
        <AppButton label={t("addEntry.submit", { quantity: formatKcal(result.kcal), meal })} onPress={submitText} />
      );
    }
    if (result.kind === "lines") {
      const label = t(lines.length > 1 ? "addEntry.submit" : "diary.addToMeal", { quantity: lines.length, meal });
      return <AppButton label={label} isDisabled={listMealChoices(lines).length === 0} onPress={submitText} />;
    }
    return actions.addedEntries.length > 0 ? (
      <AddedBar entries={actions.addedEntries} meal={slot.meal} onDone={actions.finishAdding} />
    ) : undefined;
  }

  return (
    <ListScreen
      header={<ScreenHeader dismissal="close" title={<MealSwitcher slot={slot} onChange={switchMeal} />} />}
      footer={renderFooter()}
    >
      <SearchField
        autoFocus
        label={t("addEntry.searchLabel")}
        placeholder={t(isNarrowLayout ? "addEntry.searchFoods" : "addEntry.searchLabel")}
        value={text}
        onChangeText={changeText}
        enterKeyHint="done"
        onSubmitEditing={submitText}
        containerStyle={styles.searchField}
      />
      <DeferredWhileTyping text={text}>{renderBody()}</DeferredWhileTyping>
    </ListScreen>
  );
}

/** Keeps the previous `children` in the render that shows a keystroke, so the field never waits for the rows. */
function DeferredWhileTyping({ text, children }: { text: string; children: ReactElement }): ReactElement {
  const deferredChildren = useDeferredValue(children);
  return useDeferredValue(text) === text ? children : deferredChildren;
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
