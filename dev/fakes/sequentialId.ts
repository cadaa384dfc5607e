let idCount = 0;

/** Returns a UUID that is unique in this process and sorts after the earlier ones. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}
