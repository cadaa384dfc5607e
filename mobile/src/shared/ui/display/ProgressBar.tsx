import type { ReactElement } from "react";
import { Bar } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";
import { useColors } from "../theme/colorContext";
import type { ColorToken } from "../theme/themes";

interface ProgressBarProps {
  /** The filled fraction. A value above 1 draws a full bar. */
  progress: number;
  color: ColorToken;
}

/** A decorative bar. The text beside it states the value. */
export function ProgressBar({ progress, color }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Bar
      animated={!isMotionReduced}
      progress={progress}
      width={null}
      height={6}
      borderWidth={0}
      color={colors[color]}
      unfilledColor={colors.progressTrack}
    />
  );
}
