import { router } from "expo-router";
import type { Meal } from "@/shared/api";

/** Opens Add Entry for the selected day. Without `meal`, the time of day decides. */
export function openAddEntry(meal?: Meal): void {
  router.navigate({ pathname: "/add-entry", params: { meal } });
}
