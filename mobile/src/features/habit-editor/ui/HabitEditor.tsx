import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useState, type ComponentType, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { deleteHabit, EVERY_WEEKDAY, saveHabit, type HabitValues } from "@/entities/habit";
import type { Habit } from "@/shared/api";
import { useAccountSession } from "@/shared/context";
import type { TimeOfDay } from "@/shared/lib/localTime";
import {
  AppButton,
  AppText,
  closeScreen,
  MenuRow,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  space,
  useAppForm,
  useDiscardGuard,
  useSheets,
  useWriteOnce,
} from "@/shared/ui";
import { habitSchema } from "../model/habitSchema";
import { toggleArchived } from "./toggleArchived";
import { WeekdayField } from "./WeekdayField";

interface HabitEditorProps {
  /** The habit as it was when the screen opened, or undefined for a new one. */
  habit: Habit | undefined;
  ReminderField: ComponentType<{ time: TimeOfDay | undefined; onChange: (time: TimeOfDay | undefined) => void }>;
}

export function HabitEditor({ habit, ReminderField }: HabitEditorProps): ReactElement {
  const { t } = useTranslation();
  const { openConfirmation } = useSheets();
  const session = useAccountSession();
  const writeOnce = useWriteOnce();
  const [defaultValues] = useState<HabitValues>({
    name: habit?.name ?? "",
    weekdays: habit?.weekdays ?? EVERY_WEEKDAY,
    reminderTime: habit?.reminderTime,
  });
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: habitSchema },
    // Archiving and restoring submit the form too, so that they keep the user's edits.
    onSubmitMeta: { togglesArchived: false },
    onSubmit: ({ value, meta }) => writeAndClose(() => saveValues(habitSchema.parse(value), meta.togglesArchived)),
  });
  const disableDiscardGuard = useDiscardGuard(useStore(form.store, state => !state.isDefaultValue));

  function saveValues(values: HabitValues, togglesArchived: boolean): void {
    saveHabit(session, habit?.id ?? session.createId(), values);
    if (habit && togglesArchived) {
      toggleArchived(session, { ...habit, ...values });
    }
  }

  function writeAndClose(write: () => void): void {
    writeOnce(() => {
      write();
      disableDiscardGuard();
      closeScreen();
    });
  }

  function confirmDeletion({ id, name }: Habit): void {
    openConfirmation({
      title: t("habits.deleteTitle"),
      message: t("habits.deleteMessage", { name }),
      confirmLabel: t("common.delete"),
      onConfirm: () => writeAndClose(() => deleteHabit(session, id)),
    });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader dismissal="close" title={t(habit ? "habits.editTitle" : "habits.newTitle")} />}
      footer={<AppButton label={t("habits.save")} onPress={form.handleSubmit} />}
    >
      <form.AppField name="name">
        {field => (
          <field.TextField
            label={t("common.name")}
            placeholder={t("habits.namePlaceholder")}
            autoFocus={!habit}
            enterKeyHint="done"
          />
        )}
      </form.AppField>
      <form.Field name="weekdays">
        {({ state, handleChange }) => (
          <>
            <WeekdayField weekdays={state.value} error={state.meta.errors[0]?.message} onChange={handleChange} />
            {habit && !state.meta.isDefaultValue && (
              <AppText variant="small" color="textMuted">
                {t("habits.scheduleChangeNote")}
              </AppText>
            )}
          </>
        )}
      </form.Field>
      <form.Field name="reminderTime">
        {({ state, handleChange }) => <ReminderField time={state.value} onChange={handleChange} />}
      </form.Field>
      {habit && (
        <View style={styles.actions}>
          <RowGroup>
            <MenuRow
              icon={habit.archived ? "arrow-undo-outline" : "archive-outline"}
              iconColor="text"
              label={t(habit.archived ? "habits.restoreHabit" : "habits.archive")}
              onPress={() => form.handleSubmit({ togglesArchived: true })}
            />
            <MenuRow
              icon="trash-outline"
              label={t("habits.delete")}
              isDestructive
              onPress={() => confirmDeletion(habit)}
            />
          </RowGroup>
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: space.md },
});
