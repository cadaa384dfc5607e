import Papa from "papaparse";
import { createActionContext } from "@dev/fakes/actionContext";
import { importText, listLiveRecords, previewText, readContents, readFixture } from "./transferHelpers";

const SAMPLES = [
  ["myfitnesspal.csv", "MyFitnessPal", 3, 1180.5, {}],
  ["cronometer.csv", "Cronometer", 4, 532.8, { noEnergy: [6] }],
  ["loseit.csv", "Lose It!", 2, 1676, { deleted: [4], exercise: [5] }],
  ["macrofactor.csv", "MacroFactor", 3, 1399, {}],
  ["dayplate-food.csv", "Dayplate", 3, 715, {}],
];

const parseRows = text => Papa.parse(text, { skipEmptyLines: true }).data;

function mapCells(text, mapCell, config?) {
  return Papa.unparse(
    parseRows(text).map(row => row.map(mapCell)),
    config,
  );
}

/** All samples are from March 2026. */
function respellDates(text, formatDay) {
  return mapCells(text, cell =>
    cell.replace(/^(?:2026-0?3-(\d+)|03\/(\d+)\/2026)$/, (_, isoDay, usDay) => formatDay(Number(isoDay ?? usDay))),
  );
}

function swapSeparators(cell) {
  return /^-?[\d.,]+$/.test(cell) ? cell.replace(/[.,]/g, separator => (separator === "." ? "," : ".")) : cell;
}

const RESAVES = {
  "semicolons and decimal commas": text => mapCells(text, swapSeparators, { delimiter: ";" }),
  tabs: text => mapCells(text, String, { delimiter: "\t" }),
  "a byte-order mark before quoted cells": text => `\ufeff${mapCells(text, String, { quotes: true })}`,
  "upper case": text => text.toUpperCase(),
  "lower case": text => text.toLowerCase(),
  "spaces around cells": text => mapCells(text, cell => ` ${cell} `),
  "mixed line breaks": text => mapCells(text, String).replace("\r\n", "\n").replace("\r\n", "\r"),
  "empty rows": text => text.replaceAll("\n", "\n\n , ,\n"),
  "a title above the header": text => `My diary; spring, 2026\n\n${text}`,
  "a totals row": text => `${text}Total,,,999,999,999,999,999\n`,
  "dotted dates": text => respellDates(text, day => `${day}.03.2026`),
  "month names": text => respellDates(text, day => `${day}-Mar-26`),
  "serial dates": text => respellDates(text, day => 46081 + day),
};

function importWithoutCase(text) {
  const context = createActionContext();
  importText(context, text);
  return JSON.parse(JSON.stringify(listLiveRecords(context)).toLowerCase());
}

describe.each(SAMPLES)("%s", (fileName, appName, entryCount, totalKcal, skippedRows) => {
  const text = readFixture(fileName);

  test("gives its source, totals and skipped rows", () => {
    const { file, summary } = previewText(createActionContext(), text);

    expect(file.appName).toBe(appName);
    expect(summary).toMatchObject({ entryCount, totalKcal: expect.closeTo(totalKcal) });
    expect(Object.fromEntries(file.skippedRows)).toEqual(skippedRows);
  });

  test.each(Object.keys(RESAVES))("gives the same entries and ids with %s", resaveName => {
    expect(importWithoutCase(RESAVES[resaveName](text))).toEqual(importWithoutCase(text));
  });
});

test("a MyFitnessPal row is named after its meal, and a custom meal maps by its time", () => {
  expect(readContents(readFixture("myfitnesspal.csv"))).toEqual([
    {
      date: "2026-03-02",
      meal: "breakfast",
      nameSnapshot: "Breakfast (MyFitnessPal)",
      kcal: 410,
      protein: 20,
      fat: 12,
      carbs: 55,
    },
    expect.objectContaining({ meal: "snack", nameSnapshot: "Snacks (MyFitnessPal)" }),
    expect.objectContaining({ meal: "lunch", nameSnapshot: "Second lunch (MyFitnessPal)" }),
  ]);
});

test("a Cronometer amount becomes grams or a portion, and carbs are not net carbs", () => {
  expect(readContents(readFixture("cronometer.csv")).slice(0, 3)).toMatchObject([
    { meal: "breakfast", grams: 40, portion: undefined, carbs: 27.1 },
    { meal: "lunch", grams: undefined, portion: { label: 'medium - 8" diameter', quantity: 2 } },
    { meal: "snack", portion: { label: "cup, diced", quantity: 1 } },
  ]);
});

test.each(["Type", "Meal"])("Lose It! with a %s column is month first, with n/a as 0", columnName => {
  expect(readContents(readFixture("loseit.csv").replace("Type", columnName))).toMatchObject([
    { date: "2026-03-02", meal: "breakfast", nameSnapshot: "Cottage Cheese", grams: 200 },
    { date: "2026-03-02", meal: "dinner", kcal: 1480, fat: 0 },
  ]);
});

test("Lose It!'s 1,480 calories stay 1480 beside decimal commas", () => {
  const text = mapCells(readFixture("loseit.csv"), cell => cell.replace(".", ","), { delimiter: ";" });

  expect(readContents(text)).toMatchObject([{ fat: 8.6 }, { kcal: 1480 }]);
});

test("MacroFactor's grams are quantity times serving weight, except for Quick Add", () => {
  expect(readContents(readFixture("macrofactor.csv"))).toMatchObject([
    { meal: "breakfast", grams: 150, portion: { label: "large", quantity: 3 } },
    { meal: "dinner", grams: 180, portion: undefined },
    { meal: "lunch", grams: undefined, portion: undefined, kcal: 950, protein: 0 },
  ]);
});
