import { HttpStatusCode, isAxiosError, type AxiosInstance, type AxiosResponse } from "axios";
import { LIMITS, type ApiSchemas, type Problem } from "@/shared/api";
import type { Change } from "../records";
import type { PushOutcome, Replica } from "../store/replicaTypes";

/** The 4xx statuses that say nothing against the changes, which therefore stay queued. */
const RETRIED_STATUSES = [HttpStatusCode.Unauthorized, HttpStatusCode.RequestTimeout, HttpStatusCode.TooManyRequests];

/** The statuses that a part of the body can cause, so that a smaller batch may pass. */
const SPLIT_STATUSES = [HttpStatusCode.BadRequest, HttpStatusCode.PayloadTooLarge];

function getClientErrorResponse(error: unknown): AxiosResponse<Problem | undefined> | undefined {
  const response = isAxiosError(error) ? error.response : undefined;
  const isClientError = response && response.status >= 400 && response.status < 500;
  return isClientError && !RETRIED_STATUSES.includes(response.status) ? response : undefined;
}

/** Resolves one outcome for each change, or undefined when the batch must be split. Rejects when a retry is due. */
async function pushChanges(httpClient: AxiosInstance, changes: Change[]): Promise<PushOutcome[] | undefined> {
  try {
    const { data } = await httpClient.post<ApiSchemas["PushResponse"] | undefined>("/sync/push", { changes });
    // A proxy or a captive portal can answer 200 too.
    if (data?.results?.length !== changes.length) {
      throw new Error(`The push response does not have ${changes.length} results.`);
    }
    return data.results.map(({ status, record, problem }) => ({
      serverRecord: record,
      failureDetail: status === "applied" || status === "superseded" ? undefined : (problem?.detail ?? status),
    }));
  } catch (error) {
    const response = getClientErrorResponse(error);
    if (!response) {
      throw error;
    }
    if (changes.length > 1 && SPLIT_STATUSES.includes(response.status)) {
      return undefined;
    }
    return changes.map(() => ({ failureDetail: response.data?.detail ?? `HTTP status ${response.status}` }));
  }
}

/** Pushes the queue in order until it is empty, and calls `onProgress` after each batch. */
export async function pushQueue(replica: Replica, httpClient: AxiosInstance, onProgress: () => void): Promise<void> {
  let maxChangeCount: number = LIMITS.maxPushChangeCount;
  while (replica.getQueueLength() > 0) {
    const batch = replica.readBatch(maxChangeCount);
    const outcomes = batch.changes.length > 0 ? await pushChanges(httpClient, batch.changes) : [];
    if (outcomes) {
      replica.settleBatch(batch, outcomes);
      replica.flushWrites();
      onProgress();
      maxChangeCount = Math.min(maxChangeCount * 2, LIMITS.maxPushChangeCount);
    } else {
      maxChangeCount = Math.ceil(batch.changes.length / 2);
    }
  }
}
