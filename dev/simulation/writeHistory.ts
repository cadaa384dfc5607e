import assert from "node:assert";
import { isJsonEqual } from "@/shared/lib/json";
import { getRecordKey, type Change } from "@/shared/sync";
import { isInvalidChange } from "./randomDrafts";

interface Write {
  deviceName: string;
  change: Change;
  /** False once the user gave the write up, by discarding it or by signing out. It may then survive or not. */
  isRequired: boolean;
}

/** Every write to one account that a store accepted. It is the simulation's oracle. */
export interface WriteHistory {
  addWrite(deviceName: string, change: Change): void;
  /** Gives up the device's writes to the record with `recordKey`, or without it to every record. */
  releaseWrites(deviceName: string, recordKey?: string): void;
  /** Asserts that `changes` holds only written versions, once each, and none older than a write of the device. */
  assertDeviceState(deviceName: string, changes: Change[]): void;
  /** Asserts that `changes` holds only written versions, once each, and none older than any valid write. */
  assertFinalState(changes: Change[]): void;
}

export function createWriteHistory(): WriteHistory {
  const writesByKey = new Map<string, Write[]>();

  function assertState(holder: string, changes: Change[], isRelevant: (write: Write) => boolean): void {
    const changesByKey = new Map(changes.map(change => [getRecordKey(change), change]));
    assert(changesByKey.size === changes.length, `${holder} holds a record twice`);
    for (const [key, change] of changesByKey) {
      const isWritten = writesByKey.get(key)?.some(write => isJsonEqual(write.change, change));
      assert(isWritten, `${holder} holds a version of ${key} that was never saved to this account`);
    }
    for (const [key, writes] of writesByKey) {
      const updatedAt = changesByKey.get(key)?.record.updatedAt ?? "";
      const lostWrite = writes.find(
        write => write.isRequired && isRelevant(write) && write.change.record.updatedAt > updatedAt,
      );
      assert(!lostWrite, `${holder} lost the write of ${lostWrite?.deviceName} to ${key}`);
    }
  }

  return {
    addWrite(deviceName, change) {
      const key = getRecordKey(change);
      writesByKey.set(key, [...(writesByKey.get(key) ?? []), { deviceName, change, isRequired: true }]);
    },
    releaseWrites(deviceName, recordKey) {
      const writes = recordKey === undefined ? [...writesByKey.values()].flat() : writesByKey.get(recordKey);
      for (const write of writes ?? []) {
        write.isRequired &&= write.deviceName !== deviceName;
      }
    },
    assertDeviceState: (deviceName, changes) =>
      assertState(deviceName, changes, write => write.deviceName === deviceName),
    assertFinalState: changes => assertState("the server", changes, write => !isInvalidChange(write.change)),
  };
}
