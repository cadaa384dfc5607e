import { millisecondsInMinute } from "date-fns/constants";
import { createStore, type StoreApi } from "zustand/vanilla";
import { getPreferences } from "@/entities/account";
import { getCurrentDateTime } from "@/shared/lib/localTime";
import type { HealthAccess, Services } from "@/shared/services";
import type { AccountSession } from "@/shared/session";
import type { Change } from "@/shared/sync";
import { openMirrorQueue } from "./mirrorQueue";
import type { SampleLedger, SyncScope } from "./sampleLedger";

/** Keeps the health app's calls off the task of the tap that caused them, and groups quick edits. */
const RUN_DELAY_MS = 250;

export interface HealthStatus {
  /** Undefined until the health app has answered. */
  access: HealthAccess | undefined;
  failedEntryCount: number;
}

/** Keeps the health app equal to one account's diary, while the preference is set and this device has permission. */
export interface HealthMirror {
  readonly status: StoreApi<HealthStatus>;
  /** Reads the permission again and retries what failed. Never rejects. */
  refreshAccess(): Promise<void>;
  stop(): void;
}

export function startHealthMirror(
  { healthSink, foregroundMonitor }: Pick<Services, "healthSink" | "foregroundMonitor">,
  { store, clock, syncClient }: AccountSession,
  ledger: SampleLedger,
): HealthMirror {
  const status = createStore<HealthStatus>(() => ({ access: undefined, failedEntryCount: 0 }));
  const queue = openMirrorQueue({ store, clock, healthSink, ledger });
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let isStopped = false;

  /** Starts, widens or ends the scope to match the preference and the permission. */
  function updateScope(access: HealthAccess): SyncScope | undefined {
    const oldScope = ledger.getScope();
    if (!getPreferences(store).healthSyncEnabled || access.grantedMetrics.length === 0) {
      ledger.setScope(undefined);
      return undefined;
    }
    if (oldScope?.grantedMetrics.join() === access.grantedMetrics.join()) {
      return oldScope;
    }
    const startDate = oldScope?.startDate ?? getCurrentDateTime(clock).date;
    const scope = { startDate, grantedMetrics: [...access.grantedMetrics] };
    queue.addAllEntries(scope);
    ledger.setScope(scope);
    return scope;
  }

  async function processQueue(): Promise<void> {
    const { access } = status.getState();
    // Until the first pull ends, a missing entry or preference is not yet downloaded, rather than deleted.
    if (isStopped || access?.availability !== "available" || !syncClient.status.getState().hasCompletedFirstPull) {
      return;
    }
    const scope = updateScope(access);
    if (!scope) {
      return;
    }
    const dueAtMs = await queue.mirrorEntries(scope, () => !isStopped && getPreferences(store).healthSyncEnabled);
    status.setState({ failedEntryCount: queue.countFailures() });
    if (dueAtMs !== undefined && timer === undefined) {
      scheduleRun(Math.min(Math.max(dueAtMs - clock.now(), RUN_DELAY_MS), millisecondsInMinute));
    }
  }

  function scheduleRun(delayMs = RUN_DELAY_MS): void {
    clearTimeout(timer);
    if (!isStopped) {
      timer = setTimeout(() => {
        timer = undefined;
        // A run that cannot write the ledger leaves the stored queue as it was, for the next run.
        lastRun = lastRun.then(processQueue).catch(() => undefined);
      }, delayMs);
    }
  }

  function queueChanges(changes: readonly Change[]): void {
    scheduleRun();
    const scope = ledger.getScope();
    if (scope) {
      queue.addChanges(changes, scope);
    }
  }

  async function refreshAccess(): Promise<void> {
    // A failed read keeps the last known permission.
    const access = await healthSink.getAccess().catch(() => status.getState().access);
    status.setState({ access });
    queue.clearFailures();
    scheduleRun();
  }

  const storedScope = ledger.getScope();
  if (storedScope && !syncClient.status.getState().hasCompletedFirstPull) {
    // Sign-out erased the store, perhaps with unsent entries. An empty grant makes the next run compare every entry.
    ledger.setScope({ ...storedScope, grantedMetrics: [] });
  }

  const unsubscribeFunctions = [
    store.subscribeToChanges(queueChanges),
    store.subscribeToPulls(queueChanges),
    foregroundMonitor.subscribe(() => foregroundMonitor.isForeground() && void refreshAccess()),
  ];
  void refreshAccess();

  return {
    status,
    refreshAccess,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
  };
}
