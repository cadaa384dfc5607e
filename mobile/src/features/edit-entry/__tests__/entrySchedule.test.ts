import { changeScheduleSlot, getEntrySchedule, getScheduleFields } from "../model/entrySchedule";

const ENTRY = { date: "2027-05-02", meal: "snack", loggedAt: "2027-05-01T22:30:12.345Z" };

test("an entry from Berlin saved unchanged in New York keeps its day and time", () => {
  const schedule = getEntrySchedule(ENTRY, "America/New_York");

  expect(getScheduleFields(ENTRY, schedule, "America/New_York")).toEqual(ENTRY);
});

test("moving an entry to another day keeps its local time", () => {
  const schedule = changeScheduleSlot(getEntrySchedule(ENTRY, "Europe/Berlin"), { date: "2027-01-09", meal: "snack" });

  expect(getScheduleFields(ENTRY, schedule, "Europe/Berlin").loggedAt).toBe("2027-01-08T23:30:00.000Z");
});

test("a meal's usual time follows a change of meal", () => {
  const schedule = { date: "2027-01-08", meal: "lunch", time: "12:30" };

  expect(changeScheduleSlot(schedule, { date: "2027-01-08", meal: "dinner" }).time).toBe("19:00");
});
