import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Logo, ScrollScreen, space, TextButton, useIsShortLayout } from "@/shared/ui";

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
  const isShortLayout = useIsShortLayout();
  return (
    <ScrollScreen keyboardClearance={SUBMIT_BUTTON_CLEARANCE}>
      <View style={[styles.content, !isShortLayout && styles.tallContent]}>
        <Logo size={isShortLayout ? 52 : 76} />
        <View style={styles.introduction}>
          <AppText role="heading" variant="title" isCompact style={isShortLayout && styles.smallTitle}>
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
  smallTitle: { fontSize: 26, lineHeight: 32 },
  introduction: { gap: 6, marginVertical: space.md },
  alternative: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center", columnGap: 6 },
});
