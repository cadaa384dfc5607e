import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, defineStyles, Icon, radius, size, space } from "@/shared/ui";

export function FileHeading({ title, fileName }: { title: string; fileName: string }): ReactElement {
  const styles = useLocalStyles();
  return (
    // A preview may hold no control, and a keyboard can scroll it only through a focusable element.
    <View tabIndex={0} style={styles.row}>
      <View style={styles.tile}>
        <Icon name="document-text" size={26} color="accent" />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="small" color="textMuted" numberOfLines={2}>
          {fileName}
        </AppText>
      </View>
    </View>
  );
}

const useLocalStyles = defineStyles(colors => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingTop: space.xs },
  tile: {
    width: size.control,
    height: size.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.input,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1 },
}));
