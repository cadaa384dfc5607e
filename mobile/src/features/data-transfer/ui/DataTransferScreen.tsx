import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSelectedDate } from "@/entities/diary/ui";
import { useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { describeNewRecords } from "../model/descriptions";
import type { ImportPreview } from "../model/previewImport";
import { useDataTransfer } from "../model/useDataTransfer";
import { MenuStep } from "./MenuStep";
import { OutcomeStep } from "./OutcomeStep";
import { PreviewStep } from "./PreviewStep";
import { ProgressStep } from "./ProgressStep";
import { useLeaveGuard } from "./useLeaveGuard";

export function DataTransferScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { selectDate } = useSelectedDate();
  const { state, percentage, ...actions } = useDataTransfer();
  useLeaveGuard(state.step === "importing");

  function openLastImportedDay({ summary }: ImportPreview): void {
    selectDate(summary.dates.at(-1) ?? today);
    router.dismissTo("/");
  }

  switch (state.step) {
    case "menu":
      return (
        <MenuStep
          runningExport={state.runningExport}
          percentage={percentage}
          onExport={actions.exportFile}
          onChooseFile={actions.chooseFile}
        />
      );
    case "reading":
    case "importing":
      return (
        <ProgressStep
          title={t(`dataTransfer.${state.step}`)}
          fileName={state.fileName}
          percentage={percentage}
          cancelLabel={t(state.step === "reading" ? "common.cancel" : "dataTransfer.stop")}
          onCancel={actions.cancelOperation}
        />
      );
    case "refused":
      return (
        <OutcomeStep
          icon="alert-circle-outline"
          title={t("dataTransfer.refusedTitle")}
          message={state.message}
          action={{ label: t("dataTransfer.chooseAnotherFile"), onPress: actions.chooseFile }}
          onClose={actions.showMenu}
        />
      );
    case "preview":
      return (
        <PreviewStep
          fileName={state.source.name}
          preview={state.preview}
          onChooseDateOrder={order => actions.chooseDateOrder(state.source, order)}
          onImport={() => actions.startImport(state.source.name, state.preview)}
          onCancel={actions.showMenu}
        />
      );
    case "stopped":
    case "storageFull":
      return (
        <OutcomeStep
          icon={state.step === "stopped" ? "pause" : "alert-circle-outline"}
          title={t(`dataTransfer.${state.step}Title`)}
          message={t(`dataTransfer.${state.step}Message`)}
          action={{
            label: t("dataTransfer.resume"),
            onPress: () => actions.startImport(state.fileName, state.preview),
          }}
          onClose={actions.showMenu}
        />
      );
    case "imported":
      return (
        <OutcomeStep
          icon="checkmark"
          title={t("dataTransfer.importedTitle", { records: describeNewRecords(state.preview, formatter) })}
          message={t("dataTransfer.importedMessage")}
          action={{ label: t("dataTransfer.viewDiary"), onPress: () => openLastImportedDay(state.preview) }}
          onClose={actions.showMenu}
        />
      );
  }
}
