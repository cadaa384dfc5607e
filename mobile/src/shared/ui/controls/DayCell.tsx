import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { AppText } from "../display/AppText";
import { defineStyles } from "../theme/colorContext";
import { radius, size } from "../theme/metrics";
import { Touchable } from "./Touchable";

interface DayCellProps {
  date: CalendarDate;
  isSelected: boolean;
  hasEntries: boolean;
  showsWeekday?: boolean;
  onPress: (date: CalendarDate) => void;
}

/** One day of the week strip or the calendar. The selected day is outlined, and today has the accent color. */
export function DayCell({ date, isSelected, hasEntries, showsWeekday = false, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const styles = useLocalStyles();
  const isAccented = useToday() === date || isSelected;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, "full")}
      accessibilityHint={hasEntries ? t("common.hasEntries") : undefined}
      onPress={() => onPress(date)}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      {showsWeekday && (
        <AppText variant="caption" color={isAccented ? "accent" : "textMuted"} isCompact numberOfLines={1}>
          {formatDate(date, "weekday")}
        </AppText>
      )}
      <AppText weight="semibold" color={isAccented ? "accent" : "text"} isCompact>
        {formatNumber(Number(date.slice(-2)))}
      </AppText>
      <View style={[styles.dot, hasEntries && styles.visibleDot]} />
    </Touchable>
  );
}

const useLocalStyles = defineStyles(colors => ({
  cell: {
    width: "100%",
    maxWidth: size.touchTarget + 2,
    minHeight: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: 5,
    paddingBottom: 3,
    borderRadius: radius.input,
    borderWidth: size.outline,
    borderColor: colors.background,
  },
  selectedCell: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
  visibleDot: { backgroundColor: colors.energy },
}));
