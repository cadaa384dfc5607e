import { router } from "expo-router";
import type { LibraryItem } from "@/entities/food";

export function openItemEditor(type: LibraryItem["type"], id: string): void {
  router.navigate({ pathname: `/${type}/[id]`, params: { id } });
}
