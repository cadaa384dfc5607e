import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getGoals } from "@/entities/account";
import {
  calculateWaterProgress,
  getWaterTotalMl,
  listWaterEntries,
  logWater,
  WATER_PRESETS_ML,
} from "@/entities/water";
import { useAccountSession, useRecords } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import {
  AppText,
  attemptWrite,
  defineStyles,
  Icon,
  IconButton,
  Panel,
  playLightHaptic,
  ProgressRing,
  radius,
  size,
  space,
  Touchable,
  useIsNarrowLayout,
  useSheets,
} from "@/shared/ui";
import { CustomWaterSheet } from "./CustomWaterSheet";
import { useWaterRemoval } from "./useWaterRemoval";

export function WaterCard({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatVolume, unitSystem, volumeUnit } = useFormatter();
  const { store } = useAccountSession();
  const styles = useLocalStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const removeWaterEntry = useWaterRemoval();
  const totalMl = useRecords(records => getWaterTotalMl(records, date));
  const goalMl = useRecords(records => getGoals(records, date).waterMl);
  const { percent, isGoalReached } = calculateWaterProgress(totalMl, goalMl, unitSystem);

  function removeLastEntry(): void {
    const lastEntry = listWaterEntries(store, date).at(-1);
    if (lastEntry) {
      removeWaterEntry(lastEntry);
    }
  }

  return (
    <Panel style={styles.card}>
      <View style={styles.summary}>
        <ProgressRing
          label={t("water.summary", { total: formatVolume(totalMl), goal: formatVolume(goalMl), percent })}
          progress={percent / 100}
          diameter={66}
          thickness={7}
          color="water"
        >
          <AppText variant={percent < 100 ? "small" : "caption"} weight="semibold" isCompact>
            {t("water.percent", { percent: formatNumber(percent) })}
          </AppText>
        </ProgressRing>
        <View style={styles.details}>
          <View style={styles.totalRow}>
            <Icon name={isGoalReached ? "checkmark-circle" : "water"} size={16} color="water" />
            <AppText weight="semibold" style={styles.total}>
              {formatNumber(totalMl / volumeUnit.size)}
              <AppText variant="small" color="textMuted">{` /\u00a0${formatVolume(goalMl)}`}</AppText>
            </AppText>
            {totalMl > 0 && (
              <View style={styles.undoButton}>
                <IconButton
                  icon="arrow-undo-outline"
                  variant="muted"
                  isEndAligned
                  label={t("water.undoLast")}
                  onPress={removeLastEntry}
                />
              </View>
            )}
          </View>
          {!isNarrowLayout && <WaterButtons date={date} />}
        </View>
      </View>
      {isNarrowLayout && <WaterButtons date={date} />}
    </Panel>
  );
}

function WaterButtons({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { formatVolume, unitSystem } = useFormatter();
  const { openSheet } = useSheets();
  const session = useAccountSession();
  const styles = useLocalStyles();

  function addWater(ml: number): void {
    logWater(session, date, ml);
    playLightHaptic();
  }

  function openCustomSheet(): void {
    openSheet(t("water.addTitle"), closeSheet => (
      <CustomWaterSheet
        date={date}
        onSubmit={ml => {
          addWater(ml);
          closeSheet();
        }}
      />
    ));
  }

  return (
    <View style={styles.buttons}>
      {WATER_PRESETS_ML[unitSystem].map(ml => (
        <WaterButton key={ml} label={`+${formatVolume(ml)}`} onPress={() => attemptWrite(() => addWater(ml))} />
      ))}
      <WaterButton label={t("water.custom")} onPress={openCustomSheet} />
    </View>
  );
}

function WaterButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useLocalStyles();
  return (
    <Touchable hitSlop={{ top: space.xs, bottom: space.xs }} onPress={onPress} style={styles.button}>
      <AppText variant="small" weight="semibold" color="water">
        {label}
      </AppText>
    </Touchable>
  );
}

const useLocalStyles = defineStyles(colors => ({
  card: { gap: space.md, paddingVertical: space.md },
  summary: { flexDirection: "row", alignItems: "center", gap: 14 },
  details: { flex: 1, gap: space.sm },
  totalRow: { flexDirection: "row", alignItems: "center", gap: space.xs },
  total: { flex: 1 },
  undoButton: { marginVertical: -11 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  button: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: size.touchTarget - 2 * space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.waterTint,
  },
}));
