import { type ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelectedDate } from "@/entities/diary/ui";
import { EntryRow } from "@/features/edit-entry";
import { HabitChecklist } from "@/features/habit-tracker";
import { PreviousMealChip, UsualFoodChips } from "@/features/meal-suggestions";
import { FirstPullNotice } from "@/features/sync-status";
import { WaterCard } from "@/features/water-log";
import { useRecords } from "@/shared/context";
import { sumNutrients } from "@/shared/lib/nutrients";
import {
  AppList,
  AppText,
  defineStyles,
  EmptyState,
  Icon,
  ListScreen,
  radius,
  RowSeparator,
  size,
  space,
  Touchable,
  useIsShortLayout,
} from "@/shared/ui";
import type { DayRow } from "../model/dayRows";
import { openAddEntry } from "../model/openAddEntry";
import { useDayRows } from "../model/useDayRows";
import { MealHeader } from "./MealHeader";
import { NutritionCard } from "./NutritionCard";
import { TodayHeader } from "./TodayHeader";

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useLocalStyles();
  const isShortLayout = useIsShortLayout();
  const { selectedDate } = useSelectedDate();
  const entries = useRecords(store => store.listPartition("diaryEntry", selectedDate));
  const rows = useDayRows(selectedDate, entries);
  const isEmptyDay = entries.length === 0;
  // Above suggestions, the empty state would hide them below the fold and move them when the first entry removes it.
  // In a short layout, its button would be below the fold too.
  const hasLeadingEmptyState = !isShortLayout && rows.every(row => row.kind === "mealHeader");

  return (
    <ListScreen hasTabBar header={<TodayHeader />}>
      <AppList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={renderDayRow}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <>
            {isEmptyDay && !hasLeadingEmptyState && (
              <View style={styles.emptyNote}>
                <AppText weight="semibold" isCentered>
                  {t("today.emptyTitle")}
                </AppText>
                <AppText variant="small" color="textMuted" isCentered>
                  {t("today.emptyMessage")}
                </AppText>
              </View>
            )}
            <HabitChecklist date={selectedDate} />
          </>
        }
        ListHeaderComponent={
          <View style={styles.summary}>
            <FirstPullNotice />
            <NutritionCard date={selectedDate} totals={sumNutrients(entries)} />
            <WaterCard date={selectedDate} />
            {hasLeadingEmptyState && (
              <EmptyState
                icon="restaurant-outline"
                title={t("today.emptyTitle")}
                message={t("today.emptyMessage")}
                action={{ label: t("today.addFood"), icon: "add", onPress: openAddEntry }}
              />
            )}
          </View>
        }
      />
      {!hasLeadingEmptyState && (
        <Touchable aria-label={t("today.addFood")} onPress={() => openAddEntry()} style={styles.addButton}>
          <Icon name="add" size={28} color="onAccent" />
        </Touchable>
      )}
    </ListScreen>
  );
}

function renderDayRow({ item: row }: ListRenderItemInfo<DayRow>): ReactElement {
  switch (row.kind) {
    case "mealHeader":
      return <MealHeader slot={row.slot} entries={row.entries} />;
    case "usualFoods":
      return <UsualFoodChips slot={row.slot} usualEntries={row.usualEntries} mealEntries={row.entries} />;
    case "previousMeal":
      return <PreviousMealChip slot={row.slot} previousEntries={row.previousEntries} />;
    case "entry":
      return (
        <>
          {!row.isFirstOfMeal && <RowSeparator />}
          <EntryRow entry={row.entry} />
        </>
      );
  }
}

const useLocalStyles = defineStyles(colors => ({
  content: { paddingHorizontal: space.gutter, paddingBottom: size.addButton + 2 * space.gutter },
  summary: { gap: 10, paddingBottom: space.xs },
  emptyNote: { paddingVertical: space.gutter },
  addButton: {
    position: "absolute",
    end: space.gutter,
    bottom: space.gutter,
    width: size.addButton,
    height: size.addButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
