import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDayPicker, useSelectedDate } from "@/entities/diary/ui";
import { ConnectionIndicator } from "@/features/sync-status";
import { useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { AppText, Icon, IconButton, size, space, Touchable } from "@/shared/ui";
import { WeekStrip } from "./WeekStrip";

export function TodayHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { selectedDate, selectDate } = useSelectedDate();
  const today = useToday();
  const openDayPicker = useDayPicker();
  const month = formatDate(selectedDate, "month");

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.side}>
          {selectedDate !== today && (
            <IconButton icon="today-outline" label={t("today.backToToday")} onPress={() => selectDate(today)} />
          )}
          <ConnectionIndicator />
        </View>
        <Touchable
          aria-label={t("today.openCalendar", { month })}
          onPress={() => openDayPicker(selectedDate, selectDate)}
          style={styles.month}
        >
          <AppText weight="semibold" numberOfLines={1} isCompact style={styles.monthText}>
            {month}
          </AppText>
          <Icon name="chevron-down" size={16} color="textMuted" />
        </Touchable>
        <View style={[styles.side, styles.trailingSide]}>
          <IconButton icon="search" label={t("diarySearch.searchLabel")} onPress={() => router.navigate("/search")} />
        </View>
      </View>
      <WeekStrip selectedDate={selectedDate} onSelectDate={selectDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 10 },
  titleRow: { flexDirection: "row", alignItems: "center", paddingHorizontal: 6, paddingTop: 6 },
  side: { flex: 1, flexDirection: "row", minWidth: 2 * size.touchTarget },
  trailingSide: { justifyContent: "flex-end" },
  month: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: space.xs, minHeight: size.touchTarget },
  monthText: { flexShrink: 1, fontSize: 17 },
});
