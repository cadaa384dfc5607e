import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressCircle } from "react-native-progress/Circle";
import { useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useColors } from "../theme/colorContext";
import { radius } from "../theme/metrics";
import type { ColorToken } from "../theme/themes";

interface ProgressRingProps {
  /** What a screen reader says in place of the ring and its children. */
  label: string;
  /** The filled fraction. A value above 1 draws a full ring. */
  progress: number;
  diameter: number;
  thickness: number;
  color: ColorToken;
  children: ReactNode;
}

export function ProgressRing({
  label,
  progress,
  diameter,
  thickness,
  color,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const shownProgress = useAnimatedNumber(Math.min(progress, 1));
  return (
    <View accessible role="img" aria-label={label}>
      <View style={[styles.layer, { borderWidth: thickness, borderColor: colors.progressTrack }]} />
      <ProgressCircle
        progress={shownProgress}
        size={diameter}
        thickness={thickness}
        color={colors[color]}
        borderWidth={0}
        // A round cap would draw a dot at zero.
        strokeCap={shownProgress > 0 ? "round" : "butt"}
      />
      <View style={styles.layer}>{children}</View>
    </View>
  );
}

/** Eases to `target`, or jumps to it under Reduce Motion. */
function useAnimatedNumber(target: number): number {
  const animatedValue = useSharedValue(target);
  const [value, setValue] = useState(target);
  useEffect(() => animatedValue.set(withTiming(target)), [animatedValue, target]);
  useAnimatedReaction(
    () => animatedValue.get(),
    currentValue => scheduleOnRN(setValue, currentValue),
  );
  return value;
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
