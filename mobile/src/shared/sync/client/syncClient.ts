import type { AxiosInstance } from "axios";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Services } from "@/shared/services";
import { callListener } from "../callListener";
import type { Replica } from "../store/replicaTypes";
import type { SyncClient, SyncStatus } from "../syncClientTypes";
import { connectLiveUpdates } from "./liveUpdates";
import { getBackoffMs, getRetryAfterMs } from "./retryDelay";
import { synchronizeReplica } from "./synchronize";

const POLL_INTERVAL_MS = 30_000;

export type SyncClientServices = Pick<
  Services,
  "apiBaseUrl" | "openWebSocket" | "clock" | "networkMonitor" | "foregroundMonitor"
>;

interface SyncAccount {
  replica: Replica;
  httpClient: AxiosInstance;
  getToken(): Promise<string>;
}

/** Decides when to sync, runs one attempt at a time, and reports the outcome in `status`. */
export function startSyncClient(
  services: SyncClientServices,
  { replica, httpClient, getToken }: SyncAccount,
): SyncClient & { stop(): void } {
  const { clock, networkMonitor, foregroundMonitor } = services;
  let lastAttempt = Promise.resolve();
  let waitingAttempt: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let deferredSyncTimer: ReturnType<typeof setTimeout> | undefined;
  let disconnectLiveUpdates: (() => void) | undefined;
  let failureCount = 0;
  let isThrottled = false;
  let isStopped = false;
  const status = createStore(computeStatus);

  function computeStatus(): SyncStatus {
    const { hasCompletedFirstPull, firstPullRecordCount, lastSyncedAtMs } = replica.getProgress();
    const onlineConnection = failureCount > 0 ? "unreachable" : "connected";
    return {
      connection: networkMonitor.isOnline() ? onlineConnection : "offline",
      pendingChangeCount: replica.getQueueLength(),
      failedChanges: replica.listFailedChanges(),
      hasCompletedFirstPull,
      firstPullRecordCount,
      lastSyncedAtMs,
    };
  }

  function publishStatus(): void {
    const nextStatus = computeStatus();
    if (!isStopped && !shallow(nextStatus, status.getState())) {
      callListener(() => status.setState(nextStatus));
    }
  }

  function scheduleNextAttempt(delayMs: number): void {
    clearTimeout(timer);
    if (isStopped) {
      return;
    }
    timer = setTimeout(() => {
      isThrottled = false;
      if (foregroundMonitor.isForeground() || replica.getQueueLength() > 0) {
        void requestSync();
      }
    }, delayMs);
  }

  async function runAttempt(): Promise<void> {
    waitingAttempt = undefined;
    if (isStopped) {
      return;
    }
    replica.replayQueue();
    if (isThrottled || !networkMonitor.isOnline()) {
      return;
    }
    try {
      await synchronizeReplica(replica, httpClient, publishStatus);
      replica.updateProgress({ lastSyncedAtMs: clock.now() });
      failureCount = 0;
      scheduleNextAttempt(POLL_INTERVAL_MS);
    } catch (error) {
      const retryAfterMs = getRetryAfterMs(error, clock.now());
      isThrottled = retryAfterMs > 0;
      failureCount = networkMonitor.isOnline() ? failureCount + 1 : 0;
      scheduleNextAttempt(retryAfterMs + getBackoffMs(failureCount));
    }
    publishStatus();
  }

  function requestSync(): Promise<void> {
    waitingAttempt ??= lastAttempt.then(runAttempt, runAttempt);
    lastAttempt = waitingAttempt;
    return waitingAttempt;
  }

  /** Syncs in a later task, so that the write or the launch that asked for it renders first. */
  function deferSync(): void {
    clearTimeout(deferredSyncTimer);
    deferredSyncTimer = setTimeout(requestSync, 0);
  }

  async function handleServerCursor(cursor: string): Promise<void> {
    // The event for this device's own push arrives during the attempt that is about to pull the same cursor.
    await lastAttempt;
    if (cursor !== replica.getProgress().cursor) {
      await requestSync();
    }
  }

  function updateLiveConnection(): void {
    if (!isStopped && networkMonitor.isOnline() && foregroundMonitor.isForeground()) {
      // Only an HTTP response tells an expired session from a deleted account, so a refusal starts a sync.
      disconnectLiveUpdates ??= connectLiveUpdates({
        ...services,
        getToken,
        onCursor: handleServerCursor,
        onSessionRefused: requestSync,
      });
    } else {
      disconnectLiveUpdates?.();
      disconnectLiveUpdates = undefined;
    }
  }

  const unsubscribeFromNetwork = networkMonitor.subscribe(() => {
    if (networkMonitor.isOnline()) {
      deferSync();
    } else {
      // The lost connection explains the failures, so reconnecting must not report an unreachable server.
      failureCount = 0;
    }
    updateLiveConnection();
    publishStatus();
  });
  const unsubscribeFromForeground = foregroundMonitor.subscribe(() => {
    if (foregroundMonitor.isForeground()) {
      deferSync();
    }
    updateLiveConnection();
  });
  replica.setSyncListener({
    onQueued() {
      deferSync();
      publishStatus();
    },
    onCorruption: deferSync,
  });
  deferSync();
  updateLiveConnection();

  return {
    status,
    requestSync,
    retryFailedChange: replica.retryFailedChange,
    discardFailedChange: replica.discardFailedChange,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      clearTimeout(deferredSyncTimer);
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
      updateLiveConnection();
    },
  };
}
