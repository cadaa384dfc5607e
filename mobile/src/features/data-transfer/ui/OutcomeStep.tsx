import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppButton, EmptyState, type IconName } from "@/shared/ui";
import { StepFrame } from "./StepFrame";
import { useAnnouncement } from "./useAnnouncement";

interface OutcomeStepProps {
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
  onClose: () => void;
}

export function OutcomeStep({ icon, title, message, action, onClose }: OutcomeStepProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(`${title}. ${message}`);
  return (
    <StepFrame
      footer={
        <>
          <AppButton {...action} />
          <AppButton variant="secondary" label={t("common.close")} onPress={onClose} />
        </>
      }
    >
      <EmptyState icon={icon} title={title} message={message} />
    </StepFrame>
  );
}
