import {
  AuthorizationStatus,
  authorizationStatusFor,
  ComparisonPredicateOperator,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveQuantitySample,
} from "@kingstinct/react-native-healthkit";
import { Linking } from "react-native";
import { ALL_HEALTH_METRICS, type HealthMetric, type HealthSink } from "@/shared/services";

const QUANTITY_TYPES = {
  kcal: { identifier: "HKQuantityTypeIdentifierDietaryEnergyConsumed", unit: "kcal" },
  protein: { identifier: "HKQuantityTypeIdentifierDietaryProtein", unit: "g" },
  fat: { identifier: "HKQuantityTypeIdentifierDietaryFatTotal", unit: "g" },
  carbs: { identifier: "HKQuantityTypeIdentifierDietaryCarbohydrates", unit: "g" },
  ml: { identifier: "HKQuantityTypeIdentifierDietaryWater", unit: "mL" },
} as const;

// The library passes metadata keys through unchanged. Its types offer `HKSyncIdentifier` and `HKSyncVersion`, which
// HealthKit does not recognize: https://github.com/kingstinct/react-native-healthkit/issues/38
const SYNC_IDENTIFIER_KEY = "HKMetadataKeySyncIdentifier";
const SYNC_VERSION_KEY = "HKMetadataKeySyncVersion";

/** HealthKit keeps one sample per sync identifier, the one with the highest version, across all of a user's devices. */
function getSyncIdentifier(entryId: string, metric: HealthMetric): string {
  return `${entryId}:${metric}`;
}

export const healthKitSink: HealthSink = {
  provider: "appleHealth",

  async getAccess() {
    if (!isHealthDataAvailable()) {
      return { availability: "unavailable", grantedMetrics: [] };
    }
    const grantedMetrics = ALL_HEALTH_METRICS.filter(
      metric => authorizationStatusFor(QUANTITY_TYPES[metric].identifier) === AuthorizationStatus.sharingAuthorized,
    );
    return { availability: "available", grantedMetrics };
  },

  async requestAccess() {
    // The result is true after a denial too, so it is ignored.
    await requestAuthorization({ toShare: ALL_HEALTH_METRICS.map(metric => QUANTITY_TYPES[metric].identifier) });
  },

  // Health permissions are in the Health app, not on the app's page in Settings.
  openSettings: () => Linking.openURL("x-apple-health://"),

  async writeSamples({ entryId, version, timestampMs, samples, food }) {
    const time = new Date(timestampMs);
    for (const { metric, value } of samples) {
      const { identifier, unit } = QUANTITY_TYPES[metric];
      const savedSample = await saveQuantitySample(identifier, unit, value, time, time, {
        [SYNC_IDENTIFIER_KEY]: getSyncIdentifier(entryId, metric),
        [SYNC_VERSION_KEY]: version,
        ...(food && { HKFoodType: food.name }),
      });
      if (!savedSample) {
        throw new Error(`HealthKit did not save the ${metric} sample of entry ${entryId}`);
      }
    }
  },

  async deleteSamples({ entryId, version }, metrics) {
    // The version bound spares a newer sample that the user's second iPhone has already written.
    const versionFilter = {
      withMetadataKey: SYNC_VERSION_KEY,
      operatorType: ComparisonPredicateOperator.lessThanOrEqualTo,
      value: version,
    };
    for (const metric of metrics) {
      const identifierFilter = { withMetadataKey: SYNC_IDENTIFIER_KEY, value: getSyncIdentifier(entryId, metric) };
      await deleteObjects(QUANTITY_TYPES[metric].identifier, {
        AND: [{ metadata: identifierFilter }, { metadata: versionFilter }],
      });
    }
  },
};
