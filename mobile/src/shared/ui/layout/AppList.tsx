import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type Ref, type RefObject } from "react";
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from "react-native";
import { space } from "../theme/metrics";

const REMOVED_ROW_MESSAGE = "index out of bounds, not enough layouts";

interface AppListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to its first row when this value changes, as for the results of a new query. */
  resetKey?: unknown;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A FlashList inside the gutter. Its rows take taps while the keyboard is open, and scrolling closes the keyboard. */
export function AppList<Item>({ resetKey, ref, ...props }: AppListProps<Item>): ReactElement {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, resetKey]);

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

/**
 * A row's layout event can arrive after the data has shrunk past its index, and FlashList 2.0.2 then throws. That row
 * is gone, so this cell drops the event.
 */
function ListCell({ ref, style, onLayout, children }: ViewProps & { ref?: Ref<View> }): ReactElement {
  function reportLayout(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes(REMOVED_ROW_MESSAGE)) {
        throw error;
      }
    }
  }

  return (
    <View ref={ref} style={style} onLayout={reportLayout}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
