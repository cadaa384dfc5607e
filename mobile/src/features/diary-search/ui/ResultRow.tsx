import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeEntryAmount } from "@/entities/diary";
import type { DiaryEntry } from "@/shared/api";
import { useToday } from "@/shared/context";
import { joinDetails, useFormatter } from "@/shared/i18n";
import { FoodRow, KcalText, RowSeparator, SectionLabel, space, useSheets } from "@/shared/ui";
import { ResultSheet } from "./ResultSheet";

interface ResultRowProps {
  entry: DiaryEntry;
  /** Puts the day's heading above the row. */
  isFirstOfDay: boolean;
}

export const ResultRow = memo(function ResultRow({ entry, isFirstOfDay }: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { openSheet } = useSheets();
  const today = useToday();
  const amountText = entry.portion ? formatter.formatPortion(entry.portion) : describeEntryAmount(entry, formatter);
  return (
    <>
      {isFirstOfDay ? (
        <View style={styles.heading}>
          <SectionLabel title={formatter.formatRelativeDate(entry.date, today)} />
        </View>
      ) : (
        <RowSeparator />
      )}
      <FoodRow
        name={entry.nameSnapshot}
        detail={joinDetails(t(`diary.meals.${entry.meal}`), amountText)}
        value={<KcalText kcal={entry.kcal} />}
        onPress={() =>
          openSheet(entry.nameSnapshot, closeSheet => <ResultSheet entry={entry} closeSheet={closeSheet} />)
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: space.md },
});
