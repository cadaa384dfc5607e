import { useState } from "react";
import { useAccountSession, useServices } from "@/shared/context";
import { i18n, useFormatter } from "@/shared/i18n";
import type { PickedFile } from "@/shared/services";
import { StorageWriteError } from "@/shared/sync";
import { showToast } from "@/shared/ui";
import { buildExportFile, type ExportKind } from "./buildExportFile";
import type { DateOrder } from "./importFile";
import { applyImport } from "./planImport";
import { previewImport, type ImportPreview } from "./previewImport";
import { checkFileSize, ImportRefusalError } from "./refusal";
import { useTaskRunner, type RunTask } from "./useTaskRunner";

interface SourceFile {
  name: string;
  text: string;
}

type TransferState =
  | { step: "menu"; runningExport?: ExportKind }
  | { step: "reading" | "importing"; fileName: string }
  | { step: "refused"; message: string }
  | { step: "preview"; source: SourceFile; preview: ImportPreview }
  | { step: "imported" | "stopped" | "storageFull"; fileName: string; preview: ImportPreview };

interface DataTransfer {
  state: TransferState;
  percentage: number;
  exportFile(kind: ExportKind): void;
  chooseFile(): void;
  chooseDateOrder(source: SourceFile, dateOrder: DateOrder): void;
  /** Also resumes an import, since the records that are stored already are left as they are. */
  startImport(fileName: string, preview: ImportPreview): void;
  cancelOperation(): void;
  showMenu(): void;
}

async function readPickedFile(file: PickedFile): Promise<SourceFile> {
  try {
    checkFileSize(file.sizeBytes);
    return { name: file.name, text: await file.readText() };
  } finally {
    file.deleteCopy();
  }
}

export function useDataTransfer(): DataTransfer {
  const session = useAccountSession();
  const { fileDialog } = useServices();
  const { decimalSeparator } = useFormatter();
  const { percentage, startOperation, cancelOperation } = useTaskRunner();
  const [state, setState] = useState<TransferState>({ step: "menu" });

  function showRefusal(error: unknown): void {
    const message = error instanceof ImportRefusalError ? error.message : i18n.t("dataTransfer.refusals.unreadable");
    setState({ step: "refused", message });
  }

  async function showPreview(runTask: RunTask, source: SourceFile, dateOrder?: DateOrder): Promise<void> {
    const preview = await runTask(previewImport(session, source.text, dateOrder));
    setState(preview ? { step: "preview", source, preview } : { step: "menu" });
  }

  async function pickAndPreviewFile(runTask: RunTask): Promise<void> {
    const pickedFile = await fileDialog.pickFile();
    if (pickedFile) {
      setState({ step: "reading", fileName: pickedFile.name });
      await showPreview(runTask, await readPickedFile(pickedFile));
    }
  }

  async function importFile(runTask: RunTask, fileName: string, preview: ImportPreview): Promise<void> {
    setState({ step: "importing", fileName });
    try {
      const addedCount = await runTask(applyImport(session.store, preview.plan));
      setState({ step: addedCount === undefined ? "stopped" : "imported", fileName, preview });
    } catch (error) {
      setState(
        error instanceof StorageWriteError
          ? { step: "storageFull", fileName, preview }
          : { step: "refused", message: i18n.t("common.unexpectedError") },
      );
    }
  }

  async function shareExport(runTask: RunTask, kind: ExportKind): Promise<void> {
    setState({ step: "menu", runningExport: kind });
    try {
      const file = await runTask(buildExportFile(session, kind, decimalSeparator));
      if (file) {
        await fileDialog.shareFile(file);
      }
    } catch {
      showToast(i18n.t("dataTransfer.exportFailed"));
    }
    setState({ step: "menu" });
  }

  return {
    state,
    percentage,
    exportFile: kind => startOperation(runTask => shareExport(runTask, kind)),
    chooseFile: () => startOperation(runTask => pickAndPreviewFile(runTask).catch(showRefusal)),
    chooseDateOrder: (source, order) =>
      startOperation(runTask => showPreview(runTask, source, order).catch(showRefusal)),
    startImport: (fileName, preview) => startOperation(runTask => importFile(runTask, fileName, preview)),
    cancelOperation,
    showMenu() {
      cancelOperation();
      setState({ step: "menu" });
    },
  };
}
