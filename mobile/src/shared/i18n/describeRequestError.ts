import { getProblemCode, isConnectionError } from "@/shared/api";
import { en } from "./en";
import { i18n } from "./i18n";

type DescribedProblemCode = keyof typeof en.problems;

function isDescribedProblemCode(code: string | undefined): code is DescribedProblemCode {
  return code !== undefined && code in en.problems;
}

/** Returns the user's message for a failed API request. */
export function describeRequestError(error: unknown): string {
  const code = getProblemCode(error);
  if (isDescribedProblemCode(code)) {
    return i18n.t(`problems.${code}`);
  }
  return i18n.t(isConnectionError(error) ? "common.connectionError" : "common.unexpectedError");
}
