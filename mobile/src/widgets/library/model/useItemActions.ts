import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { findLibraryItem, type LibraryItem } from "@/entities/food";
import type { SaveEdits } from "@/entities/food/ui";
import { useLogSheet } from "@/features/log-library-item";
import { useItemManagement } from "@/features/manage-library-item";
import { useShareSheet } from "@/features/sharing";
import { useAccountSession } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { closeScreen, useSheets, type MenuAction } from "@/shared/ui";
import { summarizeItem } from "./itemSummary";
import { openItemEditor } from "./openItemEditor";

interface ItemActionOptions {
  /** True in the header of the item's own editor. */
  isInEditor?: boolean;
  /** Saves the editor's form before an action that must use what the form shows. */
  saveEdits?: SaveEdits;
}

interface ItemActions {
  openItemMenu(item: LibraryItem): void;
  shareItem(item: LibraryItem): void;
}

/** The actions of a library item. The Library's rows and the editors share them. */
export function useItemActions({
  isInEditor = false,
  saveEdits = onSaved => onSaved(),
}: ItemActionOptions = {}): ItemActions {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { store } = useAccountSession();
  const { openMenu } = useSheets();
  const { duplicateWithUndo, deleteWithUndo } = useItemManagement();
  const openLogSheet = useLogSheet();
  const openShareSheet = useShareSheet();

  function runOnSavedItem(item: LibraryItem, action: (savedItem: LibraryItem) => void): void {
    saveEdits(() => action(findLibraryItem(store, item.type, item.record.id) ?? item));
  }

  function shareItem(item: LibraryItem): void {
    runOnSavedItem(item, openShareSheet);
  }

  function openItemMenu(item: LibraryItem): void {
    const { id, name } = item.record;
    const cookAction: MenuAction = {
      icon: "flame-outline",
      label: t("recipeEditor.cook"),
      onPress: () => router.navigate({ pathname: "/cook/[id]", params: { id } }),
    };
    const rowActions: MenuAction[] = [
      ...(item.type === "recipe" ? [cookAction] : []),
      { icon: "create-outline", label: t("common.edit"), onPress: () => openItemEditor(item.type, id) },
      { icon: "share-outline", label: t("sharing.share"), onPress: () => shareItem(item) },
    ];
    const actions: MenuAction[] = [
      { icon: "add-circle-outline", label: t("library.log"), onPress: () => runOnSavedItem(item, openLogSheet) },
      ...(isInEditor ? [] : rowActions),
      { icon: "copy-outline", label: t("library.duplicate"), onPress: () => runOnSavedItem(item, duplicateWithUndo) },
      {
        icon: "trash-outline",
        label: t("common.delete"),
        isDestructive: true,
        onPress: () => deleteWithUndo(item, isInEditor ? closeScreen : undefined),
      },
    ];
    openMenu({ title: name, foodName: name, detail: summarizeItem(item, store, formatter), actions });
  }

  return { openItemMenu, shareItem };
}
