import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { getFoodEmoji } from "@/shared/lib/foodEmoji";
import { useColors } from "../theme/colorContext";
import { radius } from "../theme/metrics";

interface FoodTileProps {
  name: string;
  isLarge?: boolean;
}

export function FoodTile({ name, isLarge = false }: FoodTileProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isLarge ? colors.accentTint : colors.surface;
  return (
    <View aria-hidden style={[styles.tile, isLarge && styles.largeTile, { backgroundColor }]}>
      <Text allowFontScaling={false} style={{ fontSize: isLarge ? 48 : 22, color: colors.text }}>
        {getFoodEmoji(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 42, height: 42, borderRadius: radius.tile, alignItems: "center", justifyContent: "center" },
  largeTile: { width: 88, height: 88, borderRadius: radius.sheet },
});
