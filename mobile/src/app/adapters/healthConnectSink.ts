import { Linking } from "react-native";
import {
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  MealType,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type HealthConnectRecord,
} from "react-native-health-connect";
import {
  HEALTH_ENTRY_TYPES,
  HEALTH_METRICS,
  type HealthAccess,
  type HealthMetric,
  type HealthSink,
  type SampleSet,
  type SampleSetId,
} from "@/shared/services";

const STORE_PAGE_URL = "https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata";

const RECORD_TYPES = { diaryEntry: "Nutrition", waterEntry: "Hydration" } as const;

const MEAL_TYPES = {
  breakfast: MealType.BREAKFAST,
  lunch: MealType.LUNCH,
  dinner: MealType.DINNER,
  snack: MealType.SNACK,
};

/** Deleting an id that does not exist fails with a generic IPC error, which only its message identifies. */
const MISSING_RECORD_PATTERN = /invalid uid/i;

/** Each version has its own id, because the id of a deleted record reportedly cannot be used again. */
function getClientRecordId({ entryId, version }: SampleSetId): string {
  return `${entryId}:${version}`;
}

async function getAvailability(): Promise<HealthAccess["availability"]> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return "available";
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return "updateRequired";
    default:
      return "unavailable";
  }
}

function buildRecord(sampleSet: SampleSet): HealthConnectRecord {
  const { timestampMs, samples, food } = sampleSet;
  const getValue = (metric: HealthMetric): number => samples.find(sample => sample.metric === metric)?.value ?? 0;
  const commonFields = {
    // An interval must not be empty.
    startTime: new Date(timestampMs).toISOString(),
    endTime: new Date(timestampMs + 1).toISOString(),
    metadata: {
      clientRecordId: getClientRecordId(sampleSet),
      recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
    },
  };
  if (!food) {
    return { ...commonFields, recordType: "Hydration", volume: { unit: "milliliters", value: getValue("ml") } };
  }
  return {
    ...commonFields,
    recordType: "Nutrition",
    name: food.name,
    mealType: MEAL_TYPES[food.meal],
    energy: { unit: "kilocalories", value: getValue("kcal") },
    protein: { unit: "grams", value: getValue("protein") },
    totalFat: { unit: "grams", value: getValue("fat") },
    totalCarbohydrate: { unit: "grams", value: getValue("carbs") },
  };
}

export const healthConnectSink: HealthSink = {
  provider: "healthConnect",

  async getAccess() {
    const availability = await getAvailability();
    if (availability !== "available") {
      return { availability, grantedMetrics: [] };
    }
    // Every process must initialize the client, and every other call of this sink follows a `getAccess`.
    await initialize();
    const writableTypes = (await getGrantedPermissions())
      .filter(permission => permission.accessType === "write")
      .map(permission => permission.recordType);
    const grantedTypes = HEALTH_ENTRY_TYPES.filter(entryType => writableTypes.includes(RECORD_TYPES[entryType]));
    return { availability, grantedMetrics: grantedTypes.flatMap(entryType => HEALTH_METRICS[entryType]) };
  },

  async requestAccess() {
    await requestPermission(Object.values(RECORD_TYPES).map(recordType => ({ accessType: "write", recordType })));
  },

  async openSettings() {
    if ((await getAvailability()) === "available") {
      openHealthConnectSettings();
    } else {
      await Linking.openURL(STORE_PAGE_URL);
    }
  },

  async writeSamples(sampleSet) {
    await insertRecords([buildRecord(sampleSet)]);
  },

  async deleteSamples(id) {
    try {
      await deleteRecordsByUuids(RECORD_TYPES[id.entryType], [], [getClientRecordId(id)]);
    } catch (error) {
      if (!MISSING_RECORD_PATTERN.test(String(error))) {
        throw error;
      }
    }
  },
};
