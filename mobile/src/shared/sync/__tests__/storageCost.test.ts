import { listDates, shiftDate } from "@/shared/lib/calendarDate";
import type { KeyValueStorage } from "@/shared/services";
import { createFakeClock } from "@dev/fakes/fakeClock";
import { createMemoryStorage } from "@dev/fakes/memoryStorage";
import { openReplica, type RecordStore } from "..";
import { createProduct, createWater, TODAY, YESTERDAY } from "./testRecords";

/** Every record of the history is also still queued. */
function createHistory(dayCount: number) {
  const instance = createMemoryStorage().openInstance("account");
  const dates = listDates(shiftDate(TODAY, -dayCount), dayCount);
  const { store } = openReplica(instance, createFakeClock());
  store.mergeChanges(dates.flatMap(date => [createWater(date, { date }), createProduct(date)]));
  return instance;
}

/** Returns how many characters a launch followed by `operation` reads and writes. */
function measureTraffic(instance: KeyValueStorage, operation: (store: RecordStore) => unknown) {
  let characterCount = 0;
  const countText = <Text extends string | undefined>(text: Text) => {
    characterCount += text?.length ?? 0;
    return text;
  };
  const meteredInstance: KeyValueStorage = {
    ...instance,
    getString: key => countText(instance.getString(countText(key))),
    set: (key, value) => instance.set(countText(key), countText(value)),
    getAllKeys: () => instance.getAllKeys().map(countText),
  };
  operation(openReplica(meteredInstance, createFakeClock()).store);
  return characterCount;
}

test.each<[string, (store: RecordStore) => unknown]>([
  ["reading a day", store => store.listPartition("waterEntry", YESTERDAY)],
  ["reading a product", store => store.getRecord("product", YESTERDAY)],
  ["logging on a new day", store => store.saveChanges([createWater("new")])],
  ["creating a product", store => store.saveChanges([createProduct("new")])],
])("launching and %s moves as much data with ten years of history as with a week", (_name, operation) => {
  expect(measureTraffic(createHistory(3650), operation)).toBeLessThan(
    1.1 * measureTraffic(createHistory(7), operation),
  );
});

test("browsing years of days evicts the oldest from the cache", () => {
  const instance = createHistory(1000);
  const { store } = openReplica(instance, createFakeClock());
  const dates = store.listPartitionKeys("waterEntry");
  dates.forEach(date => store.listPartition("waterEntry", date));
  const getString = jest.spyOn(instance, "getString");

  store.listPartition("waterEntry", YESTERDAY);
  store.listPartition("waterEntry", dates[0]);

  expect(getString.mock.calls).toEqual([[`waterEntry/${dates[0]}`]]);
});
