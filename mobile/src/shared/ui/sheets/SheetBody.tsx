import { useRef, type ReactElement, type ReactNode } from "react";
import { Platform, ScrollView, StyleSheet, TextInput, View } from "react-native";
import { space } from "../theme/metrics";

interface SheetBodyProps {
  /** The main buttons. They stay visible while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The standard content of a sheet: a padded column that scrolls when it does not fit. */
export function SheetBody({ footer, children }: SheetBodyProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  /** The keyboard shrinks the sheet after a field gains focus. Android then scrolls to the field, and iOS does not. */
  function revealFocusedInput(viewportHeight: number): void {
    if (Platform.OS !== "ios" || !contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(y + height + space.gutter - viewportHeight, 0), animated: false });
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={event => revealFocusedInput(event.nativeEvent.layout.height)}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
        >
          {children}
        </View>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  contentAboveFooter: { paddingBottom: space.sm },
  footer: { gap: space.sm, padding: space.gutter, paddingTop: space.sm },
});
