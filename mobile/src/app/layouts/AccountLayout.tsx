import { Stack } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { SelectedDateProvider } from "@/entities/diary/ui";
import { useOpenPendingShare } from "@/features/sharing";
import { useSyncToasts } from "@/features/sync-status";
import { AccountSessionContext, useSessionState } from "@/shared/context";
import { hideToast, SheetProvider } from "@/shared/ui";
import { FormatterProvider } from "./FormatterProvider";
import { QueryScope } from "./QueryScope";

/** These slide up like a modal. They are ordinary screens, because a native modal would cover sheets and toasts. */
const TASK_ROUTES = new Set(["add-entry", "product/[id]", "cook/[id]", "habit/[id]", "share/[code]"]);

/** The routes of the signed-in account. All their state is dropped when the account changes. */
export function AccountLayout(): ReactElement | null {
  const { session } = useSessionState();
  if (!session) {
    return null;
  }
  return (
    <AccountSessionContext key={session.user.id} value={session}>
      <QueryScope>
        <FormatterProvider>
          <SelectedDateProvider>
            <SheetProvider>
              <AccountStack />
            </SheetProvider>
          </SelectedDateProvider>
        </FormatterProvider>
      </QueryScope>
    </AccountSessionContext>
  );
}

function AccountStack(): ReactElement {
  const taskAnimation = useReducedMotion() ? "fade" : "slide_from_bottom";
  useSyncToasts();
  useOpenPendingShare();
  // A toast can name a food and undo a write, so it ends with its account.
  useEffect(() => hideToast, []);
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: TASK_ROUTES.has(route.name) ? taskAnimation : "default",
        animationDuration: 250,
      })}
    />
  );
}
