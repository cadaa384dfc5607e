import { screen } from "@testing-library/react-native";
import { logEntries } from "@/entities/diary";
import { fillField, pressButton, renderApp } from "@dev/testing/renderApp";

const RICE = {
  itemType: "product",
  itemId: "rice",
  nameSnapshot: "Rice",
  grams: 100,
  kcal: 130,
  protein: 3,
  fat: 0,
  carbs: 28,
};

async function openEditor(content = RICE) {
  const { session, services } = await renderApp({
    seed: newSession => logEntries(newSession, [content], { date: "2027-01-09", meal: "lunch" }),
  });
  await pressButton(/^Rice/);
  return { services, session, getEntry: () => session.store.listPartition("diaryEntry", "2027-01-09")[0] };
}

test("a new amount scales the entry", async () => {
  const { getEntry } = await openEditor();

  await fillField("Amount", "150");
  await pressButton("Save");

  expect(getEntry()).toMatchObject({ grams: 150, kcal: 195, carbs: 42 });
});

test.each(["", "abc", "-5", "0", "5001"])("the amount %j gets a message and is not saved", async text => {
  const { getEntry } = await openEditor();

  await fillField("Amount", text);
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter more than 0 and up to 5,000 g.");
  expect(getEntry().grams).toBe(100);
});

test("a manual entry's calories are edited directly", async () => {
  const { getEntry } = await openEditor({ ...RICE, itemType: "manual", itemId: undefined, grams: undefined });

  await fillField("Calories", "210");
  await pressButton("Save");

  expect(getEntry()).toMatchObject({ nameSnapshot: "Rice", kcal: 210, carbs: 28 });
});

test("a save that storage refuses is reported and keeps the typed amount", async () => {
  const { services, session } = await openEditor();
  await fillField("Amount", "150");
  jest.spyOn(services.storage.openInstance(`account-${session.user.id}`), "set").mockImplementation(() => {
    throw new Error("No space left on device");
  });

  await pressButton("Save");

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("150");
});
