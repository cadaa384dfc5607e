import { useAccountSession, useRecords } from "@/shared/context";
import type { LibraryLookup } from "../model/food";

/** Returns the account's lookup, and renders the caller again whenever a product or a recipe changes. */
export function useLibraryLookup(): LibraryLookup {
  useRecords(store => store.listRecords("product"));
  useRecords(store => store.listRecords("recipe"));
  return useAccountSession().store;
}
