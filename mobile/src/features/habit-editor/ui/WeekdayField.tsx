import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EVERY_WEEKDAY, formatWeekday, listWeekdaysInLocaleOrder } from "@/entities/habit";
import { useFormatter } from "@/shared/i18n";
import {
  AppText,
  defineStyles,
  ErrorText,
  radius,
  SectionLabel,
  size,
  space,
  TextButton,
  Touchable,
} from "@/shared/ui";

interface WeekdayFieldProps {
  weekdays: readonly number[];
  error: string | undefined;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayField({ weekdays, error, onChange }: WeekdayFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useLocalStyles();

  function toggleWeekday(toggledWeekday: number): void {
    onChange(EVERY_WEEKDAY.filter(weekday => weekdays.includes(weekday) !== (weekday === toggledWeekday)));
  }

  return (
    <View style={styles.field}>
      <SectionLabel icon="calendar-outline" title={t("habits.days")}>
        <TextButton label={t("habits.everyDay")} onPress={() => onChange(EVERY_WEEKDAY)} />
      </SectionLabel>
      <View role="group" aria-label={t("habits.days")} style={styles.row}>
        {listWeekdaysInLocaleOrder(formatter).map(weekday => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday, "weekdayName", formatter)}
              hitSlop={space.xs}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <AppText variant="small" weight="semibold" color={isSelected ? "accent" : "text"} isCompact>
                {formatWeekday(weekday, "weekdayInitial", formatter)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const useLocalStyles = defineStyles(colors => ({
  field: { gap: space.xs },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: space.xs },
  day: {
    flex: 1,
    maxWidth: size.control,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: size.outline,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedDay: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
