import { countDaysBetween, getWeekStart, listDates, shiftDate, shiftMonth } from "../calendarDate";

test("shifts a date across a year boundary", () => {
  expect(shiftDate("2027-01-01", -1)).toBe("2026-12-31");
});

test("shifts to the last day of a shorter month", () => {
  expect(shiftMonth("2027-03-31", -1)).toBe("2027-02-28");
});

test("counts whole days across a clock change", () => {
  expect(countDaysBetween("2026-10-24", "2026-10-26")).toBe(2);
});

test("lists consecutive dates through a leap day", () => {
  expect(listDates("2028-02-28", 3)).toEqual(["2028-02-28", "2028-02-29", "2028-03-01"]);
});

test.each([
  [0, "2027-01-03"],
  [1, "2027-01-04"],
  [6, "2027-01-09"],
])("with first weekday %d, the week of Saturday 2027-01-09 starts on %s", (firstWeekday, expected) => {
  expect(getWeekStart("2027-01-09", firstWeekday)).toBe(expected);
});
