import { createNetworkError, settleReply } from "@dev/sync-server/http";
import { advanceTime, TestDevice } from "./testDevice";
import { createWater, createWaters, LATER, listWaterIds } from "./testRecords";

const INVALID_ML = 9999;

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await new TestDevice().signUp();
});

afterEach(() => jest.clearAllTimers());

describe("temporary failures", () => {
  test.each([408, 429, 500, 502, 503])("status %i keeps the change queued and retries it", async status => {
    const endFault = device.answerRequests("/sync/push", { status });
    await device.saveAndSync(createWater("a"));
    expect(device.status).toMatchObject({ connection: "unreachable", pendingChangeCount: 1, failedChanges: [] });

    endFault();
    await advanceTime(1000);

    expect(device.listServerIds()).toEqual(["a"]);
  });

  test("a captive portal's page does not count as an acknowledgement", async () => {
    device.answerRequests("/sync/push", { status: 200, body: "<html>Sign in</html>" });

    await device.saveAndSync(createWater("a"));

    expect(device.status).toMatchObject({ connection: "unreachable", pendingChangeCount: 1 });
  });

  test("a push whose response is lost is repeated without a duplicate", async () => {
    const endFault = device.interceptRequests("/sync/push", async request => {
      endFault();
      await device.server.httpAdapter(request);
      throw createNetworkError(request);
    });

    await device.saveAndSync(createWater("a"));
    await advanceTime(1000);

    expect(device.listPushedBatches()).toHaveLength(2);
    expect([device.listServerIds(), listWaterIds(device.store)]).toEqual([["a"], ["a"]]);
  });

  test("retries back off with jitter from 1 to at most 30 seconds", async () => {
    const attemptTimes: number[] = [];
    device.interceptRequests("/sync/push", request => {
      attemptTimes.push(jest.now());
      return Promise.reject(createNetworkError(request));
    });

    await device.saveAndSync(createWater("a"));
    await advanceTime(120_000);

    const fractions = [1, 2, 4, 8, 16, 30, 30].map(
      (maxSeconds, index) => (attemptTimes[index + 1] - attemptTimes[index]) / (maxSeconds * 1000),
    );
    expect(Math.min(...fractions)).toBeGreaterThanOrEqual(0.5);
    expect(Math.max(...fractions)).toBeLessThanOrEqual(1);
    expect(new Set(fractions).size).toBeGreaterThan(1);
  });

  test.each(["120", "Sat, 09 Jan 2027 12:02:00 GMT"])("Retry-After: %s delays every trigger", async retryAfter => {
    const endFault = device.answerRequests("/sync/push", { status: 429, headers: { "retry-after": retryAfter } });
    await device.saveAndSync(createWater("a"));
    endFault();

    await device.saveAndSync(createWater("b"));
    await advanceTime(119_000);
    expect(device.listServerIds()).toEqual([]);

    await advanceTime(2000);
    expect(device.listServerIds()).toEqual(["a", "b"]);
  });

  test("the connection stays unreachable across retries until a sync succeeds", async () => {
    const transitions: string[] = [];
    device.session.syncClient.status.subscribe(({ connection }, previous) => {
      if (connection !== previous.connection) {
        transitions.push(connection);
      }
    });

    device.server.setReachable(false);
    await device.saveAndSync(createWater("a"));
    await advanceTime(300_000);
    device.server.setReachable(true);
    await advanceTime(30_000);

    expect(transitions).toEqual(["unreachable", "connected"]);
  });
});

