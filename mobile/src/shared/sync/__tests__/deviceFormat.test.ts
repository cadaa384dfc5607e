import { readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "yaml";
import type { KeyValueStorage } from "@/shared/services";
import { createChange, getRecordKey, RECORD_TYPES, type Change, type RecordStore } from "..";
import { RECORD_LAYOUTS } from "../store/recordLayouts";
import fixture from "./__fixtures__/deviceFormat1.json";
import { advanceTime, TestDevice } from "./testDevice";
import { createWater, listWaterIds, TODAY } from "./testRecords";

// The fixture is a device that was killed during a save, with a failed change, a queue and a half-moved entry. Every
// later release must open it, so it never changes.
const ACCOUNT_VALUES = fixture.instances["account-ada"];
const EXPECTED_RECORDS = indexRecords([...fixture.serverChanges, ...fixture.unsentChanges] as Change[]);

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.clearAllTimers());

function indexRecords(changes: Change[]) {
  return Object.fromEntries(changes.map(change => [getRecordKey(change), change.record]));
}

function expectFixtureRecords(store: RecordStore) {
  const changes = RECORD_TYPES.flatMap(type =>
    [...store.iterateRecords(type)].map(record => createChange(type, record)),
  );
  expect(indexRecords(changes)).toEqual(EXPECTED_RECORDS);
  expect(changes).toHaveLength(Object.keys(EXPECTED_RECORDS).length);
  expect(changes.map(({ type, record }) => store.getRecord(type, record.id))).toEqual(
    changes.map(({ record }) => record),
  );
}

function writeValues(instance: KeyValueStorage, values: Record<string, string>) {
  Object.entries(values).forEach(([key, value]) => instance.set(key, value));
}

describe("format 1", () => {
  async function launchFixture() {
    const device = new TestDevice();
    await advanceTime();
    await device.services.sessionTokenStorage.writeToken(fixture.keychain);
    for (const [instanceId, values] of Object.entries(fixture.instances)) {
      writeValues(device.services.storage.openInstance(instanceId), values);
    }
    device.restartApp();
    return device;
  }

  test("opens with every record and its sync state", async () => {
    const device = await launchFixture();

    expectFixtureRecords(device.store);
    expect(device.status).toMatchObject({
      hasCompletedFirstPull: true,
      pendingChangeCount: 3,
      failedChanges: [{ key: "waterEntry/rejected" }],
    });
  });

  test("pushes its queue with its token", async () => {
    const device = await launchFixture();

    await advanceTime();

    expect(device.listPushedBatches()[0].map(change => change.record.id)).toEqual(["queued", "moved", "unstored"]);
    expect(device.requests[0].headers.Authorization).toBe(`Bearer ${JSON.parse(fixture.keychain).token}`);
  });

  test("has a column for each field of the API's record schemas", () => {
    const { schemas } = parse(readFileSync(path.join(__dirname, "../../../../../api/openapi.yaml"), "utf8")).components;

    for (const [type, { columns, derivedFields }] of Object.entries(RECORD_LAYOUTS)) {
      const { properties } = schemas[type[0].toUpperCase() + type.slice(1)];
      expect([...columns, ...derivedFields].sort()).toEqual(Object.keys(properties).sort());
    }
  });
});

describe("a corrupt value", () => {
  /** Returns an offline device that has opened the fixture, on a server that holds the fixture's synced records. */
  async function setUpDevice() {
    const device = await new TestDevice().signUp();
    device.store.mergeChanges(fixture.serverChanges as Change[]);
    await advanceTime();
    const instance = device.services.storage.openInstance(`account-${device.session.user.id}`);
    device.services.networkMonitor.setOnline(false);
    instance.clearAll();
    writeValues(instance, ACCOUNT_VALUES);
    device.restartApp();
    return { device, instance };
  }

  function readAllRecords(store: RecordStore) {
    RECORD_TYPES.forEach(type => [...store.iterateRecords(type)].forEach(({ id }) => store.getRecord(type, id)));
  }

  describe.each(['[["2027-01', "null", "[[1]]"])("%s", corruptText => {
    test.each(Object.keys(ACCOUNT_VALUES))("in %s loses no record on the device or the server", async key => {
      const { device, instance } = await setUpDevice();
      instance.set(key, corruptText);

      device.restartApp();
      readAllRecords(device.store);
      device.services.networkMonitor.setOnline(true);
      await advanceTime();

      expectFixtureRecords(device.store);
      expect(device.status).toMatchObject({ pendingChangeCount: 0, failedChanges: [{ key: "waterEntry/rejected" }] });
      expect(indexRecords(device.server.listChanges(device.session.user.id))).toEqual({
        ...EXPECTED_RECORDS,
        "waterEntry/rejected": undefined,
      });
    });
  });

  test("is set aside, and its unsent entries return without a connection", async () => {
    const { device, instance } = await setUpDevice();
    instance.set(`waterEntry/${TODAY}`, "[[");

    device.restartApp();
    await device.saveAndSync(createWater("new"));

    expect(listWaterIds(device.store)).toEqual(["new", "queued", "moved", "unstored"]);
    expect(instance.getString(`corrupt/waterEntry/${TODAY}`)).toBe("[[");
  });

  test("that is found while its entry is being rejected does not lose that entry", async () => {
    const { device, instance } = await setUpDevice();
    await device.saveAndSync(createWater("invalid", { ml: 9999 }));
    instance.set(`waterEntry/${TODAY}`, "[[");

    device.restartApp();
    device.services.networkMonitor.setOnline(true);
    await advanceTime();

    expect(listWaterIds(device.store)).toContain("invalid");
  });
});
