import type { AxiosInstance } from "axios";
import { getProblemCode, LIMITS, type ApiSchemas } from "@/shared/api";
import { createChange, type Change } from "../records";
import { isChange, RECORD_TYPES } from "../store/recordLayouts";
import type { Replica } from "../store/replicaTypes";
import { pushQueue } from "./pushQueue";

async function queueAllRecords(replica: Replica): Promise<void> {
  const changes: Change[] = [];
  for (const type of RECORD_TYPES) {
    for (const record of replica.store.iterateRecords(type)) {
      changes.push(createChange(type, record));
      if (changes.length === LIMITS.maxPushChangeCount) {
        replica.requeueChanges(changes.splice(0));
        // Years of records take seconds, during which the app must handle input.
        await new Promise<void>(resolve => setTimeout(resolve, 0));
      }
    }
  }
  replica.requeueChanges(changes);
}

async function pullPages(replica: Replica, httpClient: AxiosInstance, onProgress: () => void): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const { data: page } = await httpClient.get<ApiSchemas["PullResponse"] | undefined>("/sync/pull", {
      params: { since: replica.getProgress().cursor },
    });
    if (typeof page?.cursor !== "string") {
      throw new Error("The pull response has no cursor.");
    }
    hasMore = page.hasMore;
    // A newer server may hold types that this release does not know.
    const changes = page.changes.filter(isChange);
    const { hasCompletedFirstPull, firstPullRecordCount } = replica.getProgress();
    replica.storeServerChanges(changes);
    replica.updateProgress({
      cursor: page.cursor,
      hasCompletedFirstPull: hasCompletedFirstPull || !hasMore,
      firstPullRecordCount: firstPullRecordCount + (hasCompletedFirstPull ? 0 : changes.length),
    });
    replica.flushWrites();
    onProgress();
  }
}

/** Runs one sync attempt: pushes the queue, pulls every new page, and repeats both while recovery requires it. */
export async function synchronizeReplica(
  replica: Replica,
  httpClient: AxiosInstance,
  onProgress: () => void,
): Promise<void> {
  const { recoveryTasks } = replica;

  async function pushAndPull(): Promise<void> {
    if (recoveryTasks.has("resync")) {
      await queueAllRecords(replica);
      replica.updateProgress({ cursor: undefined });
      recoveryTasks.delete("resync");
    }
    await pushQueue(replica, httpClient, onProgress);
    await pullPages(replica, httpClient, onProgress);
  }

  try {
    await pushAndPull();
  } catch (error) {
    if (getProblemCode(error) !== "cursor_invalid") {
      throw error;
    }
    recoveryTasks.add("resync");
    await pushAndPull();
  }
  // The cursor is dropped only after the server has accepted it, or a restored backup would go unnoticed.
  if (recoveryTasks.has("repull")) {
    replica.updateProgress({ cursor: undefined });
    recoveryTasks.delete("repull");
    await pullPages(replica, httpClient, onProgress);
  }
}
