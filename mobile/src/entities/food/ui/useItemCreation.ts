import { router, useNavigation } from "expo-router";
import { Keyboard } from "react-native";
import { useAccountSession } from "@/shared/context";
import type { LibraryItem } from "../model/libraryItem";

/**
 * Returns a function that opens the editor of a new item, and returns the id under which that item will be saved. The
 * second tap of a double tap opens nothing and returns undefined.
 */
export function useItemCreation(): (type: LibraryItem["type"], initialName?: string) => string | undefined {
  const { createId } = useAccountSession();
  const navigation = useNavigation();
  return (type, initialName = "") => {
    if (!navigation.isFocused()) {
      return undefined;
    }
    const id = createId();
    // iOS would otherwise restore the keyboard of the current screen when the editor closes.
    Keyboard.dismiss();
    router.push({ pathname: `/${type}/[id]`, params: { id, name: initialName } });
    return id;
  };
}
