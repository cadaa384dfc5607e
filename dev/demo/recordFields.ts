/** Precedes every real record. With this constant `updatedAt`, seeding again never overwrites an edit or a deletion. */
export const EPOCH_DATE = "2020-01-01";

export function buildRecordFields(id: string): { id: string; updatedAt: string; deleted: boolean } {
  return { id, updatedAt: `${EPOCH_DATE}T00:00:00.000Z`, deleted: false };
}

/** Derives a stable record id from `parts`: ("recipe", "Greek salad") gives `demo-recipe-greek-salad`. */
export function buildDemoId(...parts: (string | number)[]): string {
  return ["demo", ...parts].join("-").toLowerCase().replaceAll(" ", "-");
}
