import Papa from "papaparse";
import { i18n } from "@/shared/i18n";
import { ImportRefusalError } from "../refusal";
import type { Task } from "../task";

const CHUNK_LENGTH = 16_384;

/** Returns the index that follows the first line break at or after `index`, or the length of `text`. */
function findLineEnd(text: string, index: number): number {
  const lineBreakPattern = /\r\n?|\n/g;
  lineBreakPattern.lastIndex = index;
  return lineBreakPattern.test(text) ? lineBreakPattern.lastIndex : text.length;
}

/** Papa Parse accepts one kind of line break per input, and an edited file can mix them. */
function parseChunk(chunk: string, delimiter: string): Papa.ParseResult<string[]> {
  const lines = chunk.replaceAll("\r\n", "\n").replaceAll("\r", "\n");
  return Papa.parse<string[]>(lines.endsWith("\n") ? lines.slice(0, -1) : lines, { delimiter, newline: "\n" });
}

/** Returns the rows at the start of `text`, among which the header must be. */
export function parseLeadingRows(text: string, delimiter: string): string[][] {
  return parseChunk(text.slice(0, CHUNK_LENGTH), delimiter).data;
}

/** Calls `visitRow` with each row of `text`, one chunk of lines a step. `rowNumber` starts at 1. */
export function* parseRows(
  text: string,
  delimiter: string,
  visitRow: (cells: string[], rowNumber: number) => void,
): Task<void> {
  let rowCount = 0;
  let startIndex = 0;
  let chunkLength = CHUNK_LENGTH;
  while (startIndex < text.length) {
    const endIndex = findLineEnd(text, startIndex + chunkLength);
    const { data: rows, errors } = parseChunk(text.slice(startIndex, endIndex), delimiter);
    const [error] = errors;
    if (!error) {
      rows.forEach((cells, index) => visitRow(cells, rowCount + index + 1));
      rowCount += rows.length;
      startIndex = endIndex;
      chunkLength = CHUNK_LENGTH;
    } else if (error.code === "MissingQuotes" && endIndex < text.length) {
      // The chunk ends at a line break inside a quoted cell.
      chunkLength *= 2;
    } else {
      const rowNumber = rowCount + (error.row ?? 0) + 1;
      throw new ImportRefusalError(i18n.t("dataTransfer.refusals.unmatchedQuote", { rowNumber }));
    }
    yield startIndex / text.length;
  }
}
