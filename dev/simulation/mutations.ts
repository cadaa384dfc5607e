/** One sync rule, removed by replacing `original` in `file`, a path under `mobile/src/shared`. */
export interface Mutation {
  rule: string;
  file: string;
  original: string;
  replacement: string;
}

export const MUTATIONS: Mutation[] = [
  {
    rule: "An edit is later than the version that it replaces",
    file: "sync/store/versioning.ts",
    original: "Math.max(nowMs, Date.parse(previous.updatedAt) + 1)",
    replacement: "nowMs",
  },
  {
    rule: "The server's version wins a tie",
    file: "sync/store/versioning.ts",
    original: "!isJsonEqual(incoming, stored)",
    replacement: "false",
  },
  {
    rule: "A later local version survives a pull",
    file: "sync/store/versioning.ts",
    original: ": isLaterVersion(incoming, stored)",
    replacement: ": true",
  },
  {
    rule: "The queue item is written before the record",
    file: "sync/store/replica.ts",
    original: "queue.appendChanges(changes);\n    const storedChanges = storeQueuedChanges(changes);",
    replacement: "const storedChanges = storeQueuedChanges(changes); queue.appendChanges(changes); queue.markStored();",
  },
  {
    rule: "The queue is replayed at start",
    file: "sync/store/replica.ts",
    original: "queue.listUnstoredChanges()",
    replacement: "[]",
  },
  {
    rule: "An interrupted move is completed",
    file: "sync/store/recordTable.ts",
    original: "completeMove(interruptedMove);",
    replacement: "",
  },
  {
    rule: "A refused write is repeated",
    file: "sync/store/orderedStorage.ts",
    original: "} catch {\n        deferWrite(key, value);",
    replacement: "} catch {",
  },
  {
    rule: "The cursor is saved after its page",
    file: "sync/client/synchronize.ts",
    original: "replica.storeServerChanges(changes);",
    replacement: "replica.updateProgress({ cursor: page.cursor }); replica.storeServerChanges(changes);",
  },
  {
    rule: "A result removes only the queue items that were sent",
    file: "sync/store/changeQueue.ts",
    original: "updateBounds({ start: endIndex });",
    replacement: "updateBounds({ start: bounds.end });",
  },
  {
    rule: "A rejected change is listed as failed",
    file: "sync/store/replica.ts",
    original: "failureDetail !== undefined",
    replacement: "false",
  },
  {
    rule: "Discard finds the server's version",
    file: "sync/store/replica.ts",
    original: 'recoveryTasks.add("repull");',
    replacement: "",
  },
  {
    rule: "Storage is scoped by account",
    file: "session/sessionManager.ts",
    original: "account-${user.id}",
    replacement: "account",
  },
  {
    rule: "Every record is queued after cursor_invalid",
    file: "sync/client/synchronize.ts",
    original: "await queueAllRecords(replica);",
    replacement: "",
  },
  {
    rule: "Every record is queued after a sign-in without a cursor",
    file: "session/sessionManager.ts",
    original: 'replica.recoveryTasks.add("resync");',
    replacement: "",
  },
];
