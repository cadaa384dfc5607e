import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { SessionTokenStorage } from "@/shared/services";

const KEY = "sessionToken";

// A notification action can sync while the phone is locked, and the token never moves to another phone in a backup.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: SessionTokenStorage = {
  readToken: async () => (await getItemAsync(KEY, OPTIONS)) ?? undefined,
  writeToken: token => setItemAsync(KEY, token, OPTIONS),
  deleteToken: () => deleteItemAsync(KEY, OPTIONS),
};
