import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeWeekdays, getDayStatus, setHabitDone } from "@/entities/habit";
import { openHabitEditor } from "@/entities/habit/ui";
import type { Habit } from "@/shared/api";
import { useAccountSession, useToday } from "@/shared/context";
import { joinDetails, useFormatter } from "@/shared/i18n";
import { AppText, attemptWrite, CheckCircle, Panel, size, space, Touchable } from "@/shared/ui";
import { useHabitChecks } from "../model/useHabitChecks";
import { RecentDays } from "./RecentDays";
import { StreakBadge } from "./StreakBadge";

export const HabitCard = memo(function HabitCard({ habit }: { habit: Habit }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const session = useAccountSession();
  const today = useToday();
  const status = useHabitChecks(habit.id, store => getDayStatus(store, habit, today));
  const { name, weekdays, reminderTime } = habit;
  const detail = joinDetails(describeWeekdays(weekdays, formatter), reminderTime && formatter.formatTime(reminderTime));

  return (
    <Panel style={styles.card}>
      <View style={styles.header}>
        {status !== "unscheduled" && (
          <CheckCircle
            label={name}
            isChecked={status === "done"}
            onChange={isDone => attemptWrite(() => setHabitDone(session, habit, today, isDone))}
          />
        )}
        <Touchable
          aria-label={t("habits.editNamed", { name })}
          accessibilityHint={detail}
          onPress={() => openHabitEditor(habit.id)}
          style={styles.texts}
        >
          <AppText weight="semibold">{name}</AppText>
          <AppText variant="small" color="textMuted">
            {detail}
          </AppText>
        </Touchable>
        <StreakBadge habit={habit} />
      </View>
      <RecentDays habit={habit} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.md, paddingBottom: space.sm },
  header: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, justifyContent: "center", minHeight: size.touchTarget },
});
