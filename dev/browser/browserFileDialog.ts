import type { FileDialog } from "@/shared/services";

export const browserFileDialog: FileDialog = {
  async pickFile() {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    await new Promise(resolve => {
      input.addEventListener("change", resolve);
      input.addEventListener("cancel", resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file && { name: file.name, sizeBytes: file.size, readText: () => file.text(), deleteCopy: () => undefined };
  },
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
