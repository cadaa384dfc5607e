import { useTranslation } from "react-i18next";
import { findLibraryItem, type LibraryItem } from "@/entities/food";
import type { SaveEdits } from "@/entities/food/ui";
import { useLogSheet } from "@/features/log-library-item";
import { useItemManagement } from "@/features/manage-library-item";
import { useAccountSession } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { closeScreen, useSheets, type MenuAction } from "@/shared/ui";
import { summarizeItem } from "./itemSummary";
import { openItemEditor } from "./openItemEditor";

interface ItemMenuOptions {
  /** True in the header of the item's own editor. */
  isInEditor?: boolean;
  /** Saves the editor's form before an action that must use what the form shows. */
  saveEdits?: SaveEdits;
}

/** Returns a function that opens the actions of a library item. The Library's rows and the editors share it. */
export function useItemMenu({ isInEditor = false, saveEdits = onSaved => onSaved() }: ItemMenuOptions = {}): (
  item: LibraryItem,
) => void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { store } = useAccountSession();
  const { openMenu } = useSheets();
  const { duplicateWithUndo, deleteWithUndo } = useItemManagement();
  const openLogSheet = useLogSheet();

  return item => {
    const { id, name } = item.record;
    const runOnSavedItem = (action: (savedItem: LibraryItem) => void): void =>
      saveEdits(() => action(findLibraryItem(store, item.type, id) ?? item));
    const editAction: MenuAction = {
      icon: "create-outline",
      label: t("common.edit"),
      onPress: () => openItemEditor(item.type, { id }),
    };
    const actions: MenuAction[] = [
      { icon: "add-circle-outline", label: t("library.log"), onPress: () => runOnSavedItem(openLogSheet) },
      ...(isInEditor ? [] : [editAction]),
      { icon: "copy-outline", label: t("library.duplicate"), onPress: () => duplicateWithUndo(item) },
      {
        icon: "trash-outline",
        label: t("common.delete"),
        isDestructive: true,
        onPress: () => deleteWithUndo(item, isInEditor ? closeScreen : undefined),
      },
    ];
    openMenu({ title: name, foodName: name, detail: summarizeItem(item, store, formatter), actions });
  };
}
