import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, Logo, ScrollScreen, space, TextButton } from "@/shared/ui";

const TALL_WINDOW_HEIGHT = 700;
/** Keeps the submit button, which follows the last field, above the keyboard. */
const SUBMIT_BUTTON_CLEARANCE = 170;

interface AccountFormFrameProps {
  title: string;
  subtitle: string;
  /** The way to the other screen, at the bottom. */
  alternative: { question: string; label: string; onPress: () => void };
  children: ReactNode;
}

export function AccountFormFrame({ title, subtitle, alternative, children }: AccountFormFrameProps): ReactElement {
  const isTallWindow = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  return (
    <ScrollScreen keyboardClearance={SUBMIT_BUTTON_CLEARANCE}>
      <View style={[styles.content, isTallWindow && styles.tallContent]}>
        <Logo />
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textMuted">{subtitle}</AppText>
        </View>
        {children}
      </View>
      <View style={styles.alternative}>
        <AppText variant="small" color="textMuted">
          {alternative.question}
        </AppText>
        <TextButton label={alternative.label} onPress={alternative.onPress} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.sm, paddingTop: space.xl },
  tallContent: { paddingTop: 2 * space.xxl },
  introduction: { gap: 6, marginVertical: space.md },
  alternative: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center", columnGap: 6 },
});
