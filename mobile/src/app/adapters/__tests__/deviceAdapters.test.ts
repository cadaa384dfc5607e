import NetInfo from "@react-native-community/netinfo";
import { getCalendars } from "expo-localization";
import * as SecureStore from "expo-secure-store";
import { AppState } from "react-native";
import { createMMKV } from "react-native-mmkv";
import { parseApiBaseUrl } from "../apiBaseUrl";
import { appStateMonitor } from "../appStateMonitor";
import { createDeviceClock } from "../deviceClock";
import { createMmkvStorage } from "../mmkvStorage";
import { createNetInfoMonitor } from "../netInfoMonitor";
import { secureTokenStorage } from "../secureTokenStorage";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));

describe("parseApiBaseUrl", () => {
  test("removes a trailing slash", () => {
    expect(parseApiBaseUrl("https://example.com/", { allowsHttp: false })).toBe("https://example.com");
  });

  test("accepts HTTP in a development build", () => {
    expect(parseApiBaseUrl("http://localhost:8080", { allowsHttp: true })).toBe("http://localhost:8080");
  });

  test.each(["http://example.com", undefined])("refuses %s in a release build and names the variable", value => {
    expect(() => parseApiBaseUrl(value, { allowsHttp: false })).toThrow("EXPO_PUBLIC_API_URL");
  });
});

test("storage recovers an MMKV instance after a checksum failure", () => {
  createMmkvStorage().openInstance("account-1");

  expect(createMMKV).toHaveBeenCalledWith({ id: "account-1", recoveryStrategy: "recover-on-error" });
});

describe("secureTokenStorage", () => {
  test("keeps the token on this device, readable after the first unlock", async () => {
    await secureTokenStorage.writeToken("token");

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("sessionToken", "token", { keychainAccessible: 1 });
  });

  test("reads a missing token as undefined", async () => {
    jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);

    expect(await secureTokenStorage.readToken()).toBeUndefined();
  });

  test("does not mistake a read error for a missing token", async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error("User interaction is not allowed"));

    await expect(secureTokenStorage.readToken()).rejects.toThrow("not allowed");
  });
});

describe("the network monitor", () => {
  test("turns off NetInfo's requests to a third party", () => {
    createNetInfoMonitor();

    expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])("reads isConnected %s as online: %s", (isConnected, expected) => {
    const monitor = createNetInfoMonitor();

    jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

    expect(monitor.isOnline()).toBe(expected);
  });
});

test("the foreground monitor ignores the inactive state", () => {
  const listener = jest.fn();
  appStateMonitor.subscribe(listener);

  ["inactive", "background", "inactive", "active"].forEach(jest.mocked(AppState.addEventListener).mock.lastCall[1]);

  expect(listener).toHaveBeenCalledTimes(2);
});

test("the clock follows a change of time zone without a restart", () => {
  jest.useFakeTimers();
  const clock = createDeviceClock();
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: "Europe/Berlin" }]);
  clock.getTimeZone();

  jest.mocked(getCalendars).mockReturnValue([{ timeZone: "America/New_York" }]);
  jest.advanceTimersByTime(1000);

  expect(clock.getTimeZone()).toBe("America/New_York");
});
