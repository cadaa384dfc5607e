import { createMemoryStorage } from "@dev/fakes/memoryStorage";
import { openSampleLedger } from "../model/sampleLedger";

/** As release 1.0.0 stored it. A later release that cannot read these values would write every sample again. */
const RELEASED_VALUES = {
  scope: '{"startDate":"2027-01-09","grantedMetrics":["ml"]}',
  queue: '["diaryEntry:toast"]',
  "waterEntry:glass": '{"version":1799496000000,"hasSamples":true,"sentRevision":"2027-01-09T12:00:00.000Z ml"}',
};

function openReleasedLedger() {
  const storage = createMemoryStorage().openInstance("health");
  Object.entries(RELEASED_VALUES).forEach(([key, value]) => storage.set(key, value));
  return openSampleLedger(storage);
}

test("reads a released scope", () => {
  expect(openReleasedLedger().getScope()).toEqual({ startDate: "2027-01-09", grantedMetrics: ["ml"] });
});

test("reads a released queue", () => {
  expect(openReleasedLedger().loadQueue()).toEqual([{ entryType: "diaryEntry", entryId: "toast" }]);
});

test("reads released rows", () => {
  const ledger = openReleasedLedger();

  expect(ledger.listRowRefs().map(ledger.getRow)).toEqual([
    { version: 1799496000000, hasSamples: true, sentRevision: "2027-01-09T12:00:00.000Z ml" },
  ]);
});
