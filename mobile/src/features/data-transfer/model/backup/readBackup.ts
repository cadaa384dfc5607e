import { z } from "zod";
import { i18n } from "@/shared/i18n";
import { parseJson } from "@/shared/lib/json";
import { createChange, RECORD_TYPES, type Change, type RecordType } from "@/shared/sync";
import type { BackupFile } from "../importFile";
import { checkRowCount, ImportRefusalError } from "../refusal";
import { scaleProgress, visitItems, type Task } from "../task";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./backupFormat";
import { createRecordSchemas } from "./recordSchemas";

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const bodySchema = z.object({ records: z.record(z.enum(RECORD_TYPES), z.custom<unknown[]>(Array.isArray)) });

function refuseValue(path: readonly PropertyKey[]): never {
  throw new ImportRefusalError(i18n.t("dataTransfer.refusals.invalidBackupValue", { path: z.core.toDotPath(path) }));
}

/** Returns `value` as `schema` types it, or refuses the file. `path` locates `value` in the file. */
function validateValue<Value>(schema: z.ZodType<Value>, value: unknown, path: readonly PropertyKey[]): Value {
  const result = schema.safeParse(value);
  return result.success ? result.data : refuseValue([...path, ...(result.error.issues[0]?.path ?? [])]);
}

function parseRecordLists(text: string): Record<RecordType, unknown[]> {
  // `trimStart` also removes a byte-order mark.
  const backup = parseJson(text.trimStart());
  if (backup === undefined) {
    throw new ImportRefusalError(i18n.t("dataTransfer.refusals.invalidJson"));
  }
  const header = headerSchema.safeParse(backup).data;
  if (!header) {
    throw new ImportRefusalError(i18n.t("dataTransfer.refusals.unknownJson"));
  }
  if (header.version > BACKUP_VERSION) {
    throw new ImportRefusalError(i18n.t("dataTransfer.refusals.newerBackup"));
  }
  return validateValue(bodySchema, backup, []).records;
}

/** The exporting account may have written this history to the health app already, and only the user turns that on. */
function excludeFromHealthSync(change: Change): Change {
  if (change.type === "diaryEntry") {
    return { type: change.type, record: { ...change.record, source: "import" } };
  }
  if (change.type === "preferences") {
    return { type: change.type, record: { ...change.record, healthSyncEnabled: false } };
  }
  return change;
}

export function* readBackup(text: string): Task<BackupFile> {
  const recordLists = parseRecordLists(text);
  const recordCount = RECORD_TYPES.reduce((sum, type) => sum + recordLists[type].length, 0);
  checkRowCount(recordCount);
  const schemas = createRecordSchemas();
  const changes: Change[] = [];
  for (const type of RECORD_TYPES) {
    const values = recordLists[type];
    const ids = new Set<string>();
    const validation = visitItems(values, (value, index) => {
      const record = validateValue<Change["record"]>(schemas[type], value, ["records", type, index]);
      if (ids.has(record.id)) {
        refuseValue(["records", type, index, "id"]);
      }
      ids.add(record.id);
      changes.push(excludeFromHealthSync(createChange(type, record)));
    });
    yield* scaleProgress(validation, changes.length / recordCount, (changes.length + values.length) / recordCount);
  }
  return { format: "backup", changes };
}
