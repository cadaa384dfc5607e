import * as HealthKit from "@kingstinct/react-native-healthkit";
import { healthKitSink } from "../healthKitSink";
import { FOOD_SAMPLES, LOGGED_AT, WATER_SAMPLES } from "./healthSamples";

jest.mock("@kingstinct/react-native-healthkit", () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  ComparisonPredicateOperator: { lessThanOrEqualTo: 1 },
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  saveQuantitySample: jest.fn(),
}));

const healthKit = jest.mocked(HealthKit);
const TYPE_PREFIX = "HKQuantityTypeIdentifierDietary";

beforeEach(() => {
  jest.clearAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.saveQuantitySample.mockResolvedValue({ uuid: "sample" });
});

test("requests write access to the five types and no read access", async () => {
  await healthKitSink.requestAccess();

  const toShare = ["EnergyConsumed", "Protein", "FatTotal", "Carbohydrates", "Water"].map(name => TYPE_PREFIX + name);
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({ toShare });
});

test("reports only the authorized types as granted", async () => {
  const statuses = { [`${TYPE_PREFIX}Water`]: 2, [`${TYPE_PREFIX}Protein`]: 1 };
  healthKit.authorizationStatusFor.mockImplementation(type => statuses[type] ?? 0);

  expect(await healthKitSink.getAccess()).toEqual({ availability: "available", grantedMetrics: ["ml"] });
});

test("reports a device without HealthKit as unavailable", async () => {
  healthKit.isHealthDataAvailable.mockReturnValue(false);

  expect(await healthKitSink.getAccess()).toEqual({ availability: "unavailable", grantedMetrics: [] });
});

test("saves food as four samples in kcal and grams", async () => {
  await healthKitSink.writeSamples(FOOD_SAMPLES);

  expect(healthKit.saveQuantitySample.mock.calls.map(call => call.slice(0, 3))).toEqual([
    [`${TYPE_PREFIX}EnergyConsumed`, "kcal", 100],
    [`${TYPE_PREFIX}Protein`, "g", 4],
    [`${TYPE_PREFIX}FatTotal`, "g", 1],
    [`${TYPE_PREFIX}Carbohydrates`, "g", 20],
  ]);
});

test("names a food sample after its entry", async () => {
  await healthKitSink.writeSamples(FOOD_SAMPLES);

  expect(healthKit.saveQuantitySample.mock.lastCall[5]).toMatchObject({ HKFoodType: "Toast" });
});

test("saves water in mL at its time, with a sync identifier and version", async () => {
  await healthKitSink.writeSamples(WATER_SAMPLES);

  const time = new Date(LOGGED_AT);
  expect(healthKit.saveQuantitySample).toHaveBeenCalledWith(`${TYPE_PREFIX}Water`, "mL", 300, time, time, {
    HKMetadataKeySyncIdentifier: "water-1:ml",
    HKMetadataKeySyncVersion: 8,
  });
});

test("treats a save that resolves undefined as a failure", async () => {
  healthKit.saveQuantitySample.mockResolvedValue(undefined);

  await expect(healthKitSink.writeSamples(WATER_SAMPLES)).rejects.toThrow("did not save the ml sample");
});

test("deletes only the entry's own samples up to the given version", async () => {
  await healthKitSink.deleteSamples(FOOD_SAMPLES, ["fat"]);

  expect(healthKit.deleteObjects.mock.calls).toEqual([
    [
      `${TYPE_PREFIX}FatTotal`,
      {
        AND: [
          { metadata: { withMetadataKey: "HKMetadataKeySyncIdentifier", value: "entry-1:fat" } },
          { metadata: { withMetadataKey: "HKMetadataKeySyncVersion", operatorType: 1, value: 7 } },
        ],
      },
    ],
  ]);
});

test("rejects when a deletion fails on a locked phone", async () => {
  healthKit.deleteObjects.mockRejectedValueOnce(new Error("Protected health data is inaccessible"));

  await expect(healthKitSink.deleteSamples(WATER_SAMPLES, ["ml"])).rejects.toThrow("inaccessible");
});
