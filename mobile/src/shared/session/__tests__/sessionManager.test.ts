import { millisecondsInDay } from "date-fns/constants";
import { NewerFormatError, StorageWriteError } from "@/shared/sync";
import { createNetworkError } from "@dev/sync-server/http";
import { advanceTime, EMAIL, PASSWORD, TestDevice } from "../../sync/__tests__/testDevice";
import { createWater, createWaters, listWaterIds } from "../../sync/__tests__/testRecords";

const OTHER_EMAIL = "grace@example.com";

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await new TestDevice().signUp();
});

afterEach(() => jest.clearAllTimers());

function openAccountInstance() {
  return device.services.storage.openInstance(`account-${device.session.user.id}`);
}

async function expireSessionWithThreeQueuedEntries() {
  device.store.saveChanges(createWaters(3));
  device.server.revokeAllSessions();
  await advanceTime();
}

describe("launch", () => {
  test("opens the stored session synchronously without a connection", async () => {
    await device.saveAndSync(createWater("a"));
    device.services.networkMonitor.setOnline(false);

    device.restartApp();

    expect(device.session.user.email).toBe(EMAIL);
    expect(listWaterIds(device.store)).toEqual(["a"]);
  });

  test("stays signed in while the keychain cannot be read, and syncs once it can", async () => {
    const readToken = jest
      .spyOn(device.services.sessionTokenStorage, "readToken")
      .mockRejectedValue(new Error("Locked"));
    device.restartApp();
    await device.saveAndSync(createWater("a"));
    expect(device.listServerIds()).toEqual([]);

    readToken.mockRestore();
    await advanceTime(1000);

    expect(device.listServerIds()).toEqual(["a"]);
  });

  test("stays signed in while the server is unreachable", async () => {
    device.server.setReachable(false);

    device.restartApp();
    await advanceTime(600_000);

    expect(device.status.connection).toBe("unreachable");
  });

  test("discards a token that outlived a reinstallation", async () => {
    device.services.storage.openInstance("device").clearAll();

    device.restartApp();
    await advanceTime();

    expect(await device.services.sessionTokenStorage.readToken()).toBeUndefined();
  });

  test("sends nothing with a token of another account", async () => {
    const otherDevice = await new TestDevice(device.server).signUp(OTHER_EMAIL);
    await device.services.sessionTokenStorage.writeToken((await otherDevice.services.sessionTokenStorage.readToken())!);
    device.store.saveChanges([createWater("a")]);
    device.requests.length = 0;

    device.restartApp();
    await advanceTime();

    expect(device.requests).toEqual([]);
    expect(device.manager.state.getState().endedSession?.reason).toBe("expired");
  });

  test("with a corrupt stored session opens signed out and keeps the queue", async () => {
    device.store.saveChanges([createWater("a")]);
    device.services.storage.openInstance("device").set("sessionUser", "{");
    device.restartApp();
    expect(device.session).toBeUndefined();

    await device.signIn();

    expect(device.listServerIds()).toEqual(["a"]);
  });

  test("after a sign-in that was killed once its token was written opens signed out", async () => {
    const { sessionTokenStorage } = device.services;
    const { writeToken } = sessionTokenStorage;
    sessionTokenStorage.writeToken = token => writeToken(token).then(() => new Promise(() => {}));
    void device.signIn();
    await advanceTime();

    device.restartApp();

    expect(device.session).toBeUndefined();
  });

  test("leaves a store of a newer format untouched, as does signing in", async () => {
    const instance = openAccountInstance();
    instance.set("formatVersion", "2");
    const writeSpies = (["set", "remove", "clearAll"] as const).map(method => jest.spyOn(instance, method));

    device.restartApp();

    expect(device.session).toBeUndefined();
    await expect(device.signIn()).rejects.toThrow(NewerFormatError);
    expect(writeSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });
});

test.each([true, false])("hasCompletedFirstPull starts as isNewAccount: %s", async isNewAccount => {
  const newDevice = new TestDevice(device.server);

  await newDevice.manager.startSession(device.server.logIn(EMAIL, PASSWORD), { isNewAccount });

  expect(newDevice.status.hasCompletedFirstPull).toBe(isNewAccount);
});

describe("token renewal", () => {
  async function launchAfterDays(dayCount: number) {
    device.services.clock.advanceBy(dayCount * millisecondsInDay);
    device.restartApp();
    await advanceTime(60_000);
  }

  test("does not happen within 7 days", async () => {
    await launchAfterDays(6);

    expect(device.listRequests("/auth/refresh")).toHaveLength(0);
  });

  test("happens once after 7 days", async () => {
    await launchAfterDays(8);

    expect(device.listRequests("/auth/refresh")).toHaveLength(1);
  });

  test("keeps a session past the 90 days of its first token", async () => {
    await launchAfterDays(60);
    await launchAfterDays(60);

    expect(device.status.connection).toBe("connected");
  });

  test("that fails leaves the old token in use", async () => {
    device.answerRequests("/auth/refresh", { status: 503 });
    await launchAfterDays(8);

    await device.saveAndSync(createWater("a"));

    expect(device.listServerIds()).toEqual(["a"]);
  });
});

describe("after a 401", () => {
  test("the session is reported as expired", async () => {
    await expireSessionWithThreeQueuedEntries();

    expect(device.manager.state.getState()).toEqual({ endedSession: { reason: "expired", email: EMAIL } });
  });

  test("three queued entries reach the server at the next sign-in", async () => {
    await expireSessionWithThreeQueuedEntries();

    await device.signIn();

    expect(device.listServerIds()).toHaveLength(3);
  });

  test("another account sees and sends none of the queued entries", async () => {
    await expireSessionWithThreeQueuedEntries();

    await device.signUp(OTHER_EMAIL);

    expect([listWaterIds(device.store), device.listServerIds()]).toEqual([[], []]);
  });
});

describe("signOut", () => {
  test("erases the store and the token, also offline", async () => {
    const instance = openAccountInstance();
    device.services.networkMonitor.setOnline(false);
    await device.saveAndSync(createWater("a"));

    await device.manager.signOut();

    expect(device.manager.state.getState()).toEqual({ session: undefined, endedSession: undefined });
    expect(instance.getAllKeys()).toEqual([]);
    expect(await device.services.sessionTokenStorage.readToken()).toBeUndefined();
  });

  test("revokes the session on the server", async () => {
    const [authorizedRequest] = device.requests;
    device.restartApp();

    await device.manager.signOut();
    await advanceTime();

    await expect(device.server.httpAdapter(authorizedRequest)).rejects.toMatchObject({ response: { status: 401 } });
  });

  test("makes the old store refuse writes", async () => {
    const { store } = device;

    await device.manager.signOut();

    expect(() => store.saveChanges([createWater("a")])).toThrow(StorageWriteError);
  });

  test("drops a page that arrives after another account has signed in", async () => {
    const instance = openAccountInstance();
    const releaseResponses = device.holdResponses("/sync/pull");
    const otherDevice = await new TestDevice(device.server).signIn();
    await otherDevice.saveAndSync(createWater("a"));
    await device.manager.signOut();
    await device.signUp(OTHER_EMAIL);

    await releaseResponses();

    expect([listWaterIds(device.store), instance.getAllKeys()]).toEqual([[], []]);
  });

  test("drops a 401 that arrives after another account has signed in", async () => {
    const releaseResponses = device.holdResponses("/sync/pull");
    device.server.revokeAllSessions();
    await advanceTime();
    await device.manager.signOut();
    await device.signUp(OTHER_EMAIL);

    await releaseResponses();

    expect(device.session.user.email).toBe(OTHER_EMAIL);
  });
});

describe("account deletion", () => {
  const DELETED_STATE = { session: undefined, endedSession: { reason: "accountDeleted", email: EMAIL } };

  test.each(["this", "another"])("on %s device erases this device's store", async location => {
    const instance = openAccountInstance();
    await device.saveAndSync(createWater("a"));
    const deletingDevice = location === "this" ? device : await new TestDevice(device.server).signIn();

    await deletingDevice.manager.deleteAccount();
    await advanceTime();

    expect(device.manager.state.getState()).toEqual(DELETED_STATE);
    expect(instance.getAllKeys()).toEqual([]);
  });

  test("that fails rejects and keeps everything", async () => {
    await device.saveAndSync(createWater("a"));
    device.server.setReachable(false);

    await expect(device.manager.deleteAccount()).rejects.toThrow("Network Error");

    expect(listWaterIds(device.store)).toEqual(["a"]);
  });

  test("whose response was lost succeeds when it is repeated", async () => {
    device.services.foregroundMonitor.setForeground(false);
    device.interceptRequests("/account", async request => {
      await device.server.httpAdapter(request);
      throw createNetworkError(request);
    });
    await expect(device.manager.deleteAccount()).rejects.toThrow("Network Error");

    await device.manager.deleteAccount();

    expect(device.manager.state.getState()).toEqual(DELETED_STATE);
  });
});
