import { screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { saveProduct } from "@/entities/food";
import { fillField, pressButton, renderApp, runAndSettle } from "@dev/testing/renderApp";

const FLOUR = { name: "Flour", kcal100: 360, protein100: 10, fat100: 1, carbs100: 76 };

afterEach(() => jest.restoreAllMocks());

/** Returns a function that presses Android's back button: the listeners run newest first, until one handles it. */
function simulateAndroidBackButton() {
  const listeners = new Set();
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => runAndSettle(() => [...listeners].reverse().some(listener => listener()));
}

test("Android's back button closes the amount sheet, then the search, and keeps the draft", async () => {
  await renderApp({ url: "/recipe/new-recipe", seed: session => saveProduct(session, "flour", FLOUR) });
  const pressBackButton = simulateAndroidBackButton();
  await fillField("Name", "Flatbread");
  await pressButton("Add ingredient");
  await pressButton(/^Flour/);

  await pressBackButton();
  expect(screen.queryByLabelText("Amount")).not.toBeOnTheScreen();
  expect(screen.getByLabelText("Search foods")).toBeOnTheScreen();

  await pressBackButton();
  expect(screen.queryByLabelText("Search foods")).not.toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Flatbread");
});
