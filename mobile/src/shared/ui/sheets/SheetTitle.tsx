import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../display/AppText";
import { FoodTile } from "../display/FoodTile";
import { space } from "../theme/metrics";

interface SheetTitleProps {
  title: string;
  detail?: string;
  /** Adds the tile of this food before the title. */
  foodName?: string;
  /** A trailing action. */
  children?: ReactNode;
}

export function SheetTitle({ title, detail, foodName, children }: SheetTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      {foodName !== undefined && <FoodTile name={foodName} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1 },
});
