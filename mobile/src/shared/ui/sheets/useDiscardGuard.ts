import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useSheets } from "./useSheets";

/**
 * Asks before the user leaves a screen while `hasUnsavedChanges` is true. Returns a function that disables the guard:
 * call it after saving and before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openConfirmation } = useSheets();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isDisabledRef.current) {
      leaveScreen();
      return;
    }
    openConfirmation({
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      onConfirm: leaveScreen,
    });
  });

  return () => {
    isDisabledRef.current = true;
  };
}
