import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { QueryScope } from "./QueryScope";

export function AuthLayout(): ReactElement {
  return (
    <QueryScope>
      <Stack screenOptions={{ headerShown: false }} />
    </QueryScope>
  );
}
