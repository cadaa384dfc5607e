import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppButton, AppText, ProgressRing, space } from "@/shared/ui";
import { StepFrame } from "./StepFrame";
import { useAnnouncement } from "./useAnnouncement";

interface ProgressStepProps {
  title: string;
  fileName: string;
  percentage: number;
  cancelLabel: string;
  onCancel: () => void;
}

export function ProgressStep({ title, fileName, percentage, cancelLabel, onCancel }: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  const percentageText = t("dataTransfer.percentage", { percentage });
  useAnnouncement(title);
  return (
    <StepFrame footer={<AppButton variant="secondary" label={cancelLabel} onPress={onCancel} />}>
      <View style={styles.content}>
        <ProgressRing label={percentageText} progress={percentage / 100} diameter={132} thickness={10} color="energy">
          <AppText variant="title" isCompact>
            {percentageText}
          </AppText>
        </ProgressRing>
        <AppText role="heading" variant="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText variant="small" color="textMuted" isCentered numberOfLines={2} style={styles.fileName}>
          {fileName}
        </AppText>
      </View>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.xs },
  title: { marginTop: space.gutter },
  fileName: { alignSelf: "stretch" },
});
