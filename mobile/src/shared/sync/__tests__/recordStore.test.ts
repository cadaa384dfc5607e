import { listDates } from "@/shared/lib/calendarDate";
import { createActionContext, type FakeActionContext } from "@dev/fakes/actionContext";
import type { RecordStore } from "..";
import {
  createBreakfast,
  createProduct,
  createWater,
  EARLIER,
  LATER,
  listWaterIds,
  NOW,
  TODAY,
  YESTERDAY,
} from "./testRecords";

let store: RecordStore;
let clock: FakeActionContext["clock"];

beforeEach(() => {
  ({ store, clock } = createActionContext());
});

afterEach(() => jest.restoreAllMocks());

describe("saveChanges", () => {
  test("stores a record synchronously with the current time", () => {
    clock.setNow(LATER);

    store.saveChanges([createWater("a")]);

    expect(store.getRecord("waterEntry", "a")).toEqual(createWater("a", { updatedAt: LATER }).record);
  });

  test("dates an edit 1 ms after the previous version when the clock is behind", () => {
    store.saveChanges([createWater("a")]);
    clock.setNow("2001-01-01T00:00:00.000Z");

    store.saveChanges([createWater("a", { ml: 500 })]);

    expect(store.getRecord("waterEntry", "a")).toMatchObject({ ml: 500, updatedAt: "2027-01-09T12:00:00.001Z" });
  });

  test("keeps the last of two drafts of one record", () => {
    store.saveChanges([createWater("a"), createWater("a", { date: YESTERDAY })]);

    expect([listWaterIds(store, TODAY), listWaterIds(store, YESTERDAY)]).toEqual([[], ["a"]]);
  });

  test("moves an entry to another day under the same id", () => {
    store.saveChanges([createWater("a"), createWater("b")]);

    store.saveChanges([createWater("a", { date: YESTERDAY })]);

    expect([listWaterIds(store, TODAY), listWaterIds(store, YESTERDAY)]).toEqual([["b"], ["a"]]);
  });

  test("keeps a deleted record as a tombstone that lists omit", () => {
    store.saveChanges([createProduct("a", { deleted: true }), createWater("a", { deleted: true })]);

    expect([store.listRecords("product"), listWaterIds(store)]).toEqual([[], []]);
    expect(store.getRecord("product", "a")?.deleted).toBe(true);
    expect([...store.iterateRecords("waterEntry")]).toHaveLength(1);
  });

  test("keeps unknown fields and drops a known field that the draft omits", () => {
    const fields = { brand: "Mill", barcode: "4006381333931" };
    store.mergeChanges([createProduct("a", fields)]);

    store.saveChanges([createProduct("a")]);

    expect(store.getRecord("product", "a")).toHaveProperty("barcode", fields.barcode);
    expect(store.getRecord("product", "a")).not.toHaveProperty("brand");
  });
});

test("mergeChanges stores and counts only new records and later versions", () => {
  store.saveChanges([createWater("older"), createWater("equal"), createWater("later")]);

  const mergedCount = store.mergeChanges([
    createWater("older", { ml: 1, updatedAt: EARLIER }),
    createWater("equal", { ml: 1, updatedAt: NOW }),
    createWater("later", { ml: 1, updatedAt: LATER }),
    createWater("new", { ml: 1, updatedAt: EARLIER }),
  ]);

  expect(mergedCount).toBe(2);
  expect(store.listPartition("waterEntry", TODAY).map(entry => entry.ml)).toEqual([250, 250, 1, 1]);
});

describe("reads", () => {
  test("return the same objects until their content changes", () => {
    store.saveChanges([createWater("a"), createProduct("a")]);
    const entries = store.listPartition("waterEntry", TODAY);
    const products = store.listRecords("product");
    const emptyDay = store.listPartition("diaryEntry", TODAY);

    store.saveChanges([createWater("b", { date: YESTERDAY })]);

    expect(store.listPartition("waterEntry", TODAY)).toBe(entries);
    expect(store.listPartition("diaryEntry", TODAY)).toBe(emptyDay);
    expect(store.listRecords("product")).toBe(products);
    expect(store.getRecord("product", "a")).toBe(products[0]);
  });

  test("return a new array after a change and leave the old one intact", () => {
    store.saveChanges([createWater("a"), createProduct("a")]);
    const readLists = () => [store.listPartition("waterEntry", TODAY), store.listRecords("product")];
    const oldLists = readLists();

    store.saveChanges([createWater("b"), createProduct("b")]);

    expect([...oldLists, ...readLists()].map(list => list.length)).toEqual([1, 1, 2, 2]);
  });

  test("list the partition keys of a long history in ascending order", () => {
    const dates = listDates("2025-01-01", 300);

    [...dates].reverse().forEach(date => store.saveChanges([createWater(date, { date })]));

    expect(store.listPartitionKeys("waterEntry")).toEqual(dates);
  });

  test("find a habit's checks by month", () => {
    const check = { id: "walk:2026-12-31", deleted: false, habitId: "walk", date: "2026-12-31", done: true };

    store.saveChanges([{ type: "habitCheck", record: check }]);

    expect(store.listPartition("habitCheck", "walk:2026-12")).toStrictEqual([{ ...check, updatedAt: NOW }]);
  });

  test("expose a partition's text with each string as JSON writes it", () => {
    store.saveChanges([createBreakfast("a", 'Crème "brûlée"')]);

    expect(store.readPartitionText("diaryEntry", TODAY)).toContain(JSON.stringify('Crème "brûlée"'));
  });
});

describe("listeners", () => {
  test("receive each write until they unsubscribe", () => {
    const listener = jest.fn();
    const unsubscribe = store.subscribeToChanges(listener);

    store.saveChanges([createWater("a")]);
    unsubscribe();
    store.saveChanges([createWater("b")]);

    expect(listener.mock.calls).toEqual([[[createWater("a")]]]);
    expect(store.state.getState().revision).toBe(2);
  });

  test("that throw neither fail the write nor keep it from other listeners", () => {
    jest.spyOn(console, "error").mockImplementation();
    const throwError = () => {
      throw new Error("Faulty listener");
    };
    const listener = jest.fn();
    store.state.subscribe(throwError);
    store.subscribeToChanges(throwError);
    store.subscribeToChanges(listener);

    store.saveChanges([createWater("a")]);

    expect(listWaterIds(store)).toEqual(["a"]);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
