import { useCallback, useSyncExternalStore } from "react";
import { useAccountSession } from "@/shared/context";
import type { RecordStore } from "@/shared/sync";

/** Like `useRecords`, but only a write to a check of the habit with `habitId` runs `selectValue` again. */
export function useHabitChecks<Value>(habitId: string, selectValue: (store: RecordStore) => Value): Value {
  const { store } = useAccountSession();
  const subscribe = useCallback(
    (onChange: () => void) =>
      store.subscribeToChanges(changes => {
        if (changes.some(({ type, record }) => type === "habitCheck" && record.habitId === habitId)) {
          onChange();
        }
      }),
    [store, habitId],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store));
}
