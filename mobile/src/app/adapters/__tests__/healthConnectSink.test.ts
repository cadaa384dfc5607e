import { Linking } from "react-native";
import * as HealthConnect from "react-native-health-connect";
import { healthConnectSink } from "../healthConnectSink";
import { FOOD_SAMPLES, LOGGED_AT, WATER_SAMPLES } from "./healthSamples";

jest.mock("react-native-health-connect");

const healthConnect = jest.mocked(HealthConnect);

beforeEach(() => {
  jest.clearAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(3);
  healthConnect.getGrantedPermissions.mockResolvedValue([]);
});

test.each([
  [1, "unavailable"],
  [2, "updateRequired"],
  [3, "available"],
])("SDK status %d is %s", async (sdkStatus, availability) => {
  healthConnect.getSdkStatus.mockResolvedValue(sdkStatus);

  expect(await healthConnectSink.getAccess()).toEqual({ availability, grantedMetrics: [] });
});

test("initializes the client before it reads permissions", async () => {
  await healthConnectSink.getAccess();

  const [initializeOrder] = healthConnect.initialize.mock.invocationCallOrder;
  expect(initializeOrder).toBeLessThan(healthConnect.getGrantedPermissions.mock.invocationCallOrder[0]);
});

test("reports the metrics of the writable record types as granted", async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue([
    { accessType: "write", recordType: "Nutrition" },
    { accessType: "read", recordType: "Hydration" },
  ]);

  expect((await healthConnectSink.getAccess()).grantedMetrics).toEqual(["kcal", "protein", "fat", "carbs"]);
});

test("requests write access only", async () => {
  await healthConnectSink.requestAccess();

  expect(healthConnect.requestPermission).toHaveBeenCalledWith([
    { accessType: "write", recordType: "Nutrition" },
    { accessType: "write", recordType: "Hydration" },
  ]);
});

test("inserts food as one nutrition record in kilocalories and grams", async () => {
  await healthConnectSink.writeSamples(FOOD_SAMPLES);

  expect(healthConnect.insertRecords.mock.lastCall[0]).toMatchObject([
    {
      recordType: "Nutrition",
      name: "Toast",
      mealType: 3,
      energy: { unit: "kilocalories", value: 100 },
      protein: { unit: "grams", value: 4 },
      totalFat: { unit: "grams", value: 1 },
      totalCarbohydrate: { unit: "grams", value: 20 },
    },
  ]);
});

test("inserts water in milliliters, over an interval that is not empty, under its version's id", async () => {
  await healthConnectSink.writeSamples(WATER_SAMPLES);

  expect(healthConnect.insertRecords).toHaveBeenCalledWith([
    {
      recordType: "Hydration",
      volume: { unit: "milliliters", value: 300 },
      startTime: LOGGED_AT,
      endTime: "2027-01-09T12:30:00.001Z",
      metadata: { clientRecordId: "water-1:8", recordingMethod: 3 },
    },
  ]);
});

test("deletes by client record id", async () => {
  await healthConnectSink.deleteSamples(FOOD_SAMPLES, ["kcal"]);

  expect(healthConnect.deleteRecordsByUuids).toHaveBeenCalledWith("Nutrition", [], ["entry-1:7"]);
});

test("deleting a record that does not exist succeeds", async () => {
  healthConnect.deleteRecordsByUuids.mockRejectedValueOnce(new Error("Request contains invalid UID."));

  await expect(healthConnectSink.deleteSamples(WATER_SAMPLES, ["ml"])).resolves.toBeUndefined();
});

test("any other deletion error rejects", async () => {
  healthConnect.deleteRecordsByUuids.mockRejectedValueOnce(new Error("API call quota exceeded"));

  await expect(healthConnectSink.deleteSamples(WATER_SAMPLES, ["ml"])).rejects.toThrow("quota");
});

test("opens Health Connect's settings when it is available", async () => {
  await healthConnectSink.openSettings();

  expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
});

test("opens the store page when Health Connect is outdated", async () => {
  healthConnect.getSdkStatus.mockResolvedValue(2);

  await healthConnectSink.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining("com.google.android.apps.healthdata"));
});
