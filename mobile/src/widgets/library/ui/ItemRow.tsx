import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LibraryItem } from "@/entities/food";
import { useLibraryLookup } from "@/entities/food/ui";
import { useFormatter } from "@/shared/i18n";
import { FoodRow, IconButton } from "@/shared/ui";
import { summarizeItem } from "../model/itemSummary";
import { openItemEditor } from "../model/openItemEditor";
import { useItemActions } from "../model/useItemActions";

export const ItemRow = memo(function ItemRow({ item }: { item: LibraryItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lookup = useLibraryLookup();
  const { openItemMenu } = useItemActions();
  const { id, name } = item.record;
  return (
    <FoodRow
      name={name}
      detail={summarizeItem(item, lookup, formatter)}
      onPress={() => openItemEditor(item.type, id)}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          variant="muted"
          isEndAligned
          label={t("library.itemActions", { name })}
          onPress={() => openItemMenu(item)}
        />
      }
    />
  );
});
