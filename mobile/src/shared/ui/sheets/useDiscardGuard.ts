import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useRequiredContext } from "@/shared/lib/useRequiredContext";
import { DismissalHandlerContext } from "./SheetFrame";
import { useSheets } from "./useSheets";

function useDiscardConfirmation(): (onDiscard: () => void) => void {
  const { t } = useTranslation();
  const { openConfirmation } = useSheets();
  return onDiscard =>
    openConfirmation({
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      onConfirm: onDiscard,
    });
}

/**
 * Asks before the user leaves a screen while `hasUnsavedChanges` is true. Returns a function that disables the guard:
 * call it after saving and before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isDisabledRef.current) {
      leaveScreen();
    } else {
      confirmDiscard(leaveScreen);
    }
  });

  return () => {
    isDisabledRef.current = true;
  };
}

/** Asks before the user dismisses the enclosing sheet while `hasUnsavedChanges` returns true. */
export function useSheetDiscardGuard(hasUnsavedChanges: () => boolean): void {
  const dismissalHandlerRef = useRequiredContext(DismissalHandlerContext, "DismissalHandlerContext");
  const confirmDiscard = useDiscardConfirmation();

  useEffect(() => {
    dismissalHandlerRef.current = closeSheet => (hasUnsavedChanges() ? confirmDiscard(closeSheet) : closeSheet());
  });
}
