import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getGoals } from "@/entities/account";
import { describeKcalBalance, getMealForTime, MEALS, type MealSlot } from "@/entities/diary";
import { MEAL_ICONS, useEntryActions, useSelectedDate } from "@/entities/diary/ui";
import {
  convertItemToFood,
  createEntryContent,
  createLibrarySearch,
  listTemplateContents,
  storeReferenceProducts,
  type LibraryItem,
} from "@/entities/food";
import { AmountSheet, FoodResultList, useProductCreation } from "@/entities/food/ui";
import { useAccountSession, useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { getCurrentDateTime } from "@/shared/lib/localTime";
import { sumNutrients, type Nutrients } from "@/shared/lib/nutrients";
import {
  AppText,
  Chip,
  ChipRow,
  closeScreen,
  Icon,
  ListScreen,
  ScreenHeader,
  SearchField,
  space,
  Touchable,
  useSheets,
  useWriteOnce,
} from "@/shared/ui";

/** Adds to the day that Today shows. `mealParam` names the meal; without a valid one, the time of day decides. */
export function AddEntryScreen({ mealParam }: { mealParam: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const session = useAccountSession();
  const today = useToday();
  const { selectedDate } = useSelectedDate();
  const { openSheet, openChoices } = useSheets();
  const { logWithUndo } = useEntryActions();
  const writeOnce = useWriteOnce();
  const [slot, setSlot] = useState<MealSlot>(() => ({
    date: selectedDate,
    meal: MEALS.find(meal => meal === mealParam) ?? getMealForTime(getCurrentDateTime(session.clock).time),
  }));
  const [query, setQuery] = useState("");
  const [searchLibrary] = useState(() => createLibrarySearch(session.store, ["product", "recipe", "template"]));
  const searchedQuery = useDeferredValue(query.trim());
  const results = useMemo(() => (searchedQuery ? searchLibrary(searchedQuery) : []), [searchLibrary, searchedQuery]);
  const createProduct = useProductCreation(record => selectItem({ type: "product", record }));

  function describeBalanceAfter(nutrients: Nutrients): string {
    const dayKcal = sumNutrients([...session.store.listPartition("diaryEntry", slot.date), nutrients]).kcal;
    const balance = describeKcalBalance(dayKcal, getGoals(session.store, slot.date).kcal, formatter);
    return t("diary.balanceAfterEntry", { balance });
  }

  function selectItem(item: LibraryItem): void {
    if (item.type === "template") {
      writeOnce(() => {
        logWithUndo(listTemplateContents(item.record, session.store), slot);
        closeScreen();
      });
      return;
    }
    const food = convertItemToFood(item, session.store);
    openSheet(food.name, closeSheet => (
      <AmountSheet
        food={food}
        describeEffect={describeBalanceAfter}
        submitLabel={t("diary.addToMeal", { meal: t(`diary.mealsInSentence.${slot.meal}`) })}
        onSubmit={amount => {
          storeReferenceProducts(session, [item]);
          logWithUndo([createEntryContent(food, amount)], slot);
          closeSheet();
          closeScreen();
        }}
      />
    ));
  }

  function chooseMeal(): void {
    openChoices({
      title: t("diary.meal"),
      choices: MEALS.map(meal => ({ value: meal, label: t(`diary.meals.${meal}`), icon: MEAL_ICONS[meal] })),
      value: slot.meal,
      onChange: meal => setSlot({ ...slot, meal }),
    });
  }

  const title = (
    <Touchable onPress={chooseMeal} style={styles.title}>
      <View style={styles.titleLine}>
        <AppText weight="semibold" isCompact>
          {t(`diary.meals.${slot.meal}`)}
        </AppText>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </View>
      <AppText variant="caption" color="textMuted" isCompact>
        {formatter.formatRelativeDate(slot.date, today)}
      </AppText>
    </Touchable>
  );

  return (
    <ListScreen header={<ScreenHeader dismissal="close" title={title} />}>
      <View style={styles.controls}>
        <SearchField autoFocus label={t("addEntry.searchLabel")} value={query} onChangeText={setQuery} />
        {query === "" && (
          <ChipRow>
            <Chip icon="add" label={t("food.createProduct")} onPress={createProduct} />
          </ChipRow>
        )}
      </View>
      {searchedQuery !== "" && (
        <FoodResultList items={results} onSelect={selectItem} onCreateProduct={() => createProduct(searchedQuery)} />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: "center", padding: space.xs },
  titleLine: { flexDirection: "row", alignItems: "center", gap: space.xs },
  controls: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
