import type { Portion } from "@/shared/api";
import type { Formatter } from "@/shared/i18n";
import type { Amount } from "@/shared/lib/amount";
import { parseNumber } from "@/shared/lib/parseNumber";

/** The state of the amount sheet: the typed text and its unit. */
export interface AmountDraft {
  text: string;
  /** Undefined while the amount is typed as a weight. */
  portion: Portion | undefined;
  /** The amount that `text` was rounded from. It applies until the user edits the text, so rounding never drifts. */
  exactAmount: Amount | undefined;
}

const WEIGHT_STEPS = { metric: 10, imperial: 0.5 };

export function createAmountDraft(amount: Amount, formatter: Formatter): AmountDraft {
  const { grams, portion } = amount;
  return {
    text: formatter.formatInputNumber(portion?.quantity ?? grams / formatter.weightUnit.size),
    portion: portion && { label: portion.label, grams: grams / portion.quantity },
    exactAmount: amount,
  };
}

/** Returns the amount that `draft` states, or undefined if its text is no number. */
export function resolveAmountDraft(draft: AmountDraft, formatter: Formatter): Amount | undefined {
  if (draft.exactAmount) {
    return draft.exactAmount;
  }
  const quantity = parseNumber(draft.text, formatter.decimalSeparator);
  if (quantity === undefined) {
    return undefined;
  }
  return draft.portion
    ? { grams: quantity * draft.portion.grams, portion: { label: draft.portion.label, quantity } }
    : { grams: quantity * formatter.weightUnit.size };
}

export function changeDraftText(draft: AmountDraft, text: string): AmountDraft {
  return { text, portion: draft.portion, exactAmount: undefined };
}

/**
 * Changes the unit. A number that the user typed stays as typed, since people enter the number and then its unit.
 * Otherwise a change to weight keeps the amount, and a change to a portion keeps the count or starts at 1.
 */
export function changeDraftUnit(draft: AmountDraft, portion: Portion | undefined, formatter: Formatter): AmountDraft {
  if (!draft.exactAmount) {
    return { ...draft, portion };
  }
  if (!portion) {
    return createAmountDraft({ grams: draft.exactAmount.grams }, formatter);
  }
  const quantity = draft.exactAmount.portion?.quantity ?? 1;
  return createAmountDraft({ grams: quantity * portion.grams, portion: { label: portion.label, quantity } }, formatter);
}

/** Moves to the next multiple of the unit's step. Stepping down ends at half a step. */
export function stepAmountDraft(draft: AmountDraft, direction: 1 | -1, formatter: Formatter): AmountDraft {
  const step = draft.portion ? 1 : WEIGHT_STEPS[formatter.unitSystem];
  const stepCount = (parseNumber(draft.text, formatter.decimalSeparator) ?? 0) / step;
  if (direction < 0 && stepCount <= 0.5) {
    return draft;
  }
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const steppedDraft = changeDraftText(draft, formatter.formatInputNumber(Math.max(nextStepCount, 0.5) * step));
  return { ...steppedDraft, exactAmount: resolveAmountDraft(steppedDraft, formatter) };
}
