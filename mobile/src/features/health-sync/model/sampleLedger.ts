import { z } from "zod";
import { parseJson } from "@/shared/lib/json";
import { HEALTH_ENTRY_TYPES, type HealthEntryType, type KeyValueStorage } from "@/shared/services";

const SCOPE_KEY = "scope";
const QUEUE_KEY = "queue";

const scopeSchema = z.object({ startDate: z.string(), grantedMetrics: z.array(z.string()) });
const queueSchema = z.array(z.string());
const rowSchema = z.object({ version: z.number(), hasSamples: z.boolean(), sentRevision: z.string().optional() });

/** From which day, and for which metrics, this device writes samples. It is absent while health sync is off. */
export type SyncScope = z.infer<typeof scopeSchema>;

/**
 * What the health app may hold for one entry. `version` is saved before the samples are written, so that they can be
 * deleted after a crash. `sentRevision` is saved once all of them are written.
 */
export type LedgerRow = z.infer<typeof rowSchema>;

export interface EntryRef {
  entryType: HealthEntryType;
  entryId: string;
}

/** This device's health sync state for one account. It survives sign-out and holds no diary content. */
export interface SampleLedger {
  getScope(): SyncScope | undefined;
  setScope(scope: SyncScope | undefined): void;
  getRow(ref: EntryRef): LedgerRow | undefined;
  setRow(ref: EntryRef, row: LedgerRow): void;
  listRowRefs(): EntryRef[];
  /** Returns the entries whose samples may differ from the diary. */
  loadQueue(): EntryRef[];
  saveQueue(refs: readonly EntryRef[]): void;
}

export function formatEntryKey({ entryType, entryId }: EntryRef): string {
  return `${entryType}:${entryId}`;
}

/** Returns the entries that `keys` name. Other keys are left out. */
function parseEntryKeys(keys: readonly string[]): EntryRef[] {
  return HEALTH_ENTRY_TYPES.flatMap(entryType => {
    const prefix = formatEntryKey({ entryType, entryId: "" });
    return keys.filter(key => key.startsWith(prefix)).map(key => ({ entryType, entryId: key.slice(prefix.length) }));
  });
}

export function openSampleLedger(storage: KeyValueStorage): SampleLedger {
  function readValue<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const text = storage.getString(key);
    return text === undefined ? undefined : schema.safeParse(parseJson(text)).data;
  }

  return {
    getScope: () => readValue(SCOPE_KEY, scopeSchema),
    setScope: scope => (scope ? storage.set(SCOPE_KEY, JSON.stringify(scope)) : storage.remove(SCOPE_KEY)),
    getRow: ref => readValue(formatEntryKey(ref), rowSchema),
    setRow: (ref, row) => storage.set(formatEntryKey(ref), JSON.stringify(row)),
    listRowRefs: () => parseEntryKeys(storage.getAllKeys()),
    loadQueue: () => parseEntryKeys(readValue(QUEUE_KEY, queueSchema) ?? []),
    saveQueue: refs => storage.set(QUEUE_KEY, JSON.stringify(refs.map(formatEntryKey))),
  };
}
