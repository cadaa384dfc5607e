import { i18n } from "@/shared/i18n";

const MAX_FILE_SIZE_BYTES = 50_000_000;
const MAX_ROW_COUNT = 200_000;

/** A file that cannot be imported. `message` names the cause in the user's language. */
export class ImportRefusalError extends Error {}

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ImportRefusalError(i18n.t("dataTransfer.refusals.tooLarge"));
  }
}

export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportRefusalError(i18n.t("dataTransfer.refusals.tooManyRows"));
  }
}
