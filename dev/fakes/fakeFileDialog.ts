import type { FileDialog, PickedFile, TextFile } from "@/shared/services";

interface FakeFileDialog extends FileDialog {
  sharedFiles: TextFile[];
  /** The names of the picked files whose copy has not been deleted. */
  copyNames: Set<string>;
  /** Sets what the picker returns. Until then, the user cancels it. */
  setPickedFile(name: string, text: string, overrides?: Partial<PickedFile>): void;
}

export function createFakeFileDialog(): FakeFileDialog {
  const sharedFiles: TextFile[] = [];
  const copyNames = new Set<string>();
  let pickedFile: PickedFile | undefined;
  return {
    sharedFiles,
    copyNames,
    setPickedFile(name, text, overrides) {
      pickedFile = {
        name,
        sizeBytes: new TextEncoder().encode(text).length,
        readText: async () => text,
        deleteCopy: () => void copyNames.delete(name),
        ...overrides,
      };
    },
    async pickFile() {
      if (pickedFile) {
        copyNames.add(pickedFile.name);
      }
      return pickedFile;
    },
    shareFile: async file => void sharedFiles.push(file),
  };
}
