import { revalidateLogic } from "@tanstack/react-form";
import { useMemo, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { saveGoals, type GoalValues } from "@/entities/account";
import { useAccountSession, useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { AppButton, SheetBody, SheetTitle, useAppForm, useSheetDiscardGuard, useWriteOnce } from "@/shared/ui";
import { createGoalFormValues, createGoalsSchema, GOAL_GROUPS, type GoalGroup } from "../model/goalFields";

interface GoalSheetProps {
  group: GoalGroup;
  goals: GoalValues;
  closeSheet: () => void;
}

export function GoalSheet({ group, goals, closeSheet }: GoalSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const session = useAccountSession();
  const writeOnce = useWriteOnce();
  const schema = useMemo(() => createGoalsSchema(formatter), [formatter]);
  const inputRefs = useRef<(TextInput | null)[]>([]);
  const today = useToday();
  const hasEarlierGoals = session.store.listRecords("goals").some(({ id }) => id < today);
  const goalNames = GOAL_GROUPS[group];
  const fieldProps = {
    kcal: { label: t("common.calories"), unit: t("common.kcal") },
    proteinG: { label: t("common.protein"), unit: t("common.gram") },
    fatG: { label: t("common.fat"), unit: t("common.gram") },
    carbsG: { label: t("common.carbs"), unit: t("common.gram") },
    waterMl: { label: t("settings.water"), unit: formatter.volumeUnit.symbol },
  };

  function saveAndClose(newGoals: GoalValues): void {
    saveGoals(session, Object.fromEntries(goalNames.map(name => [name, newGoals[name]])));
    closeSheet();
  }

  const form = useAppForm({
    defaultValues: createGoalFormValues(goals, formatter),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => writeOnce(() => saveAndClose(schema.parse(value))),
  });
  useSheetDiscardGuard(() => !form.state.isDefaultValue);

  function advanceFromField(index: number): void {
    const nextInput = inputRefs.current[index + 1];
    if (nextInput) {
      nextInput.focus();
    } else {
      void form.handleSubmit();
    }
  }

  return (
    <SheetBody footer={<AppButton label={t("common.save")} onPress={form.handleSubmit} />}>
      <SheetTitle
        title={t(`settings.goalTitles.${group}`)}
        detail={t(hasEarlierGoals ? "settings.goalsApplyFromToday" : "settings.goalsApplyToAllDays")}
      />
      {goalNames.map((name, index) => (
        <form.AppField key={name} name={name}>
          {field => (
            <field.NumberField
              {...fieldProps[name]}
              autoFocus={index === 0}
              ref={input => {
                inputRefs.current[index] = input;
              }}
              enterKeyHint={index < goalNames.length - 1 ? "next" : "done"}
              submitBehavior="submit"
              onSubmitEditing={() => advanceFromField(index)}
            />
          )}
        </form.AppField>
      ))}
    </SheetBody>
  );
}
