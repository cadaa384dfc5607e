import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileDialog } from "@/shared/services";

export const nativeFileDialog: FileDialog = {
  async pickFile() {
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) {
      return undefined;
    }
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
