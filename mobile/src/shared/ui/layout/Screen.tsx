import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { defineStyles } from "../theme/colorContext";
import { space } from "../theme/metrics";

interface ScreenProps {
  header?: ReactNode;
  /** The main buttons. They stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Set on tab screens, whose tab bar already clears the home indicator. */
  hasTabBar?: boolean;
  children: ReactNode;
}

interface ScrollScreenProps extends ScreenProps {
  /** The height that stays visible below the focused field. */
  keyboardClearance?: number;
}

/** A screen whose content scrolls inside the gutter and keeps the focused field above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  hasTabBar = false,
  keyboardClearance = 2 * space.xl,
  children,
}: ScrollScreenProps): ReactElement {
  const styles = useLocalStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + keyboardClearance}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View onLayout={event => setFooterHeight(event.nativeEvent.layout.height)} style={styles.footer}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** A screen whose child is a list that scrolls by itself and sets its own gutter. It shrinks above the keyboard. */
export function ListScreen({ header, footer, hasTabBar = false, children }: ScreenProps): ReactElement {
  const styles = useLocalStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {header}
        <View style={styles.screen}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useLocalStyles = defineStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.md,
    backgroundColor: colors.background,
  },
}));
