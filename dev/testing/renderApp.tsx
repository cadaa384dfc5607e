import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { RootProviders } from "@/app/RootProviders";
import { startRuntime } from "@/app/runtime";
import { createTestServices } from "./testServices";

export const TEST_CREDENTIALS = { email: "diarist@example.com", password: "test-password" };

const runtimes = [];

afterEach(() => runtimes.splice(0).forEach(runtime => runtime.stop()));

/**
 * Renders the whole app on fakes, signed in to a new account unless `isSignedIn` is false. `seed(session)` runs before
 * the first render. The clock stands at 2027-01-09T12:00:00.000Z in UTC.
 */
export async function renderApp({ services = createTestServices(), url = "/", isSignedIn = true, seed } = {}) {
  jest.useFakeTimers();
  const runtime = startRuntime(services);
  runtimes.push(runtime);
  if (isSignedIn) {
    const authResponse = services.server.createAccount(TEST_CREDENTIALS.email, TEST_CREDENTIALS.password);
    await runtime.sessionManager.startSession(authResponse, { isNewAccount: true });
  }
  const { session } = runtime.sessionManager.state.getState();
  await seed?.(session);

  renderRouter("./mobile/app", {
    initialUrl: url,
    wrapper: ({ children }) => <RootProviders runtime={runtime}>{children}</RootProviders>,
  });
  await advanceTimers();
  return { services, session };
}

/** Runs the timers and promises of the next `durationMs`: by default, long enough for a sheet to close and a sync. */
export async function advanceTimers(durationMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, such as a change to a fake, and then the updates that follow from it. */
export async function runAndSettle(action) {
  await act(async () => action());
  await advanceTimers();
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}
