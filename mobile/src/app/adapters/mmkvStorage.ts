import { createMMKV } from "react-native-mmkv";
import type { StorageProvider } from "@/shared/services";

export function createMmkvStorage(): StorageProvider {
  // MMKV's default strategy discards the whole instance after a checksum failure.
  return { openInstance: id => createMMKV({ id, recoveryStrategy: "recover-on-error" }) };
}
