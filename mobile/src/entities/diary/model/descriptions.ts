import { i18n, type Formatter } from "@/shared/i18n";
import type { EntryContent } from "@/shared/lib/entryContent";

/** Returns "936 kcal left" or "120 kcal over". It uses the rounded total, so the figures on screen add up. */
export function describeKcalBalance(eatenKcal: number, goalKcal: number, { formatKcal }: Formatter): string {
  const balance = goalKcal - Math.round(eatenKcal);
  return i18n.t(balance >= 0 ? "diary.kcalLeft" : "diary.kcalOver", { kcal: formatKcal(Math.abs(balance)) });
}

/** Returns "1 medium · 118 g", or undefined for a manual entry that has no amount. */
export function describeEntryAmount({ grams, portion }: EntryContent, formatter: Formatter): string | undefined {
  if (grams === undefined) {
    return portion && formatter.formatPortion(portion);
  }
  return formatter.formatAmount({ grams, portion });
}

/** Returns the name of a single food, or "3 foods". */
export function describeFoods(contents: readonly EntryContent[]): string {
  const [firstContent] = contents;
  return firstContent && contents.length === 1
    ? firstContent.nameSnapshot
    : i18n.t("diary.foodCount", { count: contents.length });
}
