import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";
import { useFormatter } from "@/shared/i18n";
import { DAYS_PER_WEEK, getWeekStart, listDates, shiftMonth, type CalendarDate } from "@/shared/lib/calendarDate";
import { AppText } from "../display/AppText";
import { space } from "../theme/metrics";
import { DayCell } from "./DayCell";
import { IconButton } from "./IconButton";

const MONTHS_PER_YEAR = 12;
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

interface CalendarPickerProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Returns true for the dates that get a dot. */
  hasEntries?: (date: CalendarDate) => boolean;
}

export function CalendarPicker({ value, onChange, hasEntries }: CalendarPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, firstWeekday } = useFormatter();
  const [visibleDate, setVisibleDate] = useState(value);
  const shiftVisibleMonth = (monthCount: number): void => setVisibleDate(shiftMonth(visibleDate, monthCount));

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="play-back-outline"
          variant="muted"
          label={t("common.previousYear")}
          onPress={() => shiftVisibleMonth(-MONTHS_PER_YEAR)}
        />
        <IconButton icon="chevron-back" label={t("common.previousMonth")} onPress={() => shiftVisibleMonth(-1)} />
        <AppText role="heading" weight="semibold" isCentered isCompact style={styles.cell}>
          {formatDate(visibleDate, "month")}
        </AppText>
        <IconButton icon="chevron-forward" label={t("common.nextMonth")} onPress={() => shiftVisibleMonth(1)} />
        <IconButton
          icon="play-forward-outline"
          variant="muted"
          label={t("common.nextYear")}
          onPress={() => shiftVisibleMonth(MONTHS_PER_YEAR)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listDates(getWeekStart(value, firstWeekday), DAYS_PER_WEEK).map(date => (
          <AppText key={date} variant="caption" color="textMuted" isCentered isCompact style={styles.cell}>
            {formatDate(date, "weekday")}
          </AppText>
        ))}
      </View>
      <Calendar
        initialDate={visibleDate}
        firstDay={firstWeekday}
        hideExtraDays
        // The library's own header fails accessibility checks and ignores the phone's locale.
        customHeader={OmittedHeader}
        theme={CALENDAR_THEME}
        style={styles.grid}
        dayComponent={({ date }) =>
          date && (
            <DayCell
              date={date.dateString}
              isSelected={date.dateString === value}
              hasEntries={hasEntries?.(date.dateString) ?? false}
              onPress={onChange}
            />
          )
        }
      />
    </View>
  );
}

function OmittedHeader(): null {
  return null;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginBottom: space.xs },
  cell: { flex: 1 },
  // Six rows, so that the sheet keeps its height from month to month.
  grid: { minHeight: 6 * 44, paddingLeft: 0, paddingRight: 0 },
});
