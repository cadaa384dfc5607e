import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSessionState } from "@/shared/context";
import { EmptyState, ScrollScreen } from "@/shared/ui";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useSessionState();
  return (
    <ScrollScreen>
      <EmptyState
        icon="compass-outline"
        title={t("shell.notFoundTitle")}
        message={t("shell.notFoundMessage")}
        action={{
          label: t(session ? "common.goToToday" : "signIn.submit"),
          onPress: () => router.dismissTo(session ? "/" : "/sign-in"),
        }}
      />
    </ScrollScreen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon="bandage-outline"
        title={t("shell.crashTitle")}
        message={t("shell.crashMessage")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    </ScrollScreen>
  );
}
