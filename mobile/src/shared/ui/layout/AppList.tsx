import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useLayoutEffect, useRef, type ReactElement, type Ref, type RefObject } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "../theme/metrics";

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
 * A FlashList cell that reports each layout event under its current index. An event can arrive after the cell has been
 * recycled, and FlashList 2.0.2 throws if the previous index is past the end of the filtered data.
 */
function ListCell({ ref, style, onLayout, children }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={event => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
