import fc from "fast-check";
import { deleteEntries, listMealEntries, logEntries, MEALS, updateEntries } from "@/entities/diary";
import { shiftDate } from "@/shared/lib/calendarDate";
import { RECORD_TYPES } from "@/shared/sync";
import { buildDemoChanges } from "@dev/demo/buildDemoChanges";
import { createActionContext } from "@dev/fakes/actionContext";
import { createFakeClock } from "@dev/fakes/fakeClock";
import { exportText, importText, listLiveRecords, readFixture } from "./transferHelpers";

const SOUP = { itemType: "manual", nameSnapshot: "Soup", kcal: 320.5, protein: 12, fat: 8, carbs: 40 };
const LUNCH = { date: "2026-03-02", meal: "lunch" };

function createRestoredContext() {
  const context = createActionContext();
  importText(context, readFixture("dayplate-backup-v1.json"));
  return context;
}

test.each([
  ["food", readFixture("dayplate-food.csv")],
  ["water", "\ufeffDate,Time,Water (ml)\r\n2026-03-02,09:00,250\r\n"],
  ["habits", "\ufeffDate,Habit\r\n2026-03-02,'+10 push-ups\r\n"],
])("the %s CSV has a byte-order mark, a header and one row a record", (kind, expectedText) => {
  expect(exportText(createRestoredContext(), kind)).toBe(expectedText);
});

test.each(["=SUM(A1)", "+1 egg", "-1+1", "@home", "'nduja", "007", "1/2"])("the name %s stays text", nameSnapshot => {
  const context = createActionContext();
  logEntries(context, [{ ...SOUP, nameSnapshot, portion: { label: nameSnapshot, quantity: 1 } }], LUNCH);

  expect(exportText(context, "food")).toContain(`,'${nameSnapshot},1,'${nameSnapshot},`);
});

test("a locale with decimal commas gets semicolons", () => {
  const context = createActionContext();
  logEntries(context, [SOUP], LUNCH);

  expect(exportText(context, "food", ",")).toContain("2026-03-02;12:30;Lunch;Soup;;;;320,5;12;8;40;");
});

test("a row that was copied to another day in a spreadsheet is added", () => {
  const text = readFixture("dayplate-food.csv");
  const copiedRow = text.split("\r\n")[1].replace("2026-03-02", "2026-03-20");

  expect(importText(createRestoredContext(), text + copiedRow)).toBe(1);
});

test("a backup of the demo account restores every record", () => {
  const [source, target] = [createActionContext(), createActionContext()];
  source.store.mergeChanges(buildDemoChanges(source.clock.now(), "UTC"));

  importText(target, exportText(source, "backup"));

  for (const type of RECORD_TYPES) {
    const expectedRecords = listLiveRecords(source, type).map(record => ({ ...record, updatedAt: expect.any(String) }));
    expect(listLiveRecords(target, type)).toMatchObject(expectedRecords);
  }
});

describe.each(["food", "backup"])("the %s export", kind => {
  const fragment = fc.oneof(fc.constantFrom(..."=+-@'\",;.\n\t 1"), fc.string({ unit: "grapheme", maxLength: 3 }));
  const text = fc
    .string({ unit: fragment, maxLength: 8 })
    .map(value => value.trim())
    .filter(value => value && value.length <= 80);
  const createNumberArbitrary = (min, max) =>
    fc.oneof(
      fc.double({ min, max, noNaN: true }),
      fc.integer({ min: 1, max: 999_999 }).map(value => value / 1000),
    );
  const macro = createNumberArbitrary(0, 5000);
  const grams = createNumberArbitrary(0.001, 5000);
  const loggedFood = fc.record({
    slot: fc.record({
      date: fc.nat(40).map(dayCount => shiftDate("2026-03-01", dayCount)),
      meal: fc.constantFrom(...MEALS),
    }),
    repeatCount: fc.integer({ min: 1, max: 2 }),
    item: fc.oneof(
      fc.record({ itemType: fc.constant("manual"), grams: fc.option(grams, { nil: undefined }) }),
      fc.record({ itemType: fc.constantFrom("product", "recipe"), itemId: fc.uuid(), grams }),
    ),
    content: fc.record({
      nameSnapshot: text,
      portion: fc.option(fc.record({ label: text, quantity: createNumberArbitrary(0.001, 100_000) }), {
        nil: undefined,
      }),
      kcal: createNumberArbitrary(0, 45_000),
      protein: macro,
      fat: macro,
      carbs: macro,
    }),
  });

  /** Returns the entries in the order of the Today screen, with the fields that this kind of file carries. */
  function listDiary({ store }) {
    return store
      .listPartitionKeys("diaryEntry")
      .flatMap(date => MEALS.flatMap(meal => listMealEntries(store, { date, meal })))
      .map(entry => ({
        ...entry,
        updatedAt: undefined,
        source: undefined,
        ...(kind === "food" && { itemType: undefined, itemId: undefined, loggedAt: entry.loggedAt.slice(0, 16) }),
      }));
  }

  test("gives the same diary in a new account and adds nothing to its own", () => {
    const property = fc.property(
      fc.array(loggedFood, { minLength: 1, maxLength: 12 }),
      fc.constantFrom("UTC", "Europe/Berlin", "America/New_York", "Asia/Kathmandu"),
      fc.constantFrom(".", ","),
      (loggedFoods, timeZone, decimalSeparator) => {
        const clock = createFakeClock(undefined, timeZone);
        const [source, target] = [createActionContext({ clock }), createActionContext({ clock })];
        for (const { slot, repeatCount, item, content } of loggedFoods) {
          logEntries(source, Array(repeatCount).fill({ ...item, ...content }), slot);
        }
        const exportedText = exportText(source, kind, decimalSeparator);

        importText(target, exportedText);

        expect(listDiary(target)).toEqual(listDiary(source));
        expect(importText(source, exportedText)).toBe(0);
      },
    );
    fc.assert(property, { seed: 20_260_302, numRuns: 200 });
  });

  test("leaves out deleted entries", () => {
    const context = createActionContext();
    deleteEntries(context, logEntries(context, [SOUP], LUNCH));

    expect(exportText(context, kind)).not.toContain("Soup");
  });

  test("undoes no later edit or deletion in its own account", () => {
    const context = createActionContext();
    const [editedId, deletedId] = logEntries(context, [SOUP, SOUP], LUNCH);
    const exportedText = exportText(context, kind);
    updateEntries(context, [editedId], { kcal: 1 });
    deleteEntries(context, [deletedId]);

    importText(context, exportedText);

    expect(listLiveRecords(context)).toMatchObject([{ id: editedId, kcal: 1 }]);
  });
});
