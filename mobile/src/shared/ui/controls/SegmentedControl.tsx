import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../display/AppText";
import { defineStyles } from "../theme/colorContext";
import { radius, size, space } from "../theme/metrics";
import { Touchable } from "./Touchable";

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useLocalStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="small" weight="semibold" color={isSelected ? "text" : "textMuted"} isCompact>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useLocalStyles = defineStyles(colors => ({
  track: { flexDirection: "row", padding: TRACK_PADDING, borderRadius: radius.input, backgroundColor: colors.surface },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: size.touchTarget - 2 * TRACK_PADDING,
    paddingHorizontal: space.xs,
    borderRadius: radius.input - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
