import type { FileDialog, PickedFile, TextFile } from "@/shared/services";

interface FakeFileDialog extends FileDialog {
  sharedFiles: TextFile[];
  /** Sets what the picker returns. Undefined stands for a cancelled picker. */
  setPickedFile(file: PickedFile | undefined): void;
}

export function createFakeFileDialog(): FakeFileDialog {
  const sharedFiles: TextFile[] = [];
  let pickedFile: PickedFile | undefined;
  return {
    sharedFiles,
    setPickedFile(file) {
      pickedFile = file;
    },
    pickFile: async () => pickedFile,
    shareFile: async file => void sharedFiles.push(file),
  };
}
