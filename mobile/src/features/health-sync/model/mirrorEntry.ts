import type { DiaryEntry, WaterEntry } from "@/shared/api";
import type { Clock } from "@/shared/lib/localTime";
import { HEALTH_METRICS, type HealthMetric, type HealthSink, type SampleSet } from "@/shared/services";
import { IMPORT_UPDATED_AT, type RecordStore } from "@/shared/sync";
import type { EntryRef, SampleLedger, SyncScope } from "./sampleLedger";

type Entry = DiaryEntry | WaterEntry;

export interface MirrorContext {
  store: RecordStore;
  clock: Clock;
  healthSink: HealthSink;
  ledger: SampleLedger;
}

function buildSampleContent(
  entry: Entry,
  metrics: readonly HealthMetric[],
): Pick<SampleSet, "timestampMs" | "samples" | "food"> {
  const values: Partial<Record<HealthMetric, number>> = entry;
  return {
    timestampMs: Date.parse(entry.loggedAt),
    samples: metrics.map(metric => ({ metric, value: values[metric] ?? 0 })),
    food: "meal" in entry ? { name: entry.nameSnapshot, meal: entry.meal } : undefined,
  };
}

/** An entry that was written once stays mirrored, even when it moves to a day before the start. */
function isInScope(entry: Entry, scope: SyncScope, wasWritten: boolean): boolean {
  // A water entry has no `source`.
  const isImported = ("source" in entry && entry.source === "import") || entry.updatedAt === IMPORT_UPDATED_AT;
  return !entry.deleted && !isImported && (wasWritten || entry.date >= scope.startDate);
}

/**
 * Makes the health app hold exactly the samples of the entry's current version. Each step is idempotent and recorded
 * in the ledger, so the function can be run again after a failure or a crash at any point. Resolves the time at which
 * to run it again if the entry is still in the future.
 */
export async function mirrorEntry(
  { store, clock, healthSink, ledger }: MirrorContext,
  scope: SyncScope,
  ref: EntryRef,
): Promise<number | undefined> {
  const metrics = HEALTH_METRICS[ref.entryType].filter(metric => scope.grantedMetrics.includes(metric));
  const row = ledger.getRow(ref);
  const record = store.getRecord(ref.entryType, ref.entryId);
  const entry = record && isInScope(record, scope, row !== undefined) ? record : undefined;
  const revision = entry && `${entry.updatedAt} ${metrics.join()}`;
  if (metrics.length === 0 || (revision !== undefined && revision === row?.sentRevision)) {
    return undefined;
  }

  if (row?.hasSamples) {
    const { version } = row;
    ledger.setRow(ref, { version, hasSamples: true });
    await healthSink.deleteSamples({ ...ref, version }, metrics);
    // The samples of a revoked metric cannot be deleted until it is granted again.
    ledger.setRow(ref, { version, hasSamples: metrics.length < HEALTH_METRICS[ref.entryType].length });
  }
  if (!entry) {
    return undefined;
  }

  const content = buildSampleContent(entry, metrics);
  if (content.timestampMs >= clock.now()) {
    return content.timestampMs + 1;
  }
  // Derived from `updatedAt`, the version is the same on a second phone and after a reinstallation.
  const version = Math.max(Date.parse(entry.updatedAt), (row?.version ?? 0) + 1);
  ledger.setRow(ref, { version, hasSamples: true });
  await healthSink.writeSamples({ ...ref, version, ...content });
  ledger.setRow(ref, { version, hasSamples: true, sentRevision: revision });
  return undefined;
}
