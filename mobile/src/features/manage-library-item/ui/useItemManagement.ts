import { useTranslation } from "react-i18next";
import type { LibraryItem } from "@/entities/food";
import { useAccountSession } from "@/shared/context";
import { attemptWrite, showToast, useSheets } from "@/shared/ui";
import { createDeletionWarning } from "../model/deletionWarning";
import { duplicateItem, setItemDeleted } from "../model/itemWrites";

interface ItemManagement {
  duplicateWithUndo(item: LibraryItem): void;
  /** Asks first if recipes or templates use `item`. */
  deleteWithUndo(item: LibraryItem, onDeleted?: () => void): void;
}

export function useItemManagement(): ItemManagement {
  const { t } = useTranslation();
  const { openConfirmation } = useSheets();
  const session = useAccountSession();

  return {
    duplicateWithUndo(item) {
      attemptWrite(() => {
        const copy = duplicateItem(session, item);
        showToast(t("library.addedToLibrary", { name: copy.record.name }), () => setItemDeleted(session, copy, true));
      });
    },
    deleteWithUndo(item, onDeleted) {
      const { name } = item.record;
      const message = createDeletionWarning(session.store, item);

      function deleteItem(): void {
        attemptWrite(() => {
          setItemDeleted(session, item, true);
          showToast(t("diary.deleted", { name }), () => setItemDeleted(session, item, false));
          onDeleted?.();
        });
      }

      if (message === undefined) {
        deleteItem();
      } else {
        const title = t("library.deleteTitle", { name });
        openConfirmation({ title, message, confirmLabel: t("common.delete"), onConfirm: deleteItem });
      }
    },
  };
}
