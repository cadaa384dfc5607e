import { setHabitArchived } from "@/entities/habit";
import type { Habit } from "@/shared/api";
import { i18n } from "@/shared/i18n";
import type { ActionContext } from "@/shared/session";
import { showToast } from "@/shared/ui";

/** Archives an active habit or restores an archived one, and offers Undo. */
export function toggleArchived(context: ActionContext, { id, name, archived }: Habit): void {
  setHabitArchived(context, id, !archived);
  showToast(i18n.t(archived ? "habits.restoredToast" : "habits.archivedToast", { name }), () =>
    setHabitArchived(context, id, archived),
  );
}
