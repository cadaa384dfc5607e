import { createContext, useCallback, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useToday } from "@/shared/context";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useRequiredContext } from "@/shared/lib/useRequiredContext";

interface DateSelection {
  selectedDate: CalendarDate;
  selectDate: (date: CalendarDate) => void;
}

const DateSelectionContext = createContext<DateSelection | undefined>(undefined);

/** Holds the day that the Today tab shows. A selection lasts until midnight; then the tab moves to the new day. */
export function SelectedDateProvider({ children }: { children: ReactNode }): ReactElement {
  const today = useToday();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const selectedDate = selection.selectedOn === today ? selection.date : today;
  const selectDate = useCallback((date: CalendarDate) => setSelection({ date, selectedOn: today }), [today]);
  const dateSelection = useMemo(() => ({ selectedDate, selectDate }), [selectedDate, selectDate]);
  return <DateSelectionContext value={dateSelection}>{children}</DateSelectionContext>;
}

export function useSelectedDate(): DateSelection {
  return useRequiredContext(DateSelectionContext, "DateSelectionContext");
}
