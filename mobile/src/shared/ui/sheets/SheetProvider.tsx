import { createContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, Keyboard, Linking, StyleSheet, View } from "react-native";
import { createStore, useStore, type StoreApi } from "zustand";
import { ElevationContext } from "../theme/colorContext";
import { SHEET_ANIMATION_MS, SheetFrame } from "./SheetFrame";

/** Opens a sheet above the current screen or sheet. `label` is its accessible name. */
export type OpenSheet = (label: string, renderContent: (closeSheet: () => void) => ReactNode) => void;

interface Sheet {
  id: number;
  label: string;
  content: ReactNode;
  isOpen: boolean;
  closeSheet: () => void;
}

interface SheetStack {
  sheets: readonly Sheet[];
  openSheet: OpenSheet;
}

export const OpenSheetContext = createContext<OpenSheet | undefined>(undefined);

function createSheetStack(): StoreApi<SheetStack> {
  let lastId = 0;
  return createStore<SheetStack>(set => ({
    sheets: [],
    openSheet(label, renderContent) {
      const id = ++lastId;

      function closeSheet(): void {
        Keyboard.dismiss();
        set(({ sheets }) => ({ sheets: sheets.map(sheet => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)) }));
        setTimeout(
          () => set(({ sheets }) => ({ sheets: sheets.filter(sheet => sheet.id !== id) })),
          SHEET_ANIMATION_MS,
        );
      }

      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(label);
      const newSheet = { id, label, content: renderContent(closeSheet), isOpen: true, closeSheet };
      set(({ sheets }) => ({ sheets: [...sheets, newSheet] }));
    },
  }));
}

export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheetStack] = useState(createSheetStack);
  const { sheets, openSheet } = useStore(sheetStack);
  const topSheet = sheets.filter(sheet => sheet.isOpen).at(-1);

  useEffect(() => {
    // A link opens a screen, which an open sheet would cover.
    const subscription = Linking.addEventListener("url", () => sheets.forEach(sheet => sheet.closeSheet()));
    return () => subscription.remove();
  }, [sheets]);

  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.screens}>
        {children}
      </View>
      <ElevationContext value="sheet">
        {sheets.map(sheet => (
          <SheetFrame
            key={sheet.id}
            label={sheet.label}
            isOpen={sheet.isOpen}
            isCovered={sheet.isOpen && sheet !== topSheet}
            onClose={sheet.closeSheet}
          >
            {sheet.content}
          </SheetFrame>
        ))}
      </ElevationContext>
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
