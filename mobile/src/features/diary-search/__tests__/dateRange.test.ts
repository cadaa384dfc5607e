import { changeRangeBound, getPeriodRange } from "../model/dateRange";

test.each([
  ["thisWeek", 0, "2028-02-06", "2028-02-12"],
  ["thisWeek", 1, "2028-02-07", "2028-02-13"],
  ["thisMonth", 1, "2028-02-01", "2028-02-29"],
])("%s of 9 February 2028 with first weekday %d is %s to %s", (period, firstWeekday, startDate, endDate) => {
  expect(getPeriodRange(period, "2028-02-09", firstWeekday)).toEqual({ startDate, endDate });
});

test("a start after the end moves the end with it", () => {
  const range = changeRangeBound({ startDate: "2027-01-01", endDate: "2027-01-05" }, "startDate", "2027-01-08");

  expect(range).toEqual({ startDate: "2027-01-08", endDate: "2027-01-08" });
});
