import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { defineStyles } from "../theme/colorContext";
import { radius, space } from "../theme/metrics";

/** A rounded surface. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useLocalStyles();
  return <View style={[styles.panel, style]} {...viewProps} />;
}

/** A panel of rows with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useLocalStyles();
  return (
    <Panel style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.groupSeparator} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

/** The line between two rows of a list that has no panel. */
export function RowSeparator(): ReactElement {
  const styles = useLocalStyles();
  return <View style={styles.separator} />;
}

const useLocalStyles = defineStyles(colors => ({
  panel: { padding: space.gutter, borderRadius: radius.card, backgroundColor: colors.surface },
  group: { paddingVertical: 0 },
  groupSeparator: { height: 1, backgroundColor: colors.progressTrack },
  separator: { height: 1, backgroundColor: colors.divider },
}));
