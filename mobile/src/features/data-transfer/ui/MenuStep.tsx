import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "@/shared/context";
import { Footnote, MenuRow, Notice, RowGroup, Section, type ColorToken, type IconName } from "@/shared/ui";
import type { ExportKind } from "../model/buildExportFile";
import { StepFrame } from "./StepFrame";

const EXPORT_ROWS: readonly { kind: ExportKind; icon: IconName; iconColor: ColorToken }[] = [
  { kind: "food", icon: "restaurant", iconColor: "energy" },
  { kind: "water", icon: "water", iconColor: "water" },
  { kind: "habits", icon: "checkmark-circle", iconColor: "success" },
  { kind: "backup", icon: "archive", iconColor: "protein" },
];

interface MenuStepProps {
  runningExport: ExportKind | undefined;
  percentage: number;
  onExport: (kind: ExportKind) => void;
  onChooseFile: () => void;
}

export function MenuStep({ runningExport, percentage, onExport, onChooseFile }: MenuStepProps): ReactElement {
  const { t } = useTranslation();
  // Before the first pull ends, an export would be partial and a preview could not tell which entries are new.
  const hasCompletedFirstPull = useSyncStatus(status => status.hasCompletedFirstPull);
  const isDisabled = !hasCompletedFirstPull || runningExport !== undefined;
  return (
    <StepFrame>
      {!hasCompletedFirstPull && <Notice icon="cloud-download-outline" message={t("dataTransfer.firstPullRequired")} />}
      <Section title={t("dataTransfer.export")}>
        <RowGroup>
          {EXPORT_ROWS.map(({ kind, ...iconProps }) => (
            <MenuRow
              key={kind}
              {...iconProps}
              label={t(`dataTransfer.exports.${kind}.label`)}
              value={
                kind === runningExport
                  ? t("dataTransfer.percentage", { percentage })
                  : t(`dataTransfer.exports.${kind}.format`)
              }
              hasChevron
              isDisabled={isDisabled}
              onPress={() => onExport(kind)}
            />
          ))}
        </RowGroup>
        <Footnote text={t("dataTransfer.exportNote")} />
      </Section>
      <Section title={t("dataTransfer.import")}>
        <RowGroup>
          <MenuRow
            icon="document-text"
            iconColor="accent"
            label={t("dataTransfer.chooseFile")}
            detail={t("dataTransfer.supportedApps")}
            hasChevron
            isDisabled={isDisabled}
            onPress={onChooseFile}
          />
        </RowGroup>
        <Footnote text={t("dataTransfer.importNote")} />
      </Section>
    </StepFrame>
  );
}
