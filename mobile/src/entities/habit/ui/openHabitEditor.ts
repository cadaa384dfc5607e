import { router } from "expo-router";

/** The route parameter of a habit that is not saved yet. It is constant, so a double tap opens one editor. */
export const NEW_HABIT_ID = "new";

export function openHabitEditor(id = NEW_HABIT_ID): void {
  router.navigate({ pathname: "/habit/[id]", params: { id } });
}
