import { fireEvent, screen } from "@testing-library/react-native";
import { saveGoals } from "@/entities/account";
import { logEntries } from "@/entities/diary";
import { saveProduct } from "@/entities/food";
import { advanceTimers, pressButton, pressControl, renderApp, runAndSettle } from "@dev/testing/renderApp";
import { createTestServices } from "@dev/testing/testServices";

const SOUP = { itemType: "manual", nameSnapshot: "Soup", kcal: 320, protein: 12, fat: 8, carbs: 40 };
const LUNCH_TODAY = { date: "2027-01-09", meal: "lunch" };

const renderWithSoup = (slot = LUNCH_TODAY) => renderApp({ seed: session => logEntries(session, [SOUP], slot) });
const getSelectedDay = () => screen.getByRole("radio", { checked: true });

async function renderBeforeMidnight() {
  const services = createTestServices();
  services.clock.setNow("2027-01-09T23:50:00.000Z");
  await renderApp({ services });
  return services;
}

test("an empty day says that nothing is logged", async () => {
  await renderApp();

  expect(screen.getByText("Nothing logged yet")).toBeOnTheScreen();
});

test("the day's entries count against the goal", async () => {
  await renderWithSoup();

  expect(screen.getByText("1,680 kcal left")).toBeOnTheScreen();
});

test("going over the goal is stated as an amount", async () => {
  await renderApp({
    seed(session) {
      saveGoals(session, { kcal: 840 });
      logEntries(session, [SOUP, SOUP, SOUP], LUNCH_TODAY);
    },
  });

  expect(screen.getByText("120 kcal over")).toBeOnTheScreen();
});

test("the week strip opens another day", async () => {
  await renderWithSoup({ date: "2027-01-08", meal: "dinner" });

  await pressControl("radio", "Friday, January 8, 2027");

  expect(screen.getByText("Soup")).toBeOnTheScreen();
});

test("the calendar opens a day of another year", async () => {
  await renderWithSoup({ date: "2026-01-20", meal: "dinner" });

  await pressButton("January 2027, open calendar");
  await pressButton("Previous year");
  await pressControl("radio", "Tuesday, January 20, 2026");

  expect(screen.getByText("Soup")).toBeOnTheScreen();
});

test("an entry is deleted by its accessibility action", async () => {
  await renderWithSoup();
  const entryRow = screen.getByRole("button", { name: /^Soup/ });

  await runAndSettle(() => fireEvent(entryRow, "accessibilityAction", { nativeEvent: { actionName: "delete" } }));

  expect(screen.getByText("Nothing logged yet")).toBeOnTheScreen();
});

test("Undo restores a deleted meal", async () => {
  await renderWithSoup();
  await pressButton("Lunch actions");
  await pressButton("Delete all entries");

  await pressButton("Undo");

  expect(screen.getByText("Soup")).toBeOnTheScreen();
});

test("Today moves to the new day when the app stays open past midnight", async () => {
  const { clock } = await renderBeforeMidnight();

  clock.setNow("2027-01-10T00:00:00.000Z");
  await advanceTimers(60_000);

  expect(getSelectedDay()).toHaveAccessibleName("Sunday, January 10, 2027");
});

test("Today moves to the new day when the app resumes in the morning", async () => {
  const { clock, foregroundMonitor } = await renderBeforeMidnight();
  await runAndSettle(() => foregroundMonitor.setForeground(false));

  clock.setNow("2027-01-10T07:00:00.000Z");
  await runAndSettle(() => foregroundMonitor.setForeground(true));

  expect(getSelectedDay()).toHaveAccessibleName("Sunday, January 10, 2027");
});

test("Same as yesterday uses a corrected product's values", async () => {
  const yesterdaysSoup = { ...SOUP, itemType: "product", itemId: "soup", grams: 200 };
  await renderApp({
    seed(session) {
      logEntries(session, [yesterdaysSoup], { date: "2027-01-08", meal: "dinner" });
      saveProduct(session, "soup", { name: "Soup", kcal100: 50, protein100: 2, fat100: 1, carbs100: 8 });
    },
  });

  await pressButton(/^Same as yesterday/);

  expect(screen.getByText("1,900 kcal left")).toBeOnTheScreen();
});
