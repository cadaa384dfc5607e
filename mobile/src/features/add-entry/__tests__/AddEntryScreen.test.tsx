import { fireEvent, screen } from "@testing-library/react-native";
import { fillField, pressButton, renderApp, runAndSettle } from "@dev/testing/renderApp";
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
