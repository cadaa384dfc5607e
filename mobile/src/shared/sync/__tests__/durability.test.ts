import type { StorageProvider } from "@/shared/services";
import { createFakeClock } from "@dev/fakes/fakeClock";
import { createFaultyStorage } from "@dev/fakes/faultyStorage";
import { createSyncServices } from "@dev/fakes/syncServices";
import { openReplica, StorageWriteError, type Replica } from "..";
import { createWater, listWaterIds, TODAY, YESTERDAY } from "./testRecords";

/** From a fault at the save's first write to a fault after its last. */
const WRITE_COUNTS = Array.from({ length: 14 }, (_, writeCount) => writeCount);
const STATE_BEFORE = { today: ["moved"], yesterday: [], queueLength: 1 };
const STATE_AFTER = { today: ["new"], yesterday: ["moved"], queueLength: 3 };

function openTestReplica(storage: StorageProvider) {
  return openReplica(storage.openInstance("account"), createFakeClock());
}

function setUpReplica() {
  const services = createSyncServices();
  const faults = createFaultyStorage(services);
  const replica = openTestReplica(faults.storage);
  replica.store.saveChanges([createWater("moved")]);
  return { replica, faults, reopenReplica: () => openTestReplica(services.storage) };
}

/** Adds one entry and moves another in one save, and returns the state that its outcome promises. */
function saveTwoChanges({ store }: Replica) {
  try {
    store.saveChanges([createWater("new"), createWater("moved", { date: YESTERDAY })]);
    return STATE_AFTER;
  } catch (error) {
    expect(error).toBeInstanceOf(StorageWriteError);
    return STATE_BEFORE;
  }
}

function readState({ store, getQueueLength }: Replica) {
  return {
    today: listWaterIds(store, TODAY),
    yesterday: listWaterIds(store, YESTERDAY),
    queueLength: getQueueLength(),
  };
}

test.each(WRITE_COUNTS)(
  "a save that is killed after %i writes is complete or absent at the next launch",
  writeCount => {
    const { replica, faults, reopenReplica } = setUpReplica();
    faults.scheduleKill(writeCount);

    const expectedState = saveTwoChanges(replica);

    expect(readState(reopenReplica())).toEqual(expectedState);
  },
);

test.each(WRITE_COUNTS)(
  "a save whose write %i throws is complete or absent, at once and after a restart",
  writeCount => {
    const { replica, faults, reopenReplica } = setUpReplica();
    faults.scheduleFailures(writeCount, 1);

    const expectedState = saveTwoChanges(replica);

    expect(readState(replica)).toEqual(expectedState);
    expect(readState(reopenReplica())).toEqual(expectedState);
  },
);

test("a save throws while storage is full and succeeds afterwards", () => {
  const { replica, faults, reopenReplica } = setUpReplica();
  faults.scheduleFailures(0, Infinity);
  expect(() => replica.store.saveChanges([createWater("refused")])).toThrow(StorageWriteError);

  faults.cancelFaults();
  replica.store.saveChanges([createWater("accepted")]);

  expect(listWaterIds(reopenReplica().store)).toEqual(["moved", "accepted"]);
});

test("a launch with full storage shows the entry that only the queue holds", () => {
  const { replica, faults } = setUpReplica();
  faults.scheduleFailures(2, Infinity);
  replica.store.saveChanges([createWater("queued")]);

  expect(listWaterIds(openTestReplica(faults.storage).store)).toEqual(["moved", "queued"]);
});
