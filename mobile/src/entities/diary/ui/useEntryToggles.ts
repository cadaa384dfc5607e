import { useState } from "react";
import type { DiaryEntry } from "@/shared/api";
import { useAccountSession, useRecords } from "@/shared/context";
import type { EntryContent } from "@/shared/lib/entryContent";
import { playLightHaptic } from "@/shared/ui";
import { deleteEntries, logEntries, selectMealEntries } from "../model/entries";
import type { MealSlot } from "../model/meals";

interface EntryToggles {
  /** The entries of the meal that `toggleEntries` added. */
  addedEntries: readonly DiaryEntry[];
  isAdded(key: string): boolean;
  /** Logs `contents` under `key`, or deletes what is logged under it. */
  toggleEntries(key: string, contents: readonly EntryContent[]): void;
  deleteAddedEntries(): void;
}

/** The state of controls that add to `slot` with one tap and undo with the next. Write inside `attemptWrite`. */
export function useEntryToggles(slot: MealSlot): EntryToggles {
  const session = useAccountSession();
  const dayEntries = useRecords(store => store.listPartition("diaryEntry", slot.date));
  const [keysByEntryId, setKeysByEntryId] = useState<ReadonlyMap<string, string>>(new Map());
  const addedEntries = selectMealEntries(dayEntries, slot.meal).filter(entry => keysByEntryId.has(entry.id));
  const addedIds = addedEntries.map(entry => entry.id);
  const listIdsOfKey = (key: string): string[] => addedIds.filter(id => keysByEntryId.get(id) === key);

  return {
    addedEntries,
    isAdded: key => listIdsOfKey(key).length > 0,
    toggleEntries(key, contents) {
      const existingIds = listIdsOfKey(key);
      if (existingIds.length > 0) {
        deleteEntries(session, existingIds);
      } else {
        const newIds = logEntries(session, contents, slot);
        setKeysByEntryId(previous => new Map([...previous, ...newIds.map(id => [id, key] as const)]));
      }
      playLightHaptic();
    },
    deleteAddedEntries: () => deleteEntries(session, addedIds),
  };
}
