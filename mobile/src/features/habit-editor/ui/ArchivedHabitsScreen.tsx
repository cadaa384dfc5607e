import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { describeWeekdays, listArchivedHabits } from "@/entities/habit";
import { openHabitEditor } from "@/entities/habit/ui";
import type { Habit } from "@/shared/api";
import { useAccountSession, useRecords } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import {
  attemptWrite,
  closeScreen,
  EmptyState,
  Footnote,
  MenuRow,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  space,
  TextButton,
} from "@/shared/ui";
import { toggleArchived } from "./toggleArchived";

export function ArchivedHabitsScreen(): ReactElement {
  const { t } = useTranslation();
  const habits = useRecords(useShallow(listArchivedHabits));
  return (
    <ScrollScreen header={<ScreenHeader dismissal="back" title={t("habits.archivedTitle")} />}>
      {habits.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title={t("habits.archivedEmptyTitle")}
          message={t("habits.archivedEmptyMessage")}
          action={{ label: t("habits.backToHabits"), onPress: closeScreen }}
        />
      ) : (
        <>
          <RowGroup>
            {habits.map(habit => (
              <ArchivedHabitRow key={habit.id} habit={habit} />
            ))}
          </RowGroup>
          <Footnote text={t("habits.archivedNote")} />
        </>
      )}
    </ScrollScreen>
  );
}

function ArchivedHabitRow({ habit }: { habit: Habit }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const session = useAccountSession();
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <MenuRow
          label={habit.name}
          detail={describeWeekdays(habit.weekdays, formatter)}
          onPress={() => openHabitEditor(habit.id)}
        />
      </View>
      <TextButton
        label={t("habits.restore")}
        accessibleLabel={t("habits.restoreNamed", { name: habit.name })}
        onPress={() => attemptWrite(() => toggleArchived(session, habit))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  link: { flex: 1 },
});
