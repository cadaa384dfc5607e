import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getStreak } from "@/entities/habit";
import type { Habit } from "@/shared/api";
import { useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { AppText, Icon, space, useIsNarrowLayout } from "@/shared/ui";
import { useHabitChecks } from "../model/useHabitChecks";

/** The current streak of `habit`. It is counted again only when the habit, its checks or the date change. */
export const StreakBadge = memo(function StreakBadge({ habit }: { habit: Habit }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const today = useToday();
  const count = useHabitChecks(habit.id, store => getStreak(store, habit, today));
  const isNarrowLayout = useIsNarrowLayout();
  const formattedCount = formatNumber(count);
  const streak = t("habits.streak", { count, formattedCount });
  return (
    <View accessible role="img" aria-label={t("habits.streakLabel", { streak })} style={styles.badge}>
      <Icon name={count > 0 ? "flame" : "flame-outline"} size={16} color={count > 0 ? "energy" : "textMuted"} />
      <AppText variant="small" weight="semibold" color={count > 0 ? "text" : "textMuted"} isCompact>
        {isNarrowLayout ? formattedCount : streak}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", gap: space.xs, marginStart: space.sm },
});
