import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { FileDialog } from "@/shared/services";

/** On Android `shareAsync` can resolve before the receiving app has opened the file. */
const EXPORT_RETENTION_MS = 60_000;

const exportDirectory = new Directory(Paths.cache, "exports");
/** The directory into which expo-document-picker copies. */
const pickerDirectory = new Directory(Paths.cache, "DocumentPicker");
let exportDeletionTimer: ReturnType<typeof setTimeout> | undefined;

function deleteIfPresent(entry: Directory | File): void {
  try {
    entry.delete();
  } catch {
    // `delete` throws for an absent entry. No other failure to clean up may stop a launch or an import either.
  }
}

// This runs at launch, and removes the copies of a process that was killed before it could.
[exportDirectory, pickerDirectory].forEach(deleteIfPresent);

export const nativeFileDialog: FileDialog = {
  async pickFile() {
    // iOS always hands over a copy, and a second one would hide the first. Without a copy, Android gives the original.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== "ios" });
    const asset = assets?.[0];
    if (!asset) {
      return undefined;
    }
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: copy.size,
      readText: () => copy.text(),
      deleteCopy: () => deleteIfPresent(copy),
    };
  },
  async shareFile({ name, mimeType, text }) {
    clearTimeout(exportDeletionTimer);
    try {
      exportDirectory.create({ idempotent: true });
      const file = new File(exportDirectory, name);
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    } finally {
      exportDeletionTimer = setTimeout(() => deleteIfPresent(exportDirectory), EXPORT_RETENTION_MS);
    }
  },
};
