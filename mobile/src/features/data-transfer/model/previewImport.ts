import type { ActionContext } from "@/shared/session";
import type { DateOrder, ImportFile } from "./importFile";
import { planImport, type ImportPlan } from "./planImport";
import { readImportFile } from "./readImportFile";
import { summarizeFile, type FileSummary } from "./summarizeFile";
import { scaleProgress, type Task } from "./task";

export interface ImportPreview {
  file: ImportFile;
  summary: FileSummary;
  plan: ImportPlan;
}

/** Reads `text` and compares it with the account. Writes nothing. Throws `ImportRefusalError`. */
export function* previewImport(context: ActionContext, text: string, chosenDateOrder?: DateOrder): Task<ImportPreview> {
  const file = yield* scaleProgress(readImportFile(text, chosenDateOrder), 0, 0.7);
  const summary = yield* scaleProgress(summarizeFile(file), 0.7, 0.75);
  const plan = yield* scaleProgress(planImport(context, file), 0.75, 1);
  return { file, summary, plan };
}
