import { readFileSync } from "node:fs";
import { parse } from "yaml";
import { RECORD_TYPES } from "@/shared/sync";
import { createActionContext } from "@dev/fakes/actionContext";
import { importText, listLiveRecords, previewText, readFixture, readText } from "./transferHelpers";

// Users hold files like this one. Never edit it: add a fixture for each new version.
const BACKUP_V1 = readFixture("dayplate-backup-v1.json");
const { schemas } = parse(readFileSync("api/openapi.yaml", "utf8")).components;

/** Returns the fixture with `value` at `path`, which starts inside its `records`. */
function replaceValue(path, value) {
  const backup = JSON.parse(BACKUP_V1);
  path.slice(0, -1).reduce((parent, key) => parent[key], backup.records)[path.at(-1)] = value;
  return JSON.stringify(backup);
}

/** Yields `[path, value, isValid]` on both sides of each limit that `schemaOrReference` sets for `value`. */
function* listBoundaryCases(schemaOrReference, value, path) {
  const schema = schemas[schemaOrReference.$ref?.split("/").at(-1)] ?? schemaOrReference;
  yield [path, null, false];
  if (schema.maximum !== undefined) {
    yield [path, schema.maximum, true];
    yield [path, schema.maximum + 1, false];
    yield [path, schema.minimum, !schema.exclusiveMinimum];
    yield [path, schema.minimum - 1, false];
    yield [path, schema.minimum + 0.5, schema.type !== "integer"];
  }
  if (schema.maxLength) {
    const hasFixedIds = ["preferences", "habitCheck"].includes(path[0]);
    yield [path, "🍎".repeat(schema.maxLength), !hasFixedIds];
    yield [path, "a".repeat(schema.maxLength + 1), false];
    yield [path, "", !schema.minLength];
  }
  if (schema.enum || schema.pattern || schema.format === "date") {
    yield [path, "other", false];
  }
  if (schema.items) {
    yield [path, Array(schema.maxItems).fill(value[0]), !schema.uniqueItems];
    yield [path, Array(schema.maxItems + 1).fill(value[0]), false];
    yield [path, [], !schema.minItems];
    for (const [index, item] of schema.uniqueItems ? [] : value.entries()) {
      yield* listBoundaryCases(schema.items, item, [...path, index]);
    }
  }
  for (const field of schema.required ?? []) {
    yield [[...path, field], undefined, false];
  }
  for (const field of schema.properties ? Object.keys(value) : []) {
    yield* listBoundaryCases(schema.properties[field], value[field], [...path, field]);
  }
}

function isAccepted(text) {
  try {
    return Boolean(readText(text));
  } catch (error) {
    expect(error.message).toContain("missing or invalid value at records.");
    return false;
  }
}

test.each(RECORD_TYPES)("a version 1 backup restores each %s", type => {
  const overrides = { preferences: { healthSyncEnabled: false }, diaryEntry: { source: "import" } }[type];
  const context = createActionContext();

  importText(context, BACKUP_V1);

  expect(Array.from(context.store.iterateRecords(type))).toEqual(
    JSON.parse(BACKUP_V1).records[type].map(record => ({
      ...record,
      ...overrides,
      updatedAt: "2000-01-01T00:00:00.000Z",
    })),
  );
});

test.each(RECORD_TYPES)("a %s is accepted exactly within the limits of the OpenAPI file", type => {
  const schema = schemas[type[0].toUpperCase() + type.slice(1)];
  const cases = JSON.parse(BACKUP_V1).records[type].flatMap((record, index) => [
    ...listBoundaryCases(schema, record, [type, index]),
  ]);

  expect(cases.filter(([path, value, isValid]) => isAccepted(replaceValue(path, value)) !== isValid)).toEqual([]);
});

test.each([
  [["preferences", 0, "id"], "other", "records.preferences[0].id"],
  [["diaryEntry", 0, "itemId"], undefined, "records.diaryEntry[0].itemId"],
  [["diaryEntry", 0, "grams"], undefined, "records.diaryEntry[0].grams"],
  [["diaryEntry", 0, "date"], "2026-02-30", "records.diaryEntry[0].date"],
  [["diaryEntry", 0, "date"], "0000-01-01", "records.diaryEntry[0].date"],
  [["diaryEntry", 1, "id"], "5f0c9a52-1d3e-4b7a-8c11-000000000010", "records.diaryEntry[1].id"],
  [["template", 0, "items", 0, "servings"], undefined, "records.template[0].items[0]"],
  [["template", 0, "items", 2, "kcal"], undefined, "records.template[0].items[2]"],
  [["habit", 0, "weekdays"], [7], "records.habit[0].weekdays[0]"],
  [["habitCheck", 0, "date"], "2026-03-03", "records.habitCheck[0].id"],
  [["waterEntry"], undefined, "records.waterEntry"],
])("%j set to %j is refused by its path", (path, value, expectedPath) => {
  expect(() => readText(replaceValue(path, value))).toThrow(`at ${expectedPath}.`);
});

test.each([
  ["a truncated file", BACKUP_V1.slice(0, -10), "isn’t valid JSON"],
  ["another app's JSON", '{"entries":[]}', "isn’t a Dayplate backup"],
  ["a later version", BACKUP_V1.replace('"version":1', '"version":2'), "newer version"],
  ["too many records", replaceValue(["waterEntry"], Array(200_000).fill(0)), "more than 200,000"],
])("%s names its cause", (_, text, expectedMessage) => {
  expect(() => readText(text)).toThrow(expectedMessage);
});

test("a reformatted backup with a byte-order mark reads the same", () => {
  expect(readText(`\ufeff${JSON.stringify(JSON.parse(BACKUP_V1), null, 2)}`)).toEqual(readText(BACKUP_V1));
});

test.each(["2026-03-02T09:00:00Z", "2026-03-02 14:30:00+05:30"])("the timestamp %s gets the API's form", loggedAt => {
  expect(readText(replaceValue(["waterEntry", 0, "loggedAt"], loggedAt))).toEqual(readText(BACKUP_V1));
});

test("a backup replaces no record of the account, even one that is older than the backup", () => {
  const context = createActionContext();
  context.clock.setNow("2026-03-01T00:00:00.000Z");
  context.store.saveChanges([{ type: "goals", record: { ...JSON.parse(BACKUP_V1).records.goals[0], kcal: 1800 } }]);

  importText(context, BACKUP_V1);

  expect(listLiveRecords(context, "goals")).toMatchObject([{ kcal: 1800 }]);
});

test("the preview does not count the deleted products that recipes need", () => {
  expect(previewText(createActionContext(), BACKUP_V1).plan.newRecordCounts.get("product")).toBe(2);
});
