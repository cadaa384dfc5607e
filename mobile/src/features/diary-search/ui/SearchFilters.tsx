import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MEALS } from "@/entities/diary";
import { useDayPicker } from "@/entities/diary/ui";
import type { Meal } from "@/shared/api";
import { useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { Chip, ChipRow, space } from "@/shared/ui";
import { changeRangeBound, getPeriodRange, PERIODS, type DateRange, type Period } from "../model/dateRange";
import type { DiaryFilter } from "../model/scanDiary";

const RANGE_BOUNDS = ["startDate", "endDate"] as const;

export interface FilterSelection extends Omit<DiaryFilter, "query"> {
  period: Period;
}

interface SearchFiltersProps {
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

export function SearchFilters({ selection, onChange }: SearchFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, firstWeekday } = useFormatter();
  const today = useToday();
  const openDayPicker = useDayPicker();
  const { meals, dateRange } = selection;

  function toggleMeal(meal: Meal): void {
    onChange({ ...selection, meals: meals.includes(meal) ? meals.filter(other => other !== meal) : [...meals, meal] });
  }

  function selectPeriod(period: Period): void {
    if (period !== selection.period) {
      onChange({ meals, period, dateRange: getPeriodRange(period, today, firstWeekday) });
    }
  }

  function chooseBound(range: DateRange, bound: keyof DateRange): void {
    openDayPicker(range[bound], date => onChange({ ...selection, dateRange: changeRangeBound(range, bound, date) }));
  }

  return (
    <View style={styles.container}>
      <ChipRow>
        {MEALS.map(meal => (
          <Chip
            key={meal}
            role="checkbox"
            label={t(`diary.meals.${meal}`)}
            isSelected={meals.includes(meal)}
            onPress={() => toggleMeal(meal)}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {PERIODS.map(period => (
          <Chip
            key={period}
            role="radio"
            label={t(`diarySearch.periods.${period}`)}
            isSelected={period === selection.period}
            onPress={() => selectPeriod(period)}
          />
        ))}
      </ChipRow>
      {selection.period === "custom" && dateRange && (
        <ChipRow>
          {RANGE_BOUNDS.map(bound => (
            <Chip
              key={bound}
              label={t(`diarySearch.${bound}`)}
              detail={formatDate(dateRange[bound], "date")}
              onPress={() => chooseBound(dateRange, bound)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
