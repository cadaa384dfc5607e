import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { listActiveHabits, listArchivedHabits } from "@/entities/habit";
import { openHabitEditor } from "@/entities/habit/ui";
import { useRecords, useToday } from "@/shared/context";
import {
  AppText,
  EmptyState,
  IconButton,
  MenuRow,
  ProgressBar,
  ScrollScreen,
  Section,
  space,
  TabHeader,
} from "@/shared/ui";
import { useDayStatuses } from "../model/useDayStatuses";
import { HabitCard } from "./HabitCard";

export function HabitsScreen(): ReactElement {
  const { t } = useTranslation();
  const habits = useRecords(useShallow(listActiveHabits));
  const archivedCount = useRecords(store => listArchivedHabits(store).length);
  const { statuses, doneCount } = useDayStatuses(habits, useToday());
  const scheduledHabits = habits.filter((_habit, index) => statuses[index] !== "unscheduled");
  const unscheduledHabits = habits.filter((_habit, index) => statuses[index] === "unscheduled");

  return (
    <ScrollScreen
      hasTabBar
      header={
        <TabHeader title={t("habits.title")}>
          <IconButton icon="add" variant="tinted" label={t("habits.add")} onPress={openHabitEditor} />
        </TabHeader>
      }
    >
      {habits.length === 0 ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title={t(archivedCount > 0 ? "habits.noActiveTitle" : "habits.emptyTitle")}
          message={t("habits.emptyMessage")}
          action={{ label: t("habits.newTitle"), icon: "add", onPress: openHabitEditor }}
        />
      ) : (
        <TodayProgress doneCount={doneCount} habitCount={scheduledHabits.length} />
      )}
      {scheduledHabits.map(habit => (
        <HabitCard key={habit.id} habit={habit} />
      ))}
      {unscheduledHabits.length > 0 && (
        <Section title={t("habits.notToday")}>
          <View style={styles.cards}>
            {unscheduledHabits.map(habit => (
              <HabitCard key={habit.id} habit={habit} />
            ))}
          </View>
        </Section>
      )}
      {archivedCount > 0 && (
        <View style={styles.archiveLink}>
          <MenuRow
            icon="archive-outline"
            label={t("habits.archivedLink", { count: archivedCount })}
            hasChevron
            onPress={() => router.navigate("/archived-habits")}
          />
        </View>
      )}
    </ScrollScreen>
  );
}

function TodayProgress({ doneCount, habitCount }: { doneCount: number; habitCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <AppText variant="small" color="textMuted">
        {habitCount > 0 ? t("habits.doneToday", { doneCount, habitCount }) : t("habits.nothingPlannedToday")}
      </AppText>
      {habitCount > 0 && <ProgressBar progress={doneCount / habitCount} color="success" />}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  cards: { gap: space.md },
  archiveLink: { paddingHorizontal: space.gutter },
});
