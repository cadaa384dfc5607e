import { i18n } from "@/shared/i18n";
import { readBackup } from "./backup/readBackup";
import { readDiaryCsv } from "./csv/readDiaryCsv";
import type { DateOrder, ImportFile } from "./importFile";
import { ImportRefusalError } from "./refusal";
import type { Task } from "./task";

/** The first characters of a ZIP archive, and so of an Excel or Numbers workbook. */
const ZIP_SIGNATURE = "PK\u0003\u0004";

/**
 * Reads and validates a whole file without writing anything. `chosenDateOrder` applies only when the dates themselves
 * leave the order open. Throws `ImportRefusalError`.
 */
export function* readImportFile(text: string, chosenDateOrder?: DateOrder): Task<ImportFile> {
  const firstCharacter = /\S/.exec(text)?.[0];
  if (firstCharacter === undefined) {
    throw new ImportRefusalError(i18n.t("dataTransfer.refusals.emptyFile"));
  }
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new ImportRefusalError(i18n.t("dataTransfer.refusals.archive"));
  }
  return firstCharacter === "{" ? yield* readBackup(text) : yield* readDiaryCsv(text, chosenDateOrder);
}
