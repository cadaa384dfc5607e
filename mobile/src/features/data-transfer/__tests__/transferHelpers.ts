import { readFileSync } from "node:fs";
import path from "node:path";
import { completeTask } from "@dev/fakes/completeTask";
import { buildExportFile } from "../model/buildExportFile";
import { applyImport } from "../model/planImport";
import { previewImport } from "../model/previewImport";
import { readImportFile } from "../model/readImportFile";

const USER = { id: "user", email: "diarist@example.com", createdAt: "2026-02-01T09:00:00.000Z" };

export const readFixture = name => readFileSync(path.join(__dirname, "../__fixtures__", name), "utf8");

export const readText = (text, dateOrder?) => completeTask(readImportFile(text, dateOrder));

export const readContents = (text, dateOrder?) => readText(text, dateOrder).entries.map(entry => entry.content);

export const previewText = (context, text, dateOrder?) => completeTask(previewImport(context, text, dateOrder));

/** Returns the number of added records. */
export function importText(context, text, dateOrder?) {
  return completeTask(applyImport(context.store, previewText(context, text, dateOrder).plan));
}

export function exportText(context, kind, decimalSeparator = ".") {
  return completeTask(buildExportFile({ ...context, user: USER }, kind, decimalSeparator)).text;
}

export function listLiveRecords({ store }, type = "diaryEntry") {
  return Array.from(store.iterateRecords(type)).filter(record => !record.deleted);
}

/** Returns a Cronometer file with one row per element of `rows`, each overriding the cells of a valid row. */
export function buildCsv(rows, delimiter = ",") {
  const header = "Day,Time,Group,Food Name,Amount,Energy (kcal),Protein (g),Fat (g),Carbs (g)".split(",");
  const defaults = { date: "2026-03-02", time: "", meal: "Lunch", name: "Soup", amount: "", kcal: 100, protein: 1 };
  return [header, ...rows.map(row => [...Object.values({ ...defaults, ...row }), 2, 3])]
    .map(cells => cells.map(cell => `"${cell}"`).join(delimiter))
    .join("\n");
}
