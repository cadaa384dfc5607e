import { isJsonEqual } from "@/shared/lib/json";
import { formatTimestamp } from "@/shared/lib/localTime";
import { createChange, getRecordKey, type AnyRecord, type Change, type DraftChange, type RecordType } from "../records";
import type { RecordReader } from "./recordDatabase";
import { RECORD_LAYOUTS } from "./recordLayouts";

/**
 * Matches NUL and lone surrogates, which PostgreSQL cannot store, and captures valid pairs. The `u` flag would be
 * shorter, but Babel compiles it to a pattern that also consumes the character before a lone surrogate.
 */
const UNSTORABLE_CHARACTER_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

export function isLaterVersion(incoming: AnyRecord, stored: AnyRecord): boolean {
  return incoming.updatedAt > stored.updatedAt;
}

/**
 * Two devices can give different edits the same `updatedAt`. The server keeps the first, so its version wins a tie.
 * An identical version, such as the echo of this device's own push, changes nothing.
 */
export function shouldAcceptServerVersion(incoming: AnyRecord, stored: AnyRecord): boolean {
  return incoming.updatedAt === stored.updatedAt ? !isJsonEqual(incoming, stored) : isLaterVersion(incoming, stored);
}

/** Returns a copy of `change` as JSON carries it, with U+FFFD for each character that the server would reject. */
export function normalizeChange(change: Change): Change {
  return JSON.parse(
    JSON.stringify(change, (_key, value: unknown) =>
      typeof value === "string"
        ? value.replace(UNSTORABLE_CHARACTER_PATTERN, (_match, pair?: string) => pair ?? "\ufffd")
        : value,
    ),
  );
}

function pickUnknownFields(type: RecordType, record: AnyRecord): object {
  const { columns, derivedFields } = RECORD_LAYOUTS[type];
  const knownFields: string[] = [...columns, ...derivedFields];
  return Object.fromEntries(Object.entries(record).filter(([field]) => !knownFields.includes(field)));
}

/**
 * Turns each draft into the next version of its record. That version is later than the previous one even when `nowMs`
 * is not, and keeps the previous one's fields that this release does not know.
 */
export function createNextVersions(drafts: readonly DraftChange[], reader: RecordReader, nowMs: number): Change[] {
  const latestRecords = new Map<string, AnyRecord>();
  return drafts.map(draft => {
    const previous = latestRecords.get(getRecordKey(draft)) ?? reader.getRecord(draft.type, draft.record.id);
    const updatedAtMs = previous ? Math.max(nowMs, Date.parse(previous.updatedAt) + 1) : nowMs;
    const record = {
      ...(previous && pickUnknownFields(draft.type, previous)),
      ...draft.record,
      updatedAt: formatTimestamp(updatedAtMs),
    };
    latestRecords.set(getRecordKey(draft), record);
    return normalizeChange(createChange(draft.type, record));
  });
}
