import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { nativeFileDialog } from "../nativeFileDialog";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  const textsByUri = new Map([
    ["cache/exports/old.csv", "diary"],
    ["cache/DocumentPicker/old.csv", "diary"],
    ["cache/font.ttf", "font"],
  ]);
  class Entry {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join("/");
    }
    get size() {
      return textsByUri.get(this.uri).length;
    }
    create() {}
    write(text) {
      textsByUri.set(this.uri, text);
    }
    async text() {
      return textsByUri.get(this.uri);
    }
    delete() {
      const uris = Array.from(textsByUri.keys()).filter(uri => uri.startsWith(this.uri));
      if (uris.length === 0) {
        throw new Error("path does not exist");
      }
      uris.forEach(uri => textsByUri.delete(uri));
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: "cache" }, textsByUri };
});

const { textsByUri } = jest.requireMock("expo-file-system");
const urisAfterLaunch = Array.from(textsByUri.keys());
const ORIGINAL_URI = "documents/diary.csv";
const EXPORT_FILE = { name: "water.csv", mimeType: "text/csv", text: "Date,Time" };

/** Makes the copies that the library's native code makes on each platform. */
async function pickOriginal({ copyToCacheDirectory }) {
  const uris = [
    ORIGINAL_URI,
    Platform.OS === "ios" && "tmp/Inbox/diary.csv",
    copyToCacheDirectory && "cache/DocumentPicker/1.csv",
  ].filter(Boolean);
  uris.forEach(uri => textsByUri.set(uri, "Date,Meal"));
  return { canceled: false, assets: [{ name: "diary.csv", uri: uris.at(-1), lastModified: 0 }] };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockReset();
  textsByUri.clear();
});

test("a launch deletes the copies that a killed process left, and nothing else", () => {
  expect(urisAfterLaunch).toEqual(["cache/font.ttf"]);
});

test("a cancelled picker gives no file", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(nativeFileDialog.pickFile()).resolves.toBeUndefined();
});

test.each(["ios", "android"])("on %s a picked file is read, and only the user's original remains", async platform => {
  jest.replaceProperty(Platform, "OS", platform);
  jest.mocked(getDocumentAsync).mockImplementation(pickOriginal);

  const file = await nativeFileDialog.pickFile();
  expect([file.name, file.sizeBytes, await file.readText()]).toEqual(["diary.csv", 9, "Date,Meal"]);
  file.deleteCopy();

  expect(Array.from(textsByUri.keys())).toEqual([ORIGINAL_URI]);
});

test("an export stays readable for a minute after sharing and is then deleted", async () => {
  await nativeFileDialog.shareFile(EXPORT_FILE);

  expect(shareAsync).toHaveBeenCalledWith("cache/exports/water.csv", { mimeType: "text/csv" });
  jest.advanceTimersByTime(59_999);
  expect(textsByUri.get("cache/exports/water.csv")).toBe("Date,Time");
  jest.advanceTimersByTime(1);
  expect(textsByUri.size).toBe(0);
});

test("an earlier export's timer does not delete a later export", async () => {
  await nativeFileDialog.shareFile(EXPORT_FILE);
  jest.advanceTimersByTime(59_000);
  await nativeFileDialog.shareFile(EXPORT_FILE);

  jest.advanceTimersByTime(2000);

  expect(textsByUri.size).toBe(1);
});

test("an export that could not be shared is deleted too", async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error("Failed to share the file"));

  await expect(nativeFileDialog.shareFile(EXPORT_FILE)).rejects.toThrow("Failed to share");
  jest.runAllTimers();

  expect(textsByUri.size).toBe(0);
});
