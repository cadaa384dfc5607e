import type { Amount } from "@/shared/lib/amount";
import type { LibraryItem } from "../libraryItem";

export type MealLineProblem =
  /** An amount that no name follows yet, such as the end of `2 eggs, 150g`. */
  | "missingFood"
  | "unknownFood"
  /** The food has no portion that gives the typed unit or count a weight. */
  | "inconvertibleUnit"
  /** A number without a unit that is too large to be a count, as in `chicken breast 150`. */
  | "missingUnit"
  | "amountOutOfRange";

/** One food of a typed meal. A line without `problem` has `item`, and has `amount` unless `item` is a template. */
export interface MealLine {
  /** The line as typed. */
  text: string;
  /** `text` without its amount. */
  query: string;
  item?: LibraryItem;
  amount?: Amount;
  amountSource?: "typed" | "lastUsed" | "default";
  problem?: MealLineProblem;
}

export type ParsedMealText =
  { kind: "search" } | { kind: "calories"; kcal: number } | { kind: "lines"; lines: MealLine[] };
