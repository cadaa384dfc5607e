import type { ApiSchemas } from "@/shared/api";
import { getRecordKey, type Change } from "@/shared/sync";
import { createProblem, ProblemError } from "./http";

/** Every applied change of each user, in order. A user's version is the length of that list. */
export type Backup = ReadonlyMap<string, readonly Change[]>;

/** Returns why `change` is invalid, or undefined when it is valid. */
export type ChangeValidator = (change: Change) => string | undefined;

export interface RecordLog {
  getCursor(userId: string): string;
  /** Returns the current version of each record, oldest write first. */
  listChanges(userId: string): Change[];
  pushChanges(userId: string, changes: Change[], validateChange: ChangeValidator): ApiSchemas["PushResult"][];
  pullChanges(userId: string, since: string | undefined, limit: number): ApiSchemas["PullResponse"];
  deleteRecords(userId: string): void;
  createBackup(): Backup;
  /** Replaces all records with those of `backup` and starts a new epoch. */
  restoreBackup(backup: Backup): void;
}

export function createRecordLog(): RecordLog {
  let logsByUserId = new Map<string, readonly Change[]>();
  let epoch = 1;

  function getLog(userId: string): readonly Change[] {
    return logsByUserId.get(userId) ?? [];
  }

  function getCurrentChanges(userId: string): Map<string, Change> {
    return new Map(getLog(userId).map(change => [getRecordKey(change), change]));
  }

  function listChangesAfter(userId: string, version: number): Change[] {
    const currentChanges = new Set(getCurrentChanges(userId).values());
    return getLog(userId)
      .slice(version)
      .filter(change => currentChanges.has(change));
  }

  function parseCursor(userId: string, cursor: string): number {
    const [cursorEpoch, version = NaN] = cursor.split(".").map(Number);
    if (cursorEpoch === epoch && version <= getLog(userId).length) {
      return version;
    }
    throw new ProblemError(409, "cursor_invalid", `cursor ${cursor} is from another epoch or ahead of the version`);
  }

  return {
    getCursor: userId => `${epoch}.${getLog(userId).length}`,
    listChanges: userId => listChangesAfter(userId, 0),
    pushChanges(userId, changes, validateChange) {
      const currentChanges = getCurrentChanges(userId);
      const log = [...getLog(userId)];
      logsByUserId.set(userId, log);
      return changes.map(change => {
        const record = currentChanges.get(getRecordKey(change))?.record;
        const detail = validateChange(change);
        if (detail !== undefined) {
          return { status: "rejected", record, problem: createProblem(400, "invalid_record", detail) };
        }
        if (record && change.record.updatedAt <= record.updatedAt) {
          return { status: "superseded", record };
        }
        currentChanges.set(getRecordKey(change), change);
        log.push(change);
        return { status: "applied" };
      });
    },
    pullChanges(userId, since, limit) {
      const changes = listChangesAfter(userId, since === undefined ? 0 : parseCursor(userId, since));
      const firstOmittedChange = changes[limit];
      const version = firstOmittedChange ? getLog(userId).indexOf(firstOmittedChange) : getLog(userId).length;
      return { changes: changes.slice(0, limit), cursor: `${epoch}.${version}`, hasMore: changes.length > limit };
    },
    deleteRecords: userId => void logsByUserId.delete(userId),
    createBackup: () => new Map(logsByUserId),
    restoreBackup(backup) {
      logsByUserId = new Map(backup);
      epoch += 1;
    },
  };
}
