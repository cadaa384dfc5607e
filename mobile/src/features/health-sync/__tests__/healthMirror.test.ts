import { savePreferences } from "@/entities/account";
import { deleteEntries, logEntries, updateEntries } from "@/entities/diary";
import { logWater } from "@/entities/water";
import { ALL_HEALTH_METRICS } from "@/shared/services";
import { IMPORT_UPDATED_AT } from "@/shared/sync";
import { createHealthDevice, createMirroringDevice, TOAST, TODAY } from "./healthDevice";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function logToast(device, slot = { date: TODAY, meal: "breakfast" }) {
  const entryIds = logEntries(device.getSession(), [TOAST], slot);
  await device.advanceTime();
  return entryIds;
}

describe("what is written", () => {
  test("food becomes energy, protein, fat and carbohydrate samples", async () => {
    const device = await createMirroringDevice();

    await logToast(device);

    const values = Object.fromEntries(device.healthSink.listSamples().map(sample => [sample.metric, sample.value]));
    expect(values).toEqual({ kcal: 100, protein: 4, fat: 1, carbs: 20 });
  });

  test("water becomes one sample in milliliters", async () => {
    const device = await createMirroringDevice();

    logWater(device.getSession(), TODAY, 300);
    await device.advanceTime();

    expect(device.healthSink.listSamples()).toMatchObject([{ metric: "ml", value: 300 }]);
  });

  test("yesterday's dinner logged this morning has its samples on yesterday", async () => {
    const device = await createMirroringDevice();
    device.clock.setNow("2027-01-10T07:00:00.000Z");

    await logToast(device, { date: TODAY, meal: "dinner" });

    expect(device.healthSink.listSamples()[0].timestampMs).toBe(Date.parse("2027-01-09T19:00:00.000Z"));
  });

  test("an entry planned for tomorrow is written once its time has passed", async () => {
    const device = await createMirroringDevice();
    await logToast(device, { date: "2027-01-10", meal: "breakfast" });
    const totalBefore = device.healthSink.getTotal("kcal");

    device.clock.setNow("2027-01-10T08:00:00.000Z");
    await device.advanceTime(60_000);

    expect([totalBefore, device.healthSink.getTotal("kcal")]).toEqual([0, 100]);
  });

  test("turning it on writes that day's earlier entries and no older ones", async () => {
    const device = await createHealthDevice();
    await logToast(device, { date: "2027-01-08", meal: "lunch" });
    await logToast(device);

    await device.turnOnHealthSync();

    expect(device.healthSink.getTotal("kcal")).toBe(100);
  });

  test("imported entries are not written", async () => {
    const device = await createMirroringDevice();
    const record = { ...TOAST, id: "imported", deleted: false, date: TODAY, meal: "lunch", source: "import" };

    device
      .getSession()
      .store.saveChanges([{ type: "diaryEntry", record: { ...record, loggedAt: "2027-01-09T08:00:00.000Z" } }]);
    await device.advanceTime();

    expect(device.healthSink.listSamples()).toEqual([]);
  });

  test("water restored from a backup is not written", async () => {
    const device = await createMirroringDevice();
    const record = { id: "restored", deleted: false, date: TODAY, ml: 250, loggedAt: "2027-01-09T08:00:00.000Z" };

    device
      .getSession()
      .store.mergeChanges([{ type: "waterEntry", record: { ...record, updatedAt: IMPORT_UPDATED_AT } }]);
    await device.advanceTime();

    expect(device.healthSink.listSamples()).toEqual([]);
  });

  test("nothing is written after it is turned off", async () => {
    const device = await createMirroringDevice();
    savePreferences(device.getSession(), { healthSyncEnabled: false });

    await logToast(device);

    expect(device.healthSink.listSamples()).toEqual([]);
  });
});

