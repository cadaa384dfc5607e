import { router } from "expo-router";
import type { LibraryItem } from "@/entities/food";

/** Opens the editor of the item `id`. If no such item exists, the editor creates one and starts with `name`. */
export function openItemEditor(type: LibraryItem["type"], params: { id: string; name?: string }): void {
  router.navigate({ pathname: `/${type}/[id]`, params });
}
