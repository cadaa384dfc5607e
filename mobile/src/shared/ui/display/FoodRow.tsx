import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View, type AccessibilityProps } from "react-native";
import { Touchable } from "../controls/Touchable";
import { defineStyles } from "../theme/colorContext";
import { space } from "../theme/metrics";
import type { ColorToken } from "../theme/themes";
import { AppText } from "./AppText";
import { FoodTile } from "./FoodTile";

interface FoodRowProps extends Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction"> {
  name: string;
  detail: string;
  detailColor?: ColorToken;
  /** Text or an icon at the end of the pressable area. */
  value?: ReactNode;
  /** A separate control after the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
}

export function FoodRow({
  name,
  detail,
  detailColor = "textMuted",
  value,
  action,
  onPress,
  ...accessibilityProps
}: FoodRowProps): ReactElement {
  const styles = useLocalStyles();
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      <FoodTile name={name} />
      <View style={styles.texts}>
        <AppText weight="medium" numberOfLines={Math.ceil(2 * fontScale)}>
          {name}
        </AppText>
        {detail !== "" && (
          <AppText variant="small" color={detailColor} numberOfLines={Math.ceil(3 * fontScale)}>
            {detail}
          </AppText>
        )}
      </View>
      {value}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const useLocalStyles = defineStyles(colors => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, backgroundColor: colors.background },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: 10 },
  texts: { flex: 1 },
}));
