import type { Preferences } from "@/shared/api";
import type { ActionContext } from "@/shared/session";
import type { Draft, RecordStore } from "@/shared/sync";

const DEFAULT_PREFERENCES: Draft<Preferences> = {
  id: "preferences",
  deleted: false,
  unitSystem: "metric",
  healthSyncEnabled: false,
};

export function getPreferences(store: RecordStore): Draft<Preferences> {
  const preferences = store.getRecord("preferences", DEFAULT_PREFERENCES.id);
  return preferences && !preferences.deleted ? preferences : DEFAULT_PREFERENCES;
}

export function savePreferences(
  { store }: ActionContext,
  changedValues: Partial<Omit<Preferences, "id" | "updatedAt" | "deleted">>,
): void {
  store.saveChanges([{ type: "preferences", record: { ...getPreferences(store), ...changedValues } }]);
}
