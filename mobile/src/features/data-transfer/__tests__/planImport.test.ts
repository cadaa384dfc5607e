import { deleteEntries, listMealEntries, logEntries, updateEntries } from "@/entities/diary";
import { openReplica, StorageWriteError } from "@/shared/sync";
import { createActionContext } from "@dev/fakes/actionContext";
import { completeTask } from "@dev/fakes/completeTask";
import { buildCronometerCsv } from "@dev/fakes/cronometerCsv";
import { createFakeClock } from "@dev/fakes/fakeClock";
import { createMemoryStorage } from "@dev/fakes/memoryStorage";
import { applyImport } from "../model/planImport";
import { buildCsv, importText, listLiveRecords, previewText, readFixture } from "./transferHelpers";

const CRONOMETER_CSV = readFixture("cronometer.csv");

function createImportedContext(text = CRONOMETER_CSV, timeZone = "UTC") {
  const context = createActionContext({ clock: createFakeClock(undefined, timeZone) });
  importText(context, text);
  return context;
}

const listIds = context => listLiveRecords(context).map(entry => entry.id);

test("a preview writes nothing", () => {
  const context = createActionContext();

  previewText(context, CRONOMETER_CSV);

  expect(context.store.state.getState().revision).toBe(0);
});

test("a row becomes a manual entry with the id that every release derives for it", () => {
  expect(listLiveRecords(createImportedContext(CRONOMETER_CSV, "Europe/Berlin"))[0]).toMatchObject({
    id: "ff7aa919-d58e-5d8f-a937-eb102a236715",
    updatedAt: "2000-01-01T00:00:00.000Z",
    loggedAt: "2026-03-02T07:05:00.000Z",
    itemType: "manual",
    source: "import",
  });
});

test("a device in another time zone derives the same ids", () => {
  expect(listIds(createImportedContext(CRONOMETER_CSV, "Pacific/Auckland"))).toEqual(listIds(createImportedContext()));
});

test("an id ignores Unicode form, punctuation, rounding noise and a missing time", () => {
  const original = buildCsv([{ name: "Mum's purée", kcal: "12.349999999999", time: "13:00" }]);
  const resaved = buildCsv([{ name: "Mum’s\u00a0pure\u0301e", kcal: "12.35" }]);

  expect(listIds(createImportedContext(resaved))).toEqual(listIds(createImportedContext(original)));
});

test("rows without a time keep the order of the file", () => {
  const names = ["Soup", "Bread", "Apple", "Tea", "Cake"];
  const { store } = createImportedContext(buildCsv(names.map(name => ({ name }))));

  expect(listMealEntries(store, { date: "2026-03-02", meal: "lunch" }).map(entry => entry.nameSnapshot)).toEqual(names);
});

test("an overlapping file adds only its new rows, including one more identical row", () => {
  const context = createImportedContext(buildCsv([{ date: "2026-03-01" }, {}]));
  const text = buildCsv([{ date: "2026-03-03" }, {}, {}]);

  expect(previewText(context, text).plan.existingEntryCount).toBe(1);
  expect(importText(context, text)).toBe(2);
});

test.each([
  ["edited", (context, id) => updateEntries(context, [id], { kcal: 1 })],
  ["moved", (context, id) => updateEntries(context, [id], { date: "2026-04-01" })],
  ["deleted", (context, id) => deleteEntries(context, [id])],
])("an entry that was %s stays so after another import, and counts as existing", (_, changeEntry) => {
  const context = createImportedContext();
  changeEntry(context, listIds(context)[2]);
  const expectedEntries = listLiveRecords(context);

  expect(previewText(context, CRONOMETER_CSV).plan.existingEntryCount).toBe(4);
  importText(context, CRONOMETER_CSV);

  expect(listLiveRecords(context)).toEqual(expectedEntries);
});

test("an edit that arrives between the preview and the import is kept", () => {
  const context = createActionContext();
  const { plan } = previewText(context, buildCsv([{}]));
  const [entry] = listLiveRecords(createImportedContext(buildCsv([{}])));
  context.store.saveChanges([{ type: "diaryEntry", record: { ...entry, kcal: 7 } }]);

  completeTask(applyImport(context.store, plan));

  expect(listLiveRecords(context)).toMatchObject([{ kcal: 7 }]);
});

test("a row that was also logged in Dayplate is not added", () => {
  const context = createActionContext();
  const soup = { itemType: "manual", nameSnapshot: "soup", kcal: 100, protein: 0, fat: 0, carbs: 0 };
  logEntries(context, [soup], { date: "2026-03-02", meal: "lunch" });

  expect(importText(context, buildCsv([{}]))).toBe(0);
});

test("after a full disk, importing again adds exactly the rest", () => {
  const instance = createMemoryStorage().openInstance("account");
  let remainingWriteCount = 400;
  function set(key, value) {
    if (remainingWriteCount-- <= 0) {
      throw new Error("No space left on device");
    }
    instance.set(key, value);
  }
  const openContext = storage => createActionContext({ store: openReplica(storage, createFakeClock()).store });
  const text = buildCronometerCsv(1000);
  expect(() => importText(openContext({ ...instance, set }), text)).toThrow(StorageWriteError);

  const restartedContext = openContext(instance);
  const storedCount = listLiveRecords(restartedContext).length;

  expect(storedCount).toBeGreaterThan(0);
  expect(importText(restartedContext, text)).toBe(1000 - storedCount);
  expect(listLiveRecords(restartedContext)).toHaveLength(1000);
});
