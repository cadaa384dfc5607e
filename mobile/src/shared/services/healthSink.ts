import type { Meal } from "@/shared/api";

/** The metrics that each type of entry writes. */
export const HEALTH_METRICS = {
  diaryEntry: ["kcal", "protein", "fat", "carbs"],
  waterEntry: ["ml"],
} as const;

export type HealthEntryType = keyof typeof HEALTH_METRICS;
export type HealthMetric = (typeof HEALTH_METRICS)[HealthEntryType][number];

export const HEALTH_ENTRY_TYPES: readonly HealthEntryType[] = ["diaryEntry", "waterEntry"];
export const ALL_HEALTH_METRICS: readonly HealthMetric[] = Object.values(HEALTH_METRICS).flat();

export interface HealthAccess {
  availability: "available" | "unavailable" | "updateRequired";
  /** The metrics that the app may write. A grant can be partial. */
  grantedMetrics: readonly HealthMetric[];
}

/** Identifies the samples of one version of one entry. An entry's versions only increase. */
export interface SampleSetId {
  entryType: HealthEntryType;
  entryId: string;
  version: number;
}

export interface SampleSet extends SampleSetId {
  /** The time of eating or drinking. It is in the past. */
  timestampMs: number;
  /** Energy in kcal, macros in grams and water in milliliters. Only granted metrics are present. */
  samples: readonly { metric: HealthMetric; value: number }[];
  food?: { name: string; meal: Meal };
}

/** The phone's health app, write-only. */
export interface HealthSink {
  provider: "appleHealth" | "healthConnect";
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's permission prompt, if it still can be shown. `getAccess` then gives the result. */
  requestAccess(): Promise<void>;
  /** Opens the place where the user grants access or, if the health app is missing or outdated, installs it. */
  openSettings(): Promise<void>;
  /** Writing the same `SampleSetId` again adds nothing. A rejected call may have written some of the samples. */
  writeSamples(sampleSet: SampleSet): Promise<void>;
  /** Deletes the samples of `metrics` up to `id.version`. Resolves when there are none, too. */
  deleteSamples(id: SampleSetId, metrics: readonly HealthMetric[]): Promise<void>;
}