describe("batches", () => {
  test("hold at most 500 changes", async () => {
    await device.saveAndSync(...createWaters(1001));

    expect(device.listPushedBatches().map(batch => batch.length)).toEqual([500, 500, 1]);
  });

  test("of long recipes stay under the 2 MiB body limit", async () => {
    const recipe = { deleted: false, name: "Stew", servings: 1, notes: "€".repeat(10_000), ingredients: [] };
    const drafts = Array.from({ length: 100 }, (_, index) => ({
      type: "recipe" as const,
      record: { ...recipe, id: `${index}` },
    }));

    await device.saveAndSync(...drafts);

    const byteCounts = device.listRequests("/sync/push").map(request => Buffer.byteLength(request.data));
    expect(Math.max(...byteCounts)).toBeLessThan(2 * 1024 * 1024);
    expect(device.listServerIds()).toHaveLength(100);
  });

  test.each([400, 413])("are split after status %i until only its cause fails", async status => {
    device.interceptRequests("/sync/push", request =>
      request.data.includes("water-2") ? settleReply(request, { status }) : device.server.httpAdapter(request),
    );

    await device.saveAndSync(...createWaters(5));

    expect(device.listServerIds()).toEqual(["water-0", "water-1", "water-3", "water-4"]);
    expect(device.status.failedChanges).toMatchObject([{ key: "waterEntry/water-2", detail: `HTTP status ${status}` }]);
  });
});

describe("a failed change", () => {
  async function discardFailure() {
    device.session.syncClient.discardFailedChange(device.status.failedChanges[0].key);
    await advanceTime();
  }

  test("stays in the diary and in the list after a restart, while the queue moves on", async () => {
    await device.saveAndSync(createWater("invalid", { ml: INVALID_ML }), createWater("valid"));

    device.restartApp();

    expect(device.listServerIds()).toEqual(["valid"]);
    expect(listWaterIds(device.store)).toEqual(["invalid", "valid"]);
    expect(device.status).toMatchObject({
      pendingChangeCount: 0,
      failedChanges: [{ change: createWater("invalid", { ml: INVALID_ML }), detail: "ml must be from 1 to 3000" }],
    });
  });

  test("reaches the server after Retry", async () => {
    const endFault = device.answerRequests("/sync/push", { status: 403 });
    await device.saveAndSync(createWater("a"));
    endFault();

    device.session.syncClient.retryFailedChange(device.status.failedChanges[0].key);
    await advanceTime();

    expect(device.listServerIds()).toEqual(["a"]);
    expect(device.status.failedChanges).toEqual([]);
  });

  test("leaves the list when its record is edited", async () => {
    await device.saveAndSync(createWater("a", { ml: INVALID_ML }));

    await device.saveAndSync(createWater("a"));

    expect(device.status.failedChanges).toEqual([]);
  });

  test("is not listed when a later edit has already replaced it", async () => {
    await device.saveAndSync(createWater("a", { ml: INVALID_ML }), createWater("a"));

    expect(device.status.failedChanges).toEqual([]);
  });

  test("that created its record is removed by Discard, which listeners receive as a deletion", async () => {
    await device.saveAndSync(createWater("a", { ml: INVALID_ML }));
    const listener = jest.fn();
    device.store.subscribeToChanges(listener);

    await discardFailure();

    expect([listWaterIds(device.store), device.status.failedChanges]).toEqual([[], []]);
    expect(listener.mock.calls).toEqual([[[createWater("a", { ml: INVALID_ML, deleted: true })]]]);
  });

  test("returns to the server's version on Discard, also offline", async () => {
    await device.saveAndSync(createWater("a"));
    await device.saveAndSync(createWater("a", { ml: INVALID_ML }));
    device.services.networkMonitor.setOnline(false);

    await discardFailure();

    expect(device.store.getRecord("waterEntry", "a")).toEqual(createWater("a").record);
  });

  test.each([
    ["a creation", []],
    ["an edit", [createWater("a")]],
  ])("that was %s returns on Discard to an older version that the server received later", async (_name, drafts) => {
    await device.saveAndSync(...drafts);
    device.services.clock.setNow(LATER);
    await device.saveAndSync(createWater("a", { ml: INVALID_ML }));
    const otherDevice = await new TestDevice(device.server).signIn();
    await otherDevice.saveAndSync(createWater("a", { ml: 700 }));

    await discardFailure();

    expect(device.store.getRecord("waterEntry", "a")?.ml).toBe(700);
  });
});
