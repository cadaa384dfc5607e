import { screen } from "@testing-library/react-native";
import { saveGoals, savePreferences } from "@/entities/account";
import { fillField, pressButton, renderApp } from "@dev/testing/renderApp";

test("undo removes the last water entry", async () => {
  const { services } = await renderApp();
  await pressButton("+500 ml");
  services.clock.advanceBy(1000);
  await pressButton("+250 ml");

  await pressButton("Undo last water");

  expect(screen.getByText("500 / 2,000 ml")).toBeOnTheScreen();
});

test("a custom amount past the limit gets a message", async () => {
  await renderApp();
  await pressButton("Custom");

  await fillField("Amount", "3001");
  await pressButton("Add water");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter 1 to 3,000 ml.");
});

test("four taps on +16 fl oz reach a goal of 64 fl oz", async () => {
  await renderApp({
    seed(session) {
      savePreferences(session, { unitSystem: "imperial" });
      saveGoals(session, { waterMl: 1893 });
    },
  });

  for (let tapCount = 0; tapCount < 4; tapCount++) {
    await pressButton("+16 fl oz");
  }

  expect(screen.getByLabelText("Water: 64 fl oz of 64 fl oz, 100%")).toBeOnTheScreen();
});
