import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenHeader, ScrollScreen } from "@/shared/ui";

/** The frame that every step shares. */
export function StepFrame({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader dismissal="back" title={t("dataTransfer.title")} />} footer={footer}>
      {children}
    </ScrollScreen>
  );
}
