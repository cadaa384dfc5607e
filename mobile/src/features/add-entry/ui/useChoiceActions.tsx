import { useTranslation } from "react-i18next";
import { getGoals } from "@/entities/account";
import { describeFoods, describeKcalBalance, type MealSlot } from "@/entities/diary";
import { ManualEntrySheet, useEntryActions, useEntryToggles } from "@/entities/diary/ui";
import { convertItemToFood, describeLoggingProblem, storeReferenceProducts, type FoodItem } from "@/entities/food";
import { AmountSheet } from "@/entities/food/ui";
import type { DiaryEntry } from "@/shared/api";
import { useAccountSession } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import type { Amount } from "@/shared/lib/amount";
import type { EntryContent } from "@/shared/lib/entryContent";
import { sumNutrients, type Nutrients } from "@/shared/lib/nutrients";
import { attemptWrite, closeScreen, showToast, useSheets, useWriteOnce } from "@/shared/ui";
import { createEntryChoice, createItemChoice, listChoiceContents, type FoodChoice } from "../model/foodChoice";

export interface ChoiceActions {
  /** The entries that `toggleChoice` added to the meal. */
  addedEntries: readonly DiaryEntry[];
  isAdded(key: string): boolean;
  /** Adds `choice`, or undoes that. The screen stays open. */
  toggleChoice(choice: FoodChoice): void;
  /** Opens the sheet that adjusts `choice` before adding it. A template has none and is added at once. */
  selectChoice(choice: FoodChoice): void;
  openQuickAdd(initialContent?: Partial<EntryContent>): void;
  /** Adds `choices` with one Undo and returns to Today. */
  submitChoices(choices: readonly FoodChoice[]): void;
  submitCalories(kcal: number): void;
  /** Names `addedEntries` and their meal, with one Undo. */
  showAddedToast(): void;
  /** Returns to Today with that toast. */
  finishAdding(): void;
}

/** `onLogged` runs after a submission is logged and before the screen closes. */
export function useChoiceActions(slot: MealSlot, onLogged: () => void): ChoiceActions {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const session = useAccountSession();
  const { openSheet } = useSheets();
  const { logWithUndo } = useEntryActions();
  const { addedEntries, isAdded, toggleEntries, deleteAddedEntries } = useEntryToggles(slot);
  const writeOnce = useWriteOnce();
  const { store } = session;
  const meal = t(`diary.mealsInSentence.${slot.meal}`);
  const submitLabel = t("diary.addToMeal", { meal });

  /** Stores the reference foods among `choices` and returns what they log. */
  function prepareContents(choices: readonly FoodChoice[]): EntryContent[] {
    const items = choices.flatMap(choice => choice.item ?? []);
    storeReferenceProducts(session, items);
    return choices.flatMap(choice => listChoiceContents(choice, store));
  }

  function logAndClose(choices: readonly FoodChoice[], closeSheet?: () => void): void {
    logWithUndo(prepareContents(choices), slot);
    onLogged();
    closeSheet?.();
    closeScreen();
  }

  function describeProblem(choice: FoodChoice): string | undefined {
    const isPastLimits = listChoiceContents(choice, store).length === 0;
    const limitMessage = isPastLimits ? t("addEntry.amountTooLarge", { name: choice.name }) : undefined;
    return (choice.item && describeLoggingProblem(choice.item, store)) ?? limitMessage;
  }

  function submitChoices(choices: readonly FoodChoice[]): void {
    const problem = choices.map(describeProblem).find(Boolean);
    if (problem) {
      showToast(problem);
    } else if (choices.length > 0) {
      writeOnce(() => logAndClose(choices));
    }
  }

  function describeBalanceAfter(nutrients: Nutrients): string {
    const dayKcal = sumNutrients([...store.listPartition("diaryEntry", slot.date), nutrients]).kcal;
    const balance = describeKcalBalance(dayKcal, getGoals(store, slot.date).kcal, formatter);
    return t("diary.balanceAfterEntry", { balance });
  }

  function openAmountSheet(item: FoodItem, initialAmount: Amount | undefined): void {
    openSheet(item.record.name, closeSheet => (
      <AmountSheet
        food={convertItemToFood(item, store)}
        initialAmount={initialAmount}
        describeEffect={describeBalanceAfter}
        submitLabel={submitLabel}
        onSubmit={amount => logAndClose([createItemChoice(item, amount)], closeSheet)}
      />
    ));
  }

  function openQuickAdd(initialContent: Partial<EntryContent> = {}): void {
    openSheet(t("diary.quickAdd"), closeSheet => (
      <ManualEntrySheet
        title={t("diary.quickAdd")}
        initialContent={initialContent}
        submitLabel={submitLabel}
        onSubmit={content => logAndClose([createEntryChoice(content, store)], closeSheet)}
      />
    ));
  }

  function selectChoice(choice: FoodChoice): void {
    const problem = choice.item && describeLoggingProblem(choice.item, store);
    if (problem) {
      showToast(problem);
    } else if (!choice.item) {
      openQuickAdd(choice.content);
    } else if (choice.item.type === "template") {
      submitChoices([choice]);
    } else {
      openAmountSheet(choice.item, choice.amount);
    }
  }

  function showAddedToast(): void {
    showToast(t("diary.added", { name: describeFoods(addedEntries), meal }), deleteAddedEntries);
  }

  return {
    addedEntries,
    showAddedToast,
    isAdded,
    selectChoice,
    openQuickAdd,
    submitChoices,
    toggleChoice(choice) {
      if (!isAdded(choice.key) && describeProblem(choice)) {
        selectChoice(choice);
      } else {
        attemptWrite(() => toggleEntries(choice.key, prepareContents([choice])));
      }
    },
    submitCalories(kcal) {
      const nameSnapshot = t("diary.quickAdd");
      const content: EntryContent = { itemType: "manual", nameSnapshot, kcal, protein: 0, fat: 0, carbs: 0 };
      submitChoices([createEntryChoice(content, store)]);
    },
    finishAdding() {
      writeOnce(() => {
        showAddedToast();
        closeScreen();
      });
    },
  };
}
