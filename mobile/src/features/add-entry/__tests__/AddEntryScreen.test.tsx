import { fireEvent, screen } from "@testing-library/react-native";
import { fillField, pressButton, pressControl, renderApp, runAndSettle } from "@dev/testing/renderApp";
import { logProduct, saveTemplate, TODAY } from "./accountFixture";

const SEARCH_LABEL = "Search foods, recipes, templates";

async function openAddEntry(seed) {
  const { session } = await renderApp({ seed });
  await pressButton("Add food");
  return () => session.store.listPartition("diaryEntry", TODAY);
}

test("a second tap on an added food undoes it", async () => {
  const listTodayEntries = await openAddEntry(session => logProduct(session, "Soup", 300, ["2027-01-05"]));
  await pressButton("Add Soup");
  expect(screen.getByText("1 added to lunch")).toBeOnTheScreen();

  await pressButton("Undo adding Soup");

  expect(listTodayEntries()).toEqual([]);
});

test("a double tap adds a typed meal once", async () => {
  const listTodayEntries = await openAddEntry();
  await fillField(SEARCH_LABEL, "2 eggs, 150g rice");
  const addButton = screen.getByRole("button", { name: "Add 2 to lunch" });

  await runAndSettle(() => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  expect(listTodayEntries()).toHaveLength(2);
});

test("a template without items says that it has nothing to add", async () => {
  await openAddEntry(session => saveTemplate(session, "Brunch", []));

  await pressButton("Add Brunch");

  expect(screen.getByText(/nothing in this yet/)).toBeOnTheScreen();
});

test("a screen left open overnight adds to the new day's breakfast", async () => {
  const { services, session } = await renderApp({ url: "/add-entry" });
  await runAndSettle(() => services.foregroundMonitor.setForeground(false));
  services.clock.setNow("2027-01-10T07:00:00.000Z");
  await runAndSettle(() => services.foregroundMonitor.setForeground(true));

  await fillField(SEARCH_LABEL, "350");
  await pressButton("Add 350 kcal to breakfast");

  expect(session.store.listPartition("diaryEntry", "2027-01-10")).toHaveLength(1);
});

test("switching the meal says where the added foods went", async () => {
  await openAddEntry(session => logProduct(session, "Soup", 300, ["2027-01-05"]));
  await pressButton("Add Soup");

  await pressButton(/^Lunch/);
  await pressControl("radio", "Dinner");

  expect(screen.getByText("Soup added to lunch")).toBeOnTheScreen();
});

test("closing with a typed meal asks first", async () => {
  await openAddEntry();
  await fillField(SEARCH_LABEL, "2 eggs, 150g rice");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("dismissing an edited quick add can be taken back without losing its text", async () => {
  await openAddEntry();
  await pressButton("Quick add");
  await fillField("Calories", "420");

  await pressButton("Dismiss");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Calories")).toHaveDisplayValue("420");
});
