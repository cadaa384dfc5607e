import type { MealLine } from "@/entities/food";
import { createItemChoice, type FoodChoice } from "./foodChoice";

/** A line of a typed meal, with the changes that the user made to it in the preview. */
export interface DraftLine extends MealLine {
  /** Stays the same while other lines are typed. */
  key: string;
  isAmountEdited?: boolean;
  isRemoved?: boolean;
}

/** Returns the drafts of `lines`. A line whose text is unchanged keeps its draft from `previousDrafts`. */
export function reconcileDraftLines(lines: readonly MealLine[], previousDrafts: readonly DraftLine[]): DraftLine[] {
  return lines.map((line, index) => {
    const duplicateCount = lines.slice(0, index).filter(({ text }) => text === line.text).length;
    const key = `${duplicateCount}:${line.text}`;
    return previousDrafts.find(draft => draft.key === key) ?? { ...line, key };
  });
}

export function listKeptLines(lines: readonly DraftLine[]): DraftLine[] {
  return lines.filter(line => !line.isRemoved);
}

/** Returns what `line` logs, or undefined if it has a problem. */
export function getLineChoice({ item, amount, problem }: MealLine): FoodChoice | undefined {
  return item && !problem ? createItemChoice(item, amount) : undefined;
}

/** Returns what the meal logs. That is nothing while any line has a problem, so that no typed food is dropped. */
export function listMealChoices(lines: readonly DraftLine[]): FoodChoice[] {
  const choices = listKeptLines(lines).map(getLineChoice);
  return choices.every(choice => choice !== undefined) ? choices : [];
}
