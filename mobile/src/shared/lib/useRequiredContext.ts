import { use, type Context } from "react";

/** Reads a context that has no default value. Throws when no provider is mounted above the caller. */
export function useRequiredContext<Value>(context: Context<Value | undefined>, contextName: string): Value {
  const value = use(context);
  if (value === undefined) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}
