import { screen } from "@testing-library/react-native";
import { getWaterTotalMl } from "@/entities/water";
import { advanceTimers, fillField, pressButton, pressControl, renderApp, runAndSettle } from "@dev/testing/renderApp";

const UNREACHABLE_TOAST = /Your entries are safe here/;

async function openFailedChange() {
  const app = await renderApp();
  app.services.server.setChangeValidator(() => "refused by the test");
  await pressButton("+250 ml");
  await pressControl("tab", "Settings");
  await pressButton(/1 failed/);
  return app;
}

test("being offline shows an indicator and no toast", async () => {
  const { services } = await renderApp();

  await runAndSettle(() => services.networkMonitor.setOnline(false));
  await pressButton("+250 ml");

  expect(screen.getByRole("button", { name: "Offline" })).toBeOnTheScreen();
  expect(screen.queryByText(UNREACHABLE_TOAST)).toBeNull();
});

test("an unreachable server shows one toast, and none for later attempts", async () => {
  const { services } = await renderApp();
  services.server.setReachable(false);

  await pressButton("+250 ml");
  expect(screen.getByText(UNREACHABLE_TOAST)).toBeOnTheScreen();

  await advanceTimers(5000);
  for (let checkCount = 0; checkCount < 20; checkCount++) {
    await advanceTimers(3000);
    expect(screen.queryByText(UNREACHABLE_TOAST)).toBeNull();
  }
});

test("the toast about an unreachable server waits for an entry's Undo, and then expires", async () => {
  const { services } = await renderApp({ url: "/add-entry" });
  services.server.setReachable(false);
  await fillField("Search foods, recipes, templates", "350");

  await pressButton("Add 350 kcal to lunch");
  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();

  await advanceTimers(7000);
  expect(screen.getByText(UNREACHABLE_TOAST)).toBeOnTheScreen();

  await advanceTimers(5000);
  expect(screen.queryByText(UNREACHABLE_TOAST)).toBeNull();
});

test("a refused change raises a toast", async () => {
  const { services } = await renderApp();
  services.server.setChangeValidator(() => "refused by the test");

  await pressButton("+250 ml");

  expect(screen.getByText(/A change couldn’t be synced/)).toBeOnTheScreen();
});

test("Retry sends a failed change again", async () => {
  const { services, session } = await openFailedChange();
  services.server.setChangeValidator(undefined);

  await pressButton("Retry Water");

  expect(services.server.listChanges(session.user.id)).toMatchObject([{ record: { ml: 250 } }]);
});

test("Discard removes a failed entry that the server never had", async () => {
  const { session } = await openFailedChange();

  await pressButton("Discard Water");
  await pressButton("Discard");

  expect(getWaterTotalMl(session.store, "2027-01-09")).toBe(0);
});
