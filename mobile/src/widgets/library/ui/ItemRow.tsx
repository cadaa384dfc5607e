import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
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
        <View style={styles.menuButton}>
          <IconButton
            icon="ellipsis-horizontal"
            variant="muted"
            label={t("library.itemActions", { name })}
            onPress={() => openItemMenu(item)}
          />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  // Centers the button under the add button of the header.
  menuButton: { marginEnd: -5 },
});
