export const BACKUP_FORMAT = "dayplate";

/** Increment it when an earlier release would lose or misread something in a new file. Every version stays readable. */
export const BACKUP_VERSION = 1;