describe("edits", () => {
  test("carbs edited from 20 g to 10 g total 10", async () => {
    const device = await createMirroringDevice();

    updateEntries(device.getSession(), await logToast(device), { carbs: 10 });
    await device.advanceTime();

    expect(device.healthSink.getTotal("carbs")).toBe(10);
  });

  test("a deletion on another device removes the samples", async () => {
    const device = await createMirroringDevice();
    const entryIds = await logToast(device);
    const otherDevice = await createHealthDevice({ server: device.server });

    deleteEntries(otherDevice.getSession(), entryIds);
    await device.advanceTime();

    expect(device.healthSink.listSamples()).toEqual([]);
  });

  test("an edit made while it was off is applied when it is on again", async () => {
    const device = await createMirroringDevice();
    const entryIds = await logToast(device);
    savePreferences(device.getSession(), { healthSyncEnabled: false });
    await device.advanceTime();
    device.clock.setNow("2027-01-20T12:00:00.000Z");
    updateEntries(device.getSession(), entryIds, { kcal: 60 });

    await device.turnOnHealthSync();

    expect(device.healthSink.getTotal("kcal")).toBe(60);
  });

  test("a deletion whose notification a kill prevented is mirrored after the restart", async () => {
    const device = await createMirroringDevice();
    const entryIds = await logToast(device);
    device.stopHealthSync();
    deleteEntries(device.getSession(), entryIds);

    await device.restartApp();

    expect(device.healthSink.listSamples()).toEqual([]);
  });
});

describe("failures", () => {
  test("a failed write is counted", async () => {
    const device = await createMirroringDevice();
    device.healthSink.configure({ failure: "before" });

    await logToast(device);

    expect(device.getHealthStatus().failedEntryCount).toBe(1);
  });

  test.each(["before", "after"])("a write that fails %s its effect is completed at the next start", async failure => {
    const device = await createMirroringDevice();
    device.healthSink.configure({ failure });
    await logToast(device);
    device.healthSink.configure({ failure: "none" });

    await device.restartApp();

    expect(["kcal", "carbs"].map(device.healthSink.getTotal)).toEqual([100, 20]);
  });

  test("a failed deletion is retried at the next start", async () => {
    const device = await createMirroringDevice();
    const entryIds = await logToast(device);
    device.healthSink.configure({ failure: "before" });
    deleteEntries(device.getSession(), entryIds);
    await device.advanceTime();
    device.healthSink.configure({ failure: "none" });

    await device.restartApp();

    expect(device.healthSink.listSamples()).toEqual([]);
  });
});

describe("permissions", () => {
  test("a partial grant writes only the granted metrics", async () => {
    const device = await createHealthDevice();
    device.healthSink.configure({ promptResult: ["kcal"] });
    await device.turnOnHealthSync();

    await logToast(device);

    expect(device.healthSink.listSamples()).toMatchObject([{ metric: "kcal" }]);
  });

  test("a wider grant adds the missing metrics without doubling the others", async () => {
    const device = await createHealthDevice();
    device.healthSink.configure({ promptResult: ["kcal"] });
    await device.turnOnHealthSync();
    await logToast(device);

    device.healthSink.configure({ grantedMetrics: ALL_HEALTH_METRICS });
    await device.returnToForeground();

    expect(["kcal", "carbs"].map(device.healthSink.getTotal)).toEqual([100, 20]);
  });
});

describe("accounts and devices", () => {
  test("an edit after signing out and in again replaces the samples", async () => {
    const device = await createMirroringDevice();
    const entryIds = await logToast(device);
    await device.signOut();
    await device.signIn();

    updateEntries(device.getSession(), entryIds, { kcal: 60 });
    await device.advanceTime();

    expect(device.healthSink.getTotal("kcal")).toBe(60);
  });

  test("an unsent entry that sign-out erased loses its samples at the next sign-in", async () => {
    const device = await createMirroringDevice();
    device.networkMonitor.setOnline(false);
    await logToast(device);
    await device.signOut();
    device.networkMonitor.setOnline(true);

    await device.signIn();

    expect(device.healthSink.listSamples()).toEqual([]);
  });

  test("a second phone with the same health store does not double a total", async () => {
    const device = await createMirroringDevice();
    await logToast(device);

    const secondPhone = await createMirroringDevice({ server: device.server, healthSink: device.healthSink });
    await secondPhone.advanceTime(10_000);

    expect(device.healthSink.getTotal("kcal")).toBe(100);
  });

  test("deleting the account leaves the samples", async () => {
    const device = await createMirroringDevice();
    await logToast(device);

    await device.deleteAccount();
    await device.advanceTime();

    expect(device.healthSink.getTotal("kcal")).toBe(100);
  });

  test("deleting the account erases its ledger", async () => {
    const device = await createMirroringDevice();
    const ledgerStorage = device.storage.openInstance(`health-${device.getSession().user.id}`);
    await logToast(device);
    const keyCountBefore = ledgerStorage.getAllKeys().length;

    await device.deleteAccount();

    expect([keyCountBefore, ledgerStorage.getAllKeys().length]).toEqual([3, 0]);
  });
});
