import assert from "node:assert";
import { millisecondsInDay } from "date-fns/constants";
import { isJsonEqual } from "@/shared/lib/json";
import { createChange, getRecordKey, StorageWriteError } from "@/shared/sync";
import { createRandomDraft } from "./randomDrafts";
import type { SimulatedDevice } from "./simulatedDevice";
import { advanceTime, getHistory, logIn, type World } from "./world";

export type Action = (world: World, device: SimulatedDevice) => void | Promise<void>;

/** Runs `write` and reports whether the store accepted it. */
function tryWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    if (error instanceof StorageWriteError) {
      return false;
    }
    throw error;
  }
}

const editRecords: Action = (world, device) => {
  const session = device.getSession();
  const randomDrafts = Array.from({ length: world.random.nextInteger(1, 3) }, () => createRandomDraft(world.random));
  const drafts = [...new Map(randomDrafts.map(draft => [getRecordKey(draft), draft])).values()];
  if (!session || !tryWrite(() => session.store.saveChanges(drafts))) {
    return;
  }
  for (const draft of drafts) {
    const record = session.store.getRecord(draft.type, draft.record.id);
    assert(
      record && isJsonEqual(record, { ...draft.record, updatedAt: record.updatedAt }),
      `${device.name} does not show its write to ${getRecordKey(draft)}`,
    );
    getHistory(world, session).addWrite(device.name, createChange(draft.type, record));
  }
};

/** Retries or discards the failed change with `key`. */
export function resolveFailure(world: World, device: SimulatedDevice, key: string, shouldDiscard: boolean): void {
  const session = device.getSession();
  if (session && shouldDiscard) {
    getHistory(world, session).releaseWrites(device.name, key);
    tryWrite(() => session.syncClient.discardFailedChange(key));
  } else {
    tryWrite(() => session?.syncClient.retryFailedChange(key));
  }
}

const resolveRandomFailure: Action = (world, device) => {
  const failedChanges = device.getSession()?.syncClient.status.getState().failedChanges ?? [];
  if (failedChanges.length > 0) {
    resolveFailure(world, device, world.random.pickItem(failedChanges).key, world.random.nextBoolean(0.5));
  }
};

const switchAccount: Action = async (world, device) => {
  const authResponse = await logIn(world, world.accounts[world.random.nextBoolean(0.8) ? 0 : 1]);
  // A storage fault can fail the sign-in.
  await Promise.allSettled([device.process.sessionManager.startSession(authResponse, { isNewAccount: false })]);
};

const signInIfSignedOut: Action = (world, device) => (device.getSession() ? undefined : switchAccount(world, device));

const signOut: Action = async (world, device) => {
  const session = device.getSession();
  if (session) {
    getHistory(world, session).releaseWrites(device.name);
    await Promise.allSettled([device.process.sessionManager.signOut()]);
  }
};

/** What happens in every run, with its relative frequency. */
export const ORDINARY_ACTIONS: [weight: number, action: Action][] = [
  [40, editRecords],
  [100, ({ network }) => network.deliverMessage()],
  // Clocks that stand still or move together give different edits the same `updatedAt`.
  [30, world => advanceTime(world, world.random.pickItem([0, 0, 0, 1, 1000, 30_000]))],
  [20, signInIfSignedOut],
  [6, resolveRandomFailure],
];

/** Each run enables a random subset, so that frequent faults do not mask the effects of rare ones. */
export const FAULTS: [weight: number, action: Action][] = [
  [8, ({ network }) => network.loseMessage()],
  [10, ({ network }) => network.injectReply()],
  [4, ({ network }) => network.duplicatePush()],
  [4, ({ random }, { services }) => services.networkMonitor.setOnline(random.nextBoolean(0.7))],
  [4, ({ random }, { services }) => services.foregroundMonitor.setForeground(random.nextBoolean(0.7))],
  [3, ({ random }, { services }) => services.clock.advanceBy(random.nextInteger(-9, 9) * millisecondsInDay)],
  [10, ({ random }, device) => device.process.storage.scheduleKill(random.nextInteger(0, 20))],
  [2, (_world, device) => device.restartApp()],
  [
    8,
    ({ random }, device) =>
      device.process.storage.scheduleFailures(random.nextInteger(0, 20), random.pickItem([1, 1, 5])),
  ],
  [2, switchAccount],
  [1, signOut],
  [2, world => world.restoreBackup()],
  [
    2,
    async world => {
      world.restoreBackup = await world.server.createBackup();
    },
  ],
];
