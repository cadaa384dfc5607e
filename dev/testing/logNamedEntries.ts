import { logEntries } from "@/entities/diary";

/** Logs one manual entry of 100 kcal for each of `names`, and returns their ids. */
export function logNamedEntries(context, names, slot) {
  const nutrients = { kcal: 100, protein: 0, fat: 0, carbs: 0 };
  const contents = names.map(nameSnapshot => ({ itemType: "manual", nameSnapshot, ...nutrients }));
  return logEntries(context, contents, slot);
}
