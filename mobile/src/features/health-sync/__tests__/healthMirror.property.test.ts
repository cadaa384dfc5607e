import fc from "fast-check";
import { deleteEntries, logEntries, restoreEntries, updateEntries } from "@/entities/diary";
import { deleteWaterEntry, listWaterEntries, logWater } from "@/entities/water";
import { ALL_HEALTH_METRICS } from "@/shared/services";
import { createHealthDevice, createMirroringDevice, TOAST, TODAY } from "./healthDevice";

beforeEach(() => jest.useFakeTimers());

function listAllEntries({ store }) {
  return [...store.iterateRecords("diaryEntry"), ...store.iterateRecords("waterEntry")];
}

function pickEntryIds({ store }, number) {
  const entries = [...store.iterateRecords("diaryEntry")];
  return entries.length > 0 ? [entries[number % entries.length].id] : [];
}

const EDITS = {
  logFood: (session, number) => logEntries(session, [{ ...TOAST, kcal: number }], { date: TODAY, meal: "lunch" }),
  logWater: (session, number) => logWater(session, TODAY, number),
  editFood: (session, number) => updateEntries(session, pickEntryIds(session, number), { carbs: number }),
  deleteFood: (session, number) => deleteEntries(session, pickEntryIds(session, number)),
  restoreFood: (session, number) => restoreEntries(session, pickEntryIds(session, number)),
  deleteWater(session) {
    const [entry] = listWaterEntries(session.store, TODAY);
    return entry && deleteWaterEntry(session, entry);
  },
};

const FAULTS = {
  failBeforeEffect: device => device.healthSink.configure({ failure: "before" }),
  failAfterEffect: device => device.healthSink.configure({ failure: "after" }),
  endFailures: device => device.healthSink.configure({ failure: "none" }),
  restartApp: device => device.restartApp(),
  async revokeCarbs(device) {
    device.healthSink.configure({ grantedMetrics: ALL_HEALTH_METRICS.filter(metric => metric !== "carbs") });
    await device.returnToForeground();
  },
  async signOutAndIn(device) {
    await device.signOut();
    await device.signIn();
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS), ...Object.keys(EDITS), ...Object.keys(FAULTS)),
  number: fc.integer({ min: 1, max: 500 }),
  isOnOtherDevice: fc.boolean(),
  pauseMs: fc.constantFrom(0, 100, 1000),
});

test("after any sequence of edits, failures and restarts, the health totals equal the diary's", async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }), async steps => {
    const device = await createMirroringDevice();
    const otherDevice = await createHealthDevice({ server: device.server });

    for (const { name, number, isOnOtherDevice, pauseMs } of steps) {
      EDITS[name]?.((isOnOtherDevice ? otherDevice : device).getSession(), number);
      await FAULTS[name]?.(device);
      await device.advanceTime(pauseMs);
    }
    device.healthSink.configure({ failure: "none", grantedMetrics: ALL_HEALTH_METRICS });
    await device.restartApp();

    const entries = listAllEntries(device.getSession()).filter(entry => !entry.deleted);
    const diaryTotals = ALL_HEALTH_METRICS.map(metric => entries.reduce((sum, entry) => sum + (entry[metric] ?? 0), 0));
    device.stopApp();
    otherDevice.stopApp();
    expect(ALL_HEALTH_METRICS.map(device.healthSink.getTotal)).toEqual(diaryTotals);
  });

  await fc.assert(property, { seed: 20270109, numRuns: 150 });
});
