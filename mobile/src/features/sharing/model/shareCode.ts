const LINK_PATTERN = /\/share\/([a-z2-7]{10})(?![a-z0-9])/i;
const CODE_PATTERN = /^[a-z2-7]{10}$/i;

/** Returns the code in `text`: a web or app link, a whole message that contains one, or the bare code. */
export function extractShareCode(text: string): string | undefined {
  const code = LINK_PATTERN.exec(text)?.[1] ?? CODE_PATTERN.exec(text.replace(/[\s-]/g, ""))?.[0];
  return code?.toUpperCase();
}
