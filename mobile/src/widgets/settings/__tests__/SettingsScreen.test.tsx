import { fireEvent, screen } from "@testing-library/react-native";
import { getPreferences } from "@/entities/account";
import { logWater } from "@/entities/water";
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  TEST_CREDENTIALS,
} from "@dev/testing/renderApp";
import { createTestServices } from "@dev/testing/testServices";

const renderSettings = () => renderApp({ url: "/settings" });

test("a new calorie goal applies on Today", async () => {
  await renderSettings();

  await pressButton(/^Calories/);
  await fillField("Calories", "1,800");
  await pressButton("Save");
  await pressControl("tab", "Today");

  expect(screen.getByText("1,800 kcal left")).toBeOnTheScreen();
});

test("imperial units show the water goal in fluid ounces", async () => {
  await renderSettings();

  await pressButton(/^Units/);
  await pressControl("radio", /^Imperial/);

  expect(screen.getByText("68 fl oz")).toBeOnTheScreen();
});

test("the dark appearance overrides the system's", async () => {
  await renderSettings();

  await pressButton(/^Appearance/);
  await pressControl("radio", "Dark");

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: "#F6F7F9" });
});

test("goals cannot be edited on a new device before its first pull", async () => {
  const services = createTestServices();
  services.server.createAccount(TEST_CREDENTIALS.email, TEST_CREDENTIALS.password);
  const httpAdapter = config => (config.url === "/sync/pull" ? new Promise(() => {}) : services.httpAdapter(config));
  await renderApp({ services: { ...services, httpAdapter }, isSignedIn: false });

  await fillField("Email", TEST_CREDENTIALS.email);
  await fillField("Password", TEST_CREDENTIALS.password);
  await pressButton("Sign in");
  await pressControl("tab", "Settings");

  expect(screen.getByRole("button", { name: /^Calories/ })).toBeDisabled();
});

test("a denied health permission writes no preference", async () => {
  const { services, session } = await renderSettings();
  services.healthSink.configure({ promptResult: [] });

  await runAndSettle(() => fireEvent(screen.getByRole("switch"), "valueChange", true));

  expect(screen.getByText("Not allowed on this phone")).toBeOnTheScreen();
  expect(getPreferences(session.store).updatedAt).toBeUndefined();
});

test("signing out returns to Sign in", async () => {
  await renderSettings();

  await pressButton("Sign out");
  await pressButton("Sign out");

  expect(screen.getByText("Welcome to Dayplate")).toBeOnTheScreen();
});

test("signing out warns of unsent changes", async () => {
  const { services, session } = await renderSettings();
  await runAndSettle(() => services.networkMonitor.setOnline(false));
  await runAndSettle(() => logWater(session, "2027-01-09", 250));

  await pressButton("Sign out");

  expect(screen.getByText("1 change hasn’t synced")).toBeOnTheScreen();
});

test("an ended session returns to Sign in with the email filled in", async () => {
  const { services, session } = await renderSettings();

  await runAndSettle(() => services.server.revokeAllSessions());
  await runAndSettle(() => void session.syncClient.requestSync());

  expect(screen.getByLabelText("Email")).toHaveDisplayValue(TEST_CREDENTIALS.email);
});
