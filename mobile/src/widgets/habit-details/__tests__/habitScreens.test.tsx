import { fireEvent, screen } from "@testing-library/react-native";
import { deleteHabit, EVERY_WEEKDAY, saveHabit, setHabitDone } from "@/entities/habit";
import { logWater } from "@/entities/water";
import { fillField, pressButton, pressControl, renderApp, runAndSettle } from "@dev/testing/renderApp";

function renderWithHabit(url) {
  return renderApp({
    url,
    seed(session) {
      saveHabit(session, "walk", { name: "Walk", weekdays: EVERY_WEEKDAY });
      setHabitDone(session, session.store.getRecord("habit", "walk"), "2027-01-08", true);
    },
  });
}

test("one tap on Today checks a habit and extends its streak", async () => {
  await renderWithHabit("/");

  await pressControl("checkbox", "Walk");

  expect(screen.getByLabelText("Streak: 2 days")).toBeOnTheScreen();
});

test("an unrelated write or a change of day on Today counts no streak again", async () => {
  const { session } = await renderWithHabit("/");
  const getRecord = jest.spyOn(session.store, "getRecord");

  await runAndSettle(() => logWater(session, "2027-01-09", 250));
  await pressControl("radio", "Tuesday, January 5, 2027");

  expect(getRecord).not.toHaveBeenCalledWith("habitCheck", "walk:2027-01-08");
});

test("a streak ends at midnight when the day was not done", async () => {
  const { services } = await renderWithHabit("/habits");

  await runAndSettle(() => {
    services.foregroundMonitor.setForeground(false);
    services.clock.setNow("2027-01-10T07:00:00.000Z");
    services.foregroundMonitor.setForeground(true);
  });

  expect(screen.getByLabelText("Streak: 0 days")).toBeOnTheScreen();
});

test("a double tap on Save creates one habit", async () => {
  const { session } = await renderApp({ url: "/habit/new" });
  await fillField("Name", "Read");
  const saveButton = screen.getByRole("button", { name: "Save habit" });

  await runAndSettle(() => [saveButton, saveButton].forEach(button => fireEvent.press(button)));

  expect(session.store.listRecords("habit")).toMatchObject([{ name: "Read" }]);
});

test("archiving keeps the edits in the form", async () => {
  const { session } = await renderWithHabit("/habit/walk");
  await fillField("Name", "Long walk");

  await pressButton("Archive habit");

  expect(session.store.listRecords("habit")).toMatchObject([{ name: "Long walk", archived: true }]);
});

test("saving keeps a habit that was deleted elsewhere during the edit", async () => {
  const { session } = await renderWithHabit("/habit/walk");
  await fillField("Name", "Long walk");
  await runAndSettle(() => deleteHabit(session, "walk"));

  await pressButton("Save habit");

  expect(session.store.listRecords("habit")).toMatchObject([{ name: "Long walk" }]);
});
