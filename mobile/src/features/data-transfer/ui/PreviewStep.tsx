import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/shared/i18n";
import { AppButton, MenuRow, Notice, RowGroup, Section, SectionLabel } from "@/shared/ui";
import { describeDateRange, describeNewRecords, describeRowNumbers } from "../model/descriptions";
import type { DateOrder } from "../model/importFile";
import { countNewRecords } from "../model/planImport";
import type { ImportPreview } from "../model/previewImport";
import { DateOrderChoice } from "./DateOrderChoice";
import { FileHeading } from "./FileHeading";
import { StepFrame } from "./StepFrame";
import { useAnnouncement } from "./useAnnouncement";

interface PreviewStepProps {
  fileName: string;
  preview: ImportPreview;
  onChooseDateOrder: (order: DateOrder) => void;
  onImport: () => void;
  onCancel: () => void;
}

export function PreviewStep({
  fileName,
  preview,
  onChooseDateOrder,
  onImport,
  onCancel,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatNumber } = formatter;
  const { file, summary, plan } = preview;
  const csvFile = file.format === "csv" ? file : undefined;
  const title = csvFile ? t("dataTransfer.csvTitle", { appName: csvFile.appName }) : t("dataTransfer.backupTitle");
  const needsDateOrder = csvFile?.dateAmbiguity !== undefined && csvFile.dateAmbiguity.order === undefined;
  const hasNothingNew = !needsDateOrder && countNewRecords(plan) === 0;
  const importLabel = needsDateOrder
    ? t("dataTransfer.chooseDateFirst")
    : t("dataTransfer.importRecords", { records: describeNewRecords(preview, formatter) });
  useAnnouncement(title);

  return (
    <StepFrame
      footer={
        <>
          {!hasNothingNew && <AppButton label={importLabel} isDisabled={needsDateOrder} onPress={onImport} />}
          <AppButton
            variant="secondary"
            label={t(hasNothingNew ? "common.close" : "common.cancel")}
            onPress={onCancel}
          />
        </>
      }
    >
      <FileHeading title={title} fileName={fileName} />
      {hasNothingNew && <Notice tone="neutral" message={t("dataTransfer.nothingNew")} />}
      {csvFile?.dateAmbiguity && <DateOrderChoice ambiguity={csvFile.dateAmbiguity} onChange={onChooseDateOrder} />}
      <SectionLabel title={t("dataTransfer.inThisFile")} />
      <RowGroup>
        {!needsDateOrder && summary.dates.length > 0 && (
          <MenuRow label={t("dataTransfer.dates")} value={describeDateRange(summary.dates, formatter)} />
        )}
        <MenuRow label={t("dataTransfer.recordTypes.diaryEntry")} value={formatNumber(summary.entryCount)} />
        <MenuRow label={t("dataTransfer.totalKcal")} value={formatter.formatKcal(summary.totalKcal)} />
        {!needsDateOrder && (
          <MenuRow label={t("dataTransfer.alreadyInDiary")} value={formatNumber(plan.existingEntryCount)} />
        )}
      </RowGroup>
      {!csvFile && !hasNothingNew && (
        <Section title={t("dataTransfer.willBeAdded")}>
          <RowGroup>
            {Array.from(plan.newRecordCounts, ([type, count]) => (
              <MenuRow key={type} label={t(`dataTransfer.recordTypes.${type}`)} value={formatNumber(count)} />
            ))}
          </RowGroup>
        </Section>
      )}
      {csvFile && csvFile.skippedRows.size > 0 && (
        <Section title={t("dataTransfer.skippedRows")}>
          <RowGroup>
            {Array.from(csvFile.skippedRows, ([reason, rowNumbers]) => (
              <MenuRow
                key={reason}
                label={t(`dataTransfer.skipReasons.${reason}`, { appName: csvFile.appName })}
                detail={describeRowNumbers(rowNumbers, formatter)}
                value={formatNumber(rowNumbers.length)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </StepFrame>
  );
}
