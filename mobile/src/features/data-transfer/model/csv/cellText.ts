/** Text that a spreadsheet would take for a formula, a number or a date, or that begins with the escape itself. */
const ESCAPED_TEXT_PATTERN = /^[=+\-@＝＋－＠'\s]|^[\d.($][\d\s.,:/%()e+-]*$/i;
const WHITESPACE_AND_CONTROL_PATTERN = /[\s\u0000-\u001f\u007f]+/g;

/** Prefixes an apostrophe where a spreadsheet would otherwise not keep `text` as text. */
export function escapeCellText(text: string): string {
  return ESCAPED_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

/** Reverses `escapeCellText`. */
export function unescapeCellText(text: string): string {
  return text.startsWith("'") && ESCAPED_TEXT_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}

/** Makes another app's text one line with single spaces. */
export function cleanCellText(text: string): string {
  return text.normalize("NFC").replace(WHITESPACE_AND_CONTROL_PATTERN, " ").trim();
}
