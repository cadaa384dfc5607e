import type { User } from "@/shared/api";
import { formatTimestamp } from "@/shared/lib/localTime";
import type { ActionContext } from "@/shared/session";
import { createChange, RECORD_TYPES, type Change, type RecordStore, type RecordType } from "@/shared/sync";
import type { Task } from "../task";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./backupFormat";

function isExported(store: RecordStore, { type, record }: Change): boolean {
  // Recipes and templates still show and count their deleted ingredients.
  if (type === "product" || type === "recipe") {
    return true;
  }
  return !record.deleted && !(type === "habitCheck" && store.getRecord("habit", record.habitId)?.deleted);
}

/** Returns the whole account as JSON, with one record a line. */
export function* writeBackup({ store, clock }: ActionContext, { email, createdAt }: User): Task<string> {
  // Food entries are most of an account, so their days measure the progress.
  const dayCount = Math.max(1, store.listPartitionKeys("diaryEntry").length);
  const writtenDates = new Set<string>();
  const header = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: formatTimestamp(clock.now()),
    account: { email, createdAt },
  };
  // One `JSON.stringify` of a large account would block the screen, so the enclosing objects are written by hand.
  const parts = [`${JSON.stringify(header).slice(0, -1)},"records":{`];

  function* writeRecords(type: RecordType): Task<void> {
    let separator = "\n";
    for (const record of store.iterateRecords(type)) {
      const change = createChange(type, record);
      if (isExported(store, change)) {
        parts.push(separator + JSON.stringify(record));
        separator = ",\n";
      }
      if (change.type === "diaryEntry") {
        writtenDates.add(change.record.date);
      }
      yield Math.min(1, writtenDates.size / dayCount);
    }
  }

  for (const [index, type] of RECORD_TYPES.entries()) {
    parts.push(`${index > 0 ? "," : ""}\n"${type}":[`);
    yield* writeRecords(type);
    parts.push("\n]");
  }
  parts.push("\n}}\n");
  return parts.join("");
}
