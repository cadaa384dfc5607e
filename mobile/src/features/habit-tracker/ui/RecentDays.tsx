import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getDayStatus, listCheckableDates, setHabitDone } from "@/entities/habit";
import type { Habit } from "@/shared/api";
import { useAccountSession, useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { AppText, attemptWrite, defineStyles, playLightHaptic, radius, size, space, Touchable } from "@/shared/ui";
import { useHabitChecks } from "../model/useHabitChecks";

/** Today and the six days before, each a checkbox. An unscheduled day is disabled. */
export function RecentDays({ habit }: { habit: Habit }): ReactElement {
  const styles = useLocalStyles();
  const today = useToday();
  const dates = useMemo(() => listCheckableDates(today), [today]);
  return (
    <View style={styles.row}>
      {dates.map(date => (
        <DayCheckbox key={date} habit={habit} date={date} />
      ))}
    </View>
  );
}

function DayCheckbox({ habit, date }: { habit: Habit; date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useLocalStyles();
  const session = useAccountSession();
  const isToday = useToday() === date;
  const status = useHabitChecks(habit.id, store => getDayStatus(store, habit, date));
  const isDone = status === "done";

  function toggleCheck(): void {
    playLightHaptic();
    attemptWrite(() => setHabitDone(session, habit, date, !isDone));
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={t("habits.dayCheck", { name: habit.name, date: formatDate(date, "full") })}
      disabled={status === "unscheduled"}
      onPress={toggleCheck}
      style={styles.touchTarget}
    >
      <View style={[styles.tile, styles[status]]}>
        <AppText variant="caption" weight="semibold" color={isDone ? "success" : "textMuted"} isCompact>
          {formatDate(date, "weekdayInitial")}
        </AppText>
      </View>
      {isToday && <View style={styles.todayDot} />}
    </Touchable>
  );
}

const useLocalStyles = defineStyles(colors => ({
  row: { flexDirection: "row", marginHorizontal: -space.sm },
  touchTarget: { flex: 1, alignItems: "center", gap: 3, height: size.touchTarget + 2, paddingTop: 5 },
  tile: { width: 34, height: 34, alignItems: "center", justifyContent: "center", borderRadius: radius.tile },
  done: { borderWidth: size.outline, borderColor: colors.success, backgroundColor: colors.successTint },
  notDone: { backgroundColor: colors.surfaceRaised },
  unscheduled: { backgroundColor: colors.surface },
  todayDot: { width: 4, height: 4, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
