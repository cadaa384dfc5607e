import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppButton,
  closeScreen,
  Notice,
  ScreenHeader,
  ScrollScreen,
  space,
  useDiscardGuard,
  useWriteOnce,
  type IconName,
} from "@/shared/ui";
import type { EditorState } from "./useEditorForm";

interface EditorScreenProps extends EditorState {
  title: string;
  headerActions: ReactNode;
  /** The button beside Save. It saves first, so it always acts on what the form shows. */
  mainAction: { label: string; icon: IconName; onPress: () => void };
  children: ReactNode;
}

/** The frame of the recipe and template editors. */
export function EditorScreen({
  title,
  headerActions,
  isDeleted,
  hasUnsavedChanges,
  saveEdits,
  mainAction,
  children,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const writeOnce = useWriteOnce();
  const disableDiscardGuard = useDiscardGuard(hasUnsavedChanges);

  function closeEditor(): void {
    disableDiscardGuard();
    writeOnce(closeScreen);
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader dismissal="back" title={title}>
          {headerActions}
        </ScreenHeader>
      }
      footer={
        <View style={styles.buttonRow}>
          <AppButton
            variant="secondary"
            label={t("common.save")}
            onPress={() => saveEdits(closeEditor)}
            style={styles.button}
          />
          <AppButton {...mainAction} onPress={() => saveEdits(mainAction.onPress)} style={styles.button} />
        </View>
      }
    >
      {isDeleted && <Notice message={t("library.deletedNotice")} />}
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: "row", gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.xs },
});
