import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useRecords } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { DAYS_PER_WEEK, getWeekStart, listDates, shiftDate, type CalendarDate } from "@/shared/lib/calendarDate";
import { DayCell, space } from "@/shared/ui";

const WEEK_OFFSETS = [-1, 0, 1];

/** A page counts as reached when the scroll position is this close to it, in points. */
const PAGE_TOLERANCE = 1;

interface WeekStripProps {
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/**
 * Three pages, with the selected week in the middle. Swiping to a neighbor selects the same weekday in it, and that
 * week becomes the middle page, so the strip has no end.
 */
export function WeekStrip({ selectedDate, onSelectDate }: WeekStripProps): ReactElement {
  const { firstWeekday } = useFormatter();
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const weekStart = getWeekStart(selectedDate, firstWeekday);
  const showMiddlePage = useCallback(() => {
    scrollViewRef.current?.scrollTo({ x: width, animated: false });
  }, [width]);
  // Scroll events can repeat at an outer page until the strip is back in the middle. One swipe moves one week.
  const isSwipePendingRef = useRef(false);

  useLayoutEffect(showMiddlePage, [showMiddlePage, weekStart]);

  function selectReachedWeek(scrollOffset: number): void {
    const distanceFromMiddle = scrollOffset - width;
    if (Math.abs(distanceFromMiddle) < width - PAGE_TOLERANCE) {
      isSwipePendingRef.current = Math.abs(distanceFromMiddle) > PAGE_TOLERANCE;
    } else if (isSwipePendingRef.current) {
      isSwipePendingRef.current = false;
      onSelectDate(shiftDate(selectedDate, Math.sign(distanceFromMiddle) * DAYS_PER_WEEK));
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      contentOffset={{ x: width, y: 0 }}
      onContentSizeChange={showMiddlePage}
      scrollEventThrottle={16}
      onScroll={event => selectReachedWeek(event.nativeEvent.contentOffset.x)}
    >
      {WEEK_OFFSETS.map(weekOffset => (
        <View
          key={weekOffset}
          // A screen reader that reached an outer page would scroll to it, and so select another week.
          accessibilityElementsHidden={weekOffset !== 0}
          importantForAccessibility={weekOffset === 0 ? "auto" : "no-hide-descendants"}
          style={[styles.week, { width }]}
        >
          {listDates(shiftDate(weekStart, weekOffset * DAYS_PER_WEEK), DAYS_PER_WEEK).map(date => (
            <WeekDay key={date} date={date} isSelected={date === selectedDate} onPress={onSelectDate} />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

interface WeekDayProps {
  date: CalendarDate;
  isSelected: boolean;
  onPress: (date: CalendarDate) => void;
}

const WeekDay = memo(function WeekDay(props: WeekDayProps): ReactElement {
  const hasEntries = useRecords(store => store.listPartition("diaryEntry", props.date).length > 0);
  return (
    <View style={styles.day}>
      <DayCell {...props} hasEntries={hasEntries} showsWeekday />
    </View>
  );
});

const styles = StyleSheet.create({
  week: { flexDirection: "row", paddingHorizontal: space.sm },
  day: { flex: 1, alignItems: "center" },
});
