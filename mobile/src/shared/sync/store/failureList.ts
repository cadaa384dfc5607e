import { isObject, parseJson } from "@/shared/lib/json";
import { getRecordKey, type AnyRecord, type Change } from "../records";
import type { FailedChange } from "../syncClientTypes";
import type { AccountStorage } from "./accountStorage";
import { isChange } from "./recordLayouts";

const FAILURES_KEY = "failures";

export interface Failure extends FailedChange {
  /** The server's version of the record when it refused the change, if it reported one. */
  serverRecord: AnyRecord | undefined;
}

/** The changes that the server refused, at most one for each record. */
interface FailureList {
  /** Returns the same array until the list changes. */
  listFailures(): readonly Failure[];
  findFailure(key: string): Failure | undefined;
  addFailures(failures: readonly Failure[]): void;
  /** Removes each failure whose record appears in `changes` with the same or a later `updatedAt`. */
  removeReplacedFailures(changes: readonly Change[]): void;
}

function parseFailures(text: string): Failure[] | undefined {
  const value = parseJson(text);
  return Array.isArray(value) && value.every(item => isObject(item) && isChange(item.change)) ? value : undefined;
}

export function openFailureList(storage: AccountStorage): FailureList {
  let failures = storage.readValue(FAILURES_KEY, parseFailures) ?? [];
  const failuresByKey = new Map(failures.map(failure => [failure.key, failure]));

  function writeFailures(): void {
    failures = Array.from(failuresByKey.values());
    storage.write(FAILURES_KEY, JSON.stringify(failures));
  }

  return {
    listFailures: () => failures,
    findFailure: key => failuresByKey.get(key),
    addFailures(newFailures) {
      if (newFailures.length > 0) {
        newFailures.forEach(failure => failuresByKey.set(failure.key, failure));
        writeFailures();
      }
    },
    removeReplacedFailures(changes) {
      if (failures.length === 0) {
        return;
      }
      for (const change of changes) {
        const failure = failuresByKey.get(getRecordKey(change));
        if (failure && change.record.updatedAt >= failure.change.record.updatedAt) {
          failuresByKey.delete(failure.key);
        }
      }
      if (failuresByKey.size < failures.length) {
        writeFailures();
      }
    },
  };
}
