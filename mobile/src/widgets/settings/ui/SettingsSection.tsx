import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SectionLabel, space } from "@/shared/ui";

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
