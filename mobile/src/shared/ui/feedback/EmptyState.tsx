import type { ReactElement } from "react";
import { View } from "react-native";
import { AppButton } from "../controls/AppButton";
import { AppText } from "../display/AppText";
import { Icon, type IconName } from "../display/Icon";
import { defineStyles } from "../theme/colorContext";
import { radius, space } from "../theme/metrics";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** An empty, offline or error state: what belongs here and what to do next. It centers itself in the free space. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useLocalStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="small" color="textMuted" isCentered>
        {message}
      </AppText>
      {action && <AppButton {...action} style={styles.button} />}
    </View>
  );
}

const useLocalStyles = defineStyles(colors => ({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.xs, padding: space.md },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  button: { marginTop: space.sm },
}));
