import { advanceTime, TestDevice } from "./testDevice";
import { createWater, listWaterIds } from "./testRecords";

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await new TestDevice().signUp();
  device.requests.length = 0;
});

afterEach(() => jest.clearAllTimers());

test("a write is pushed in a later task, before the pull", async () => {
  device.store.saveChanges([createWater("a")]);
  await new Promise(jest.requireActual("node:timers").setImmediate);
  expect(device.requests).toEqual([]);
  expect(device.status.pendingChangeCount).toBe(1);

  await advanceTime();

  expect(device.requests.map(request => request.url)).toEqual(["/sync/push", "/sync/pull"]);
  expect(device.status).toMatchObject({ pendingChangeCount: 0, connection: "connected" });
});

test("a launch pushes the queue that the last process left", async () => {
  device.store.saveChanges([createWater("a")]);

  device.restartApp();
  await advanceTime();

  expect(device.listServerIds()).toEqual(["a"]);
});

test("an offline device sends nothing, and pushes in order on reconnecting", async () => {
  device.services.networkMonitor.setOnline(false);
  await device.saveAndSync(createWater("b"));
  await device.saveAndSync(createWater("a"));
  await advanceTime(60_000);
  expect(device.requests).toEqual([]);
  expect(device.status).toMatchObject({ connection: "offline", pendingChangeCount: 2 });

  device.services.networkMonitor.setOnline(true);
  await advanceTime();

  expect(device.listServerIds()).toEqual(["b", "a"]);
});

test("the foreground app pulls every 30 seconds", async () => {
  await advanceTime(90_000);

  expect(device.listRequests("/sync/pull")).toHaveLength(3);
});

test("the background app neither polls nor listens, and pulls on returning", async () => {
  const otherDevice = await new TestDevice(device.server).signIn();
  device.services.foregroundMonitor.setForeground(false);
  await otherDevice.saveAndSync(createWater("a"));
  await advanceTime(90_000);
  expect(device.requests).toEqual([]);

  device.services.foregroundMonitor.setForeground(true);
  await advanceTime();

  expect(listWaterIds(device.store)).toEqual(["a"]);
});

test("a write in the background is pushed", async () => {
  device.services.foregroundMonitor.setForeground(false);

  await device.saveAndSync(createWater("a"));

  expect(device.listServerIds()).toEqual(["a"]);
});

test("another device's write arrives through the socket without a poll", async () => {
  const otherDevice = await new TestDevice(device.server).signIn();

  await otherDevice.saveAndSync(createWater("a"));

  expect(listWaterIds(device.store)).toEqual(["a"]);
});

test("the socket's address carries no token", () => {
  expect(device.services.openWebSocket.mock.calls).toEqual([["wss://api.dayplate.test/sync/events"]]);
});

test("a dropped socket reconnects", async () => {
  device.server.setReachable(false);
  await advanceTime(2000);
  device.server.setReachable(true);
  await advanceTime(8000);
  const otherDevice = await new TestDevice(device.server).signIn();

  await otherDevice.saveAndSync(createWater("a"));

  expect(listWaterIds(device.store)).toEqual(["a"]);
});

test("requests during a sync share one attempt that follows it", async () => {
  const releaseResponses = device.holdResponses("/sync/pull");
  for (let requestCount = 0; requestCount < 4; requestCount += 1) {
    void device.session.syncClient.requestSync();
    await advanceTime();
  }
  expect(device.requests).toHaveLength(1);

  await releaseResponses();

  expect(device.requests).toHaveLength(2);
});

test("dispose during a request leaves no timer", async () => {
  const releaseResponses = device.holdResponses("/sync/push");
  await device.saveAndSync(createWater("a"));

  device.manager.dispose();
  await releaseResponses();

  expect(jest.getTimerCount()).toBe(0);
});
