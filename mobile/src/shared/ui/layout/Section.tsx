import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../display/AppText";
import type { IconName } from "../display/Icon";
import { SectionLabel } from "../display/SectionLabel";
import { space } from "../theme/metrics";

interface SectionProps {
  title: string;
  icon?: IconName;
  children: ReactNode;
}

/** Content under a label. The label is closer to its content than to the preceding section. */
export function Section({ title, icon, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel icon={icon} title={title} />
      {children}
    </View>
  );
}

/** Muted text under a `RowGroup`, aligned with its rows. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="small" color="textMuted" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingTop: space.xs },
  footnote: { paddingHorizontal: space.gutter },
});
