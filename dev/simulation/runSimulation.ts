import assert from "node:assert";
import { setImmediate as flushMicrotasks } from "node:timers/promises";
import type { ApiSchemas } from "@/shared/api";
import { isJsonEqual } from "@/shared/lib/json";
import { createChange, getRecordKey, RECORD_TYPES, type Change, type RecordStore } from "@/shared/sync";
import { FAULTS, ORDINARY_ACTIONS, resolveFailure, type Action } from "./actions";
import { replaceGlobals } from "./deterministicGlobals";
import { createRandom } from "./random";
import { isInvalidChange } from "./randomDrafts";
import type { SimulatedDevice } from "./simulatedDevice";
import { advanceTime, createWorld, getHistory, logIn, type Account, type ServerUnderTest, type World } from "./world";

const STEP_COUNT = 400;

/** Longer than any backoff, injected `Retry-After` or poll interval. */
const SYNC_ROUND_MS = 60_000;

function listStoredChanges(store: RecordStore): Change[] {
  return RECORD_TYPES.flatMap(type => Array.from(store.iterateRecords(type), record => createChange(type, record)));
}

function assertDeviceState(world: World, device: SimulatedDevice): void {
  const session = device.getSession();
  if (session) {
    getHistory(world, session).assertDeviceState(device.name, listStoredChanges(session.store));
  }
}

async function runRandomSteps(world: World): Promise<void> {
  const { random, devices } = world;
  const actions = [...ORDINARY_ACTIONS, ...FAULTS.filter(() => random.nextBoolean(0.7))].flatMap(([weight, action]) =>
    Array<Action>(weight).fill(action),
  );
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await random.pickItem(actions)(world, random.pickItem(devices));
    await flushMicrotasks();
    for (const device of devices.filter(({ process }) => process.storage.isKilled())) {
      device.restartApp(random.nextBoolean(0.2) ? random.nextInteger(0, 5) : Infinity);
      assertDeviceState(world, device);
    }
  }
}

function stopFaults(device: SimulatedDevice): void {
  device.services.networkMonitor.setOnline(true);
  device.services.foregroundMonitor.setForeground(true);
  device.process.storage.cancelFaults();
  if (device.process.storage.isKilled()) {
    device.restartApp();
  }
}

/** Lets time pass and delivers every message. Only the app's own triggers start a sync. */
async function runSyncRound(world: World): Promise<void> {
  advanceTime(world, SYNC_ROUND_MS);
  await flushMicrotasks();
  for (let messageCount = 0; !world.network.isIdle(); messageCount += 1) {
    assert(messageCount < 10_000, "the devices never stop sending requests");
    await world.network.deliverMessage();
    await flushMicrotasks();
  }
}

async function synchronizeAccount(world: World, account: Account): Promise<void> {
  for (const device of world.devices) {
    if (device.getSession()?.user.email !== account.email) {
      await device.process.sessionManager.startSession(await logIn(world, account), { isNewAccount: false });
    }
  }
  await runSyncRound(world);
  for (const device of world.devices) {
    for (const { key, change } of device.getSession()?.syncClient.status.getState().failedChanges ?? []) {
      resolveFailure(world, device, key, isInvalidChange(change));
    }
  }
  // One round pushes the retried changes, and the next brings them to the other devices.
  await runSyncRound(world);
  await runSyncRound(world);
}

function indexChanges(changes: Change[]): Record<string, Change> {
  return Object.fromEntries(changes.map(change => [getRecordKey(change), change]));
}

function assertMatchesServer(device: SimulatedDevice, serverChanges: Change[]): void {
  const session = device.getSession();
  assert(session, `${device.name} was signed out`);
  const { pendingChangeCount, failedChanges } = session.syncClient.status.getState();
  assert(pendingChangeCount + failedChanges.length === 0, `${device.name} still has unsent changes`);
  const changes = listStoredChanges(session.store);
  assert(
    changes.length === serverChanges.length && isJsonEqual(indexChanges(changes), indexChanges(serverChanges)),
    `${device.name} and the server hold different records`,
  );
}

async function assertConvergence(world: World, account: Account): Promise<void> {
  const { token } = await logIn(world, account);
  const { data } = await world.directClient.get<ApiSchemas["PullResponse"]>("/sync/pull", {
    headers: { Authorization: `Bearer ${token}` },
  });
  const serverChanges = data.changes as Change[];
  account.history.assertFinalState(serverChanges);
  for (const device of world.devices) {
    assertMatchesServer(device, serverChanges);
    // The records must be in storage, not only in a cache.
    device.restartApp();
    assertMatchesServer(device, serverChanges);
  }
}

async function runScenario(world: World): Promise<void> {
  await runRandomSteps(world);
  world.devices.forEach(stopFaults);
  // The first round ends the attempts that began under faults, and the second finds the revoked sessions.
  await runSyncRound(world);
  await runSyncRound(world);
  for (const account of world.accounts) {
    await synchronizeAccount(world, account);
    await assertConvergence(world, account);
  }
}

/** Runs random edits and faults, stops the faults, and rejects unless every device and the server then agree. */
export async function runSimulation(server: ServerUnderTest, seed: number): Promise<void> {
  const { advanceTimers, restoreGlobals } = replaceGlobals(seed);
  let world: World | undefined;
  try {
    world = await createWorld({ server, random: createRandom(seed), advanceTimers });
    await runScenario(world);
  } finally {
    world?.devices.forEach(device => device.killApp());
    restoreGlobals();
  }
}
