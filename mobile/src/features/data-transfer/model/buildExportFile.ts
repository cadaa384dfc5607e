import { getCurrentDateTime } from "@/shared/lib/localTime";
import type { DecimalSeparator } from "@/shared/lib/parseNumber";
import type { TextFile } from "@/shared/services";
import type { AccountSession, ActionContext } from "@/shared/session";
import { writeBackup } from "./backup/writeBackup";
import { createDiarySource, createHabitSource, createWaterSource } from "./csv/csvSources";
import { writeCsv } from "./csv/writeCsv";
import type { Task } from "./task";

const CSV_SOURCE_FACTORIES = { food: createDiarySource, water: createWaterSource, habits: createHabitSource };

export type ExportKind = keyof typeof CSV_SOURCE_FACTORIES | "backup";

export function* buildExportFile(
  session: ActionContext & Pick<AccountSession, "user">,
  kind: ExportKind,
  decimalSeparator: DecimalSeparator,
): Task<TextFile> {
  const baseName = `dayplate-${kind}-${getCurrentDateTime(session.clock).date}`;
  if (kind === "backup") {
    return { name: `${baseName}.json`, mimeType: "application/json", text: yield* writeBackup(session, session.user) };
  }
  const text = yield* writeCsv(CSV_SOURCE_FACTORIES[kind](session), decimalSeparator);
  return { name: `${baseName}.csv`, mimeType: "text/csv", text };
}
