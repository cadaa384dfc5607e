import { describeLoggingProblem, type LibraryItem } from "@/entities/food";
import { useAccountSession } from "@/shared/context";
import { showToast, useSheets } from "@/shared/ui";
import { LogItemSheet } from "./LogItemSheet";

/** Returns a function that opens the sheet that adds a library item to a meal, or says why it cannot be logged yet. */
export function useLogSheet(): (item: LibraryItem) => void {
  const { store } = useAccountSession();
  const { openSheet } = useSheets();
  return item => {
    const problem = describeLoggingProblem(item, store);
    if (problem === undefined) {
      openSheet(item.record.name, closeSheet => <LogItemSheet item={item} closeSheet={closeSheet} />);
    } else {
      showToast(problem);
    }
  };
}
