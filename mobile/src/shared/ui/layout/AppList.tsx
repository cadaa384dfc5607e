import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, type ReactElement, type Ref } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "../theme/metrics";

/** A FlashList inside the gutter. Its rows take taps while the keyboard is open, and scrolling closes the keyboard. */
export function AppList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      // New data, such as the results of a new query, starts at its first row and not at the row that was visible.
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
