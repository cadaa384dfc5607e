import { createContext } from "react";
import { useRequiredContext } from "@/shared/lib/useRequiredContext";
import type { Formatter } from "./formatter";

export const FormatterContext = createContext<Formatter | undefined>(undefined);

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, "FormatterContext");
}
