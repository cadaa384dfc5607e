import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { findLibraryItem, type LibraryItem } from "@/entities/food";
import type { SaveEdits } from "@/entities/food/ui";
import { useRecords } from "@/shared/context";
import { IconButton } from "@/shared/ui";
import { useItemActions } from "../model/useItemActions";

interface ItemHeaderActionsProps {
  type: LibraryItem["type"];
  id: string;
  saveEdits?: SaveEdits;
}

/** The header buttons of an item's editor. Renders nothing while the item is not in the library. */
export function ItemHeaderActions({ type, id, saveEdits }: ItemHeaderActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const item = useRecords(useShallow(store => findLibraryItem(store, type, id)));
  const { openItemMenu, shareItem } = useItemActions({ isInEditor: true, saveEdits });
  if (!item || item.record.deleted) {
    return null;
  }
  return (
    <>
      <IconButton icon="share-outline" label={t("sharing.share")} onPress={() => shareItem(item)} />
      <IconButton
        icon="ellipsis-horizontal"
        label={t("library.itemActions", { name: item.record.name })}
        onPress={() => openItemMenu(item)}
      />
    </>
  );
}
