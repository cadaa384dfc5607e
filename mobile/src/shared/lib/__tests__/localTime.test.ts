import { formatTimestamp, getLocalDateTime, getTimestampMs } from "../localTime";

test("00:30 on 10 February at UTC+8 is on 10 February", () => {
  const timestampMs = Date.parse("2027-02-09T16:30:00.000Z");

  expect(getLocalDateTime(timestampMs, "Asia/Singapore")).toEqual({ date: "2027-02-10", time: "00:30" });
});

test.each([
  ["in winter", "2027-01-09", "15:00", "2027-01-09T14:00:00.000Z"],
  ["on the day before a clock change", "2026-10-24", "15:00", "2026-10-24T13:00:00.000Z"],
  ["on the day of a clock change", "2026-10-25", "15:00", "2026-10-25T14:00:00.000Z"],
  ["that is repeated", "2026-10-25", "02:30", "2026-10-25T00:30:00.000Z"],
  ["that is skipped", "2026-03-29", "02:30", "2026-03-29T01:30:00.000Z"],
])("resolves a Berlin time %s", (_description, date, time, expected) => {
  expect(formatTimestamp(getTimestampMs({ date, time }, "Europe/Berlin"))).toBe(expected);
});
