import { getProblemCode, isConnectionError } from "@/shared/api";
import { NewerFormatError, StorageWriteError } from "@/shared/sync";
import { en } from "./en";
import { i18n } from "./i18n";

type DescribedProblemCode = keyof typeof en.problems;

function isDescribedProblemCode(code: string | undefined): code is DescribedProblemCode {
  return code !== undefined && code in en.problems;
}

/** Returns the user's message for a failed API request, or for a failure to store its result. */
export function describeRequestError(error: unknown): string {
  if (error instanceof NewerFormatError) {
    return i18n.t("common.updateRequired");
  }
  if (error instanceof StorageWriteError) {
    return i18n.t("common.saveFailed");
  }
  const code = getProblemCode(error);
  if (isDescribedProblemCode(code)) {
    return i18n.t(`problems.${code}`);
  }
  return i18n.t(isConnectionError(error) ? "common.connectionError" : "common.unexpectedError");
}
