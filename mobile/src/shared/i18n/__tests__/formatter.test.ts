import { createTestFormatter } from "@dev/fakes/testFormatter";
import { i18n } from "../i18n";

const normalizeSpaces = text => text.replace(/\s/g, " ");

test.each([
  [180.4, "metric", "180 g"],
  [0.6, "metric", "0.6 g"],
  [0.01, "metric", "<0.1 g"],
  [150, "imperial", "5.3 oz"],
])("formats %d g in %s units as %s", (grams, unitSystem, expected) => {
  expect(normalizeSpaces(createTestFormatter({ unitSystem }).formatWeight(grams))).toBe(expected);
});

test("joins a number and its unit with a non-breaking space", () => {
  expect(createTestFormatter().formatKcal(1064)).toBe("1,064\u00a0kcal");
});

test.each([
  [{ label: "serving", quantity: 1 }, "1 serving"],
  [{ label: "serving", quantity: 1.5 }, "1.5 servings"],
  [{ label: "cup, sliced", quantity: 2 }, "2 cups, sliced"],
  [{ label: "large", quantity: 2 }, "2 large"],
])("formats the portion %j as %s", (portion, expected) => {
  expect(normalizeSpaces(createTestFormatter().formatPortion(portion))).toBe(expected);
});

test("formats a field's number with the locale's separator and no grouping", () => {
  expect(createTestFormatter({ locale: "de-DE" }).formatInputNumber(1234.567)).toBe("1234,57");
});

test.each([
  ["2027-01-08", "Yesterday"],
  ["2027-01-05", "Tue, Jan 5"],
  ["2026-12-27", "Sun, Dec 27, 2026"],
])("formats %s relative to 2027-01-09 as %s", (date, expected) => {
  expect(createTestFormatter().formatRelativeDate(date, "2027-01-09")).toBe(expected);
});

test("follows the phone's 24-hour setting over the locale", () => {
  expect(createTestFormatter({ uses24HourClock: true }).formatTime("21:45")).toBe("21:45");
});

test("interpolates a user's text literally", () => {
  const name = "<b>$t(common.undo) {{meal}}";

  expect(i18n.t("diary.deleted", { name })).toBe(`${name} deleted`);
});
