export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  /** Deletes the app's temporary copy, never the user's file. The caller must call it, even without reading. */
  deleteCopy(): void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileDialog {
  /** Opens the system's file picker. Resolves undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Offers `file` to the system's share dialog, from which the user saves or sends it. */
  shareFile(file: TextFile): Promise<void>;
}
