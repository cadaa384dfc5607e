import { createNetworkError } from "@dev/sync-server/http";
import { advanceTime, TestDevice } from "./testDevice";
import { createBreakfast, createProduct, createWater, createWaters, LATER, listWaterIds, TODAY } from "./testRecords";

let device: TestDevice;
let otherDevice: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await new TestDevice().signUp();
  otherDevice = await new TestDevice(device.server).signIn();
});

afterEach(() => jest.clearAllTimers());

async function setOnline(isOnline: boolean, ...devices: TestDevice[]) {
  for (const { services } of devices) {
    services.networkMonitor.setOnline(isOnline);
    await advanceTime();
  }
}

function listAmounts(id: string) {
  return [device, otherDevice].map(({ store }) => store.getRecord("waterEntry", id)?.ml);
}

test("water logged offline and another device's breakfast are both kept on both", async () => {
  await setOnline(false, device);
  await device.saveAndSync(createWater("water"));
  await otherDevice.saveAndSync(createBreakfast("breakfast"));

  await setOnline(true, device);

  for (const { store } of [device, otherDevice]) {
    expect(listWaterIds(store)).toEqual(["water"]);
    expect(store.listPartition("diaryEntry", TODAY)).toMatchObject([{ id: "breakfast" }]);
  }
});

test("the later edit wins although the earlier one is pushed last", async () => {
  await setOnline(false, device);
  await device.saveAndSync(createWater("a", { ml: 100 }));
  otherDevice.services.clock.setNow(LATER);
  await otherDevice.saveAndSync(createWater("a", { ml: 200 }));

  await setOnline(true, device);

  expect(listAmounts("a")).toEqual([200, 200]);
});

test("of two edits with the same updatedAt, both devices keep the first that was pushed", async () => {
  await setOnline(false, device, otherDevice);
  await device.saveAndSync(createWater("a", { ml: 100 }));
  await otherDevice.saveAndSync(createWater("a", { ml: 200 }));

  await setOnline(true, otherDevice, device);

  expect(listAmounts("a")).toEqual([200, 200]);
});

test("an edit made while its record is being pushed is pushed too", async () => {
  const releaseResponses = device.holdResponses("/sync/push");
  await device.saveAndSync(createWater("a", { ml: 100 }));
  await device.saveAndSync(createWater("a", { ml: 200 }));

  await releaseResponses();

  expect(listAmounts("a")).toEqual([200, 200]);
});

test("a pulled record does not replace a later unsent edit", async () => {
  const releaseResponses = device.holdResponses("/sync/pull");
  await device.saveAndSync(createWater("a", { ml: 100 }));
  device.answerRequests("/sync/push", { status: 503 });
  await device.saveAndSync(createWater("a", { ml: 200 }));

  await releaseResponses();

  expect(listAmounts("a")).toEqual([200, 100]);
});

test("listeners receive a pulled record, but not the echo of a pushed one", async () => {
  const listener = jest.fn();
  device.store.subscribeToChanges(listener);

  await device.saveAndSync(createWater("own"));
  await otherDevice.saveAndSync(createWater("pulled"));

  expect(listener.mock.calls).toEqual([[[createWater("own")]], [[createWater("pulled")]]]);
});

test("a field that this release does not know survives a restart and an edit", async () => {
  const fields = { name: "Oats", barcode: "4006381333931" };
  await otherDevice.saveAndSync(createProduct("a", fields));
  device.restartApp();

  await device.saveAndSync(createProduct("a", { name: "Rolled oats" }));

  expect(otherDevice.store.getRecord("product", "a")).toMatchObject({ ...fields, name: "Rolled oats" });
});

test("a pulled type that this release does not know is skipped", async () => {
  const changes = [{ ...createWater("unknown"), type: "weightEntry" }, createWater("a")];
  device.answerRequests("/sync/pull", { status: 200, body: { changes, cursor: "1.2", hasMore: false } });

  await device.session.syncClient.requestSync();

  expect(listWaterIds(device.store)).toEqual(["a"]);
});

test("pasted NUL and lone surrogates are replaced, and the record syncs", async () => {
  await device.saveAndSync(
    createProduct("a", { name: "Oat\0s \ud83d 🥣", portions: [{ label: "cup\udc00", grams: 80 }] }),
  );

  expect(otherDevice.store.getRecord("product", "a")).toMatchObject({
    name: "Oat\ufffds \ufffd 🥣",
    portions: [{ label: "cup\ufffd" }],
  });
});

test("an interrupted first pull reports its progress and resumes after a restart", async () => {
  await device.saveAndSync(...createWaters(2001));
  const newDevice = new TestDevice(device.server);
  const endFault = newDevice.interceptRequests("/sync/pull", request =>
    request.params.since ? Promise.reject(createNetworkError(request)) : device.server.httpAdapter(request),
  );
  await newDevice.signIn();
  expect(newDevice.status).toMatchObject({ hasCompletedFirstPull: false, firstPullRecordCount: 2000 });

  endFault();
  newDevice.restartApp();
  await advanceTime();

  expect(newDevice.status).toMatchObject({ hasCompletedFirstPull: true, firstPullRecordCount: 2001 });
});

describe("after the server is restored from a backup", () => {
  test("a device pushes the records that the backup lacks", async () => {
    const backup = device.server.createBackup();
    await device.saveAndSync(...createWaters(600));
    device.server.restoreBackup(backup);
    await advanceTime();

    await device.signIn();

    expect(device.listServerIds()).toHaveLength(600);
  });

  test("a device that never received a cursor pushes them too", async () => {
    const backup = device.server.createBackup();
    const newDevice = new TestDevice(device.server);
    const endFault = newDevice.answerRequests("/sync/pull", { status: 503 });
    await newDevice.signIn();
    await newDevice.saveAndSync(createWater("a"));
    endFault();
    device.server.restoreBackup(backup);
    await advanceTime();

    await newDevice.signIn();

    expect(newDevice.listServerIds()).toEqual(["a"]);
  });
});
