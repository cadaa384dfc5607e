import { ALL_HEALTH_METRICS } from "@/shared/services";
import { describeHealthState } from "../model/describeHealthState";

function describeState(access, overrides) {
  return describeHealthState({
    access: { availability: "available", grantedMetrics: ALL_HEALTH_METRICS, ...access },
    failedEntryCount: 0,
    provider: "healthConnect",
    isEnabled: true,
    hasRequestedAccess: false,
    ...overrides,
  });
}

test("full permission is on and has no notice", () => {
  expect(describeState()).toEqual({ isOn: true, detail: "Allowed\u00a0· up to date" });
});

test("a preference set on another device is off here without permission", () => {
  expect(describeState({ grantedMetrics: [] })).toEqual({ isOn: false, detail: "Not allowed on this phone" });
});

test("a denial is off and leads to system settings", () => {
  expect(describeState({ grantedMetrics: [] }, { hasRequestedAccess: true })).toMatchObject({
    isOn: false,
    notice: { action: "openSettings" },
  });
});

test("partial permission names the metrics that are left out", () => {
  expect(describeState({ grantedMetrics: ["kcal", "protein", "carbs"] }).notice.message).toContain("fat, water");
});

test("failed entries are counted and can be retried", () => {
  expect(describeState({}, { failedEntryCount: 2 }).notice).toEqual({
    message: expect.stringContaining("2 entries couldn’t be sent"),
    action: "retry",
  });
});

test.each([
  ["unavailable", "Not available"],
  ["updateRequired", "Needs an update"],
])("a Health Connect that is %s leads to the store", (availability, detail) => {
  expect(describeState({ availability, grantedMetrics: [] })).toMatchObject({
    detail,
    notice: { action: "openStore" },
  });
});
