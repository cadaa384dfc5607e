import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, RowGroup, SectionLabel, space, type IconName } from "@/shared/ui";

interface ReminderSectionProps {
  icon: IconName;
  title: string;
  /** Muted text under the rows. */
  note?: string;
  children: ReactNode;
}

export function ReminderSection({ icon, title, note, children }: ReminderSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel icon={icon} title={title} />
      <RowGroup>{children}</RowGroup>
      {note !== undefined && (
        <AppText variant="small" color="textMuted" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingTop: space.sm },
  note: { paddingHorizontal: space.gutter },
});
