import { createContext } from "react";
import { useStore } from "zustand";
import { useRequiredContext } from "@/shared/lib/useRequiredContext";
import type { AccountSession } from "@/shared/session";
import type { RecordStore, SyncStatus } from "@/shared/sync";

export const AccountSessionContext = createContext<AccountSession | undefined>(undefined);

/** Returns the signed-in account's session. Pass it as the `ActionContext` of an entity action. */
export function useAccountSession(): AccountSession {
  return useRequiredContext(AccountSessionContext, "AccountSessionContext");
}

/**
 * Reads from the account's records and renders again when the result changes. `selectValue` must return a primitive or
 * an object of the store itself; wrap it in zustand's `useShallow` to return a new array or object.
 */
export function useRecords<Value>(selectValue: (store: RecordStore) => Value): Value {
  const { store } = useAccountSession();
  return useStore(store.state, () => selectValue(store));
}

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useAccountSession().syncClient.status, selectValue);
}
