import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";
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
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="img" aria-label={label}>
      <View style={[styles.layer, { borderWidth: thickness, borderColor: colors.progressTrack }]} />
      <Circle
        animated={!isMotionReduced}
        progress={Math.min(progress, 1)}
        size={diameter}
        thickness={thickness}
        color={colors[color]}
        borderWidth={0}
        // A round cap would draw a dot at zero.
        strokeCap={progress > 0 ? "round" : "butt"}
      />
      <View style={styles.layer}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
