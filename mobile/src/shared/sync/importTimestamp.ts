/**
 * The `updatedAt` of every imported record. It is earlier than any edit or deletion, so an imported record loses to
 * every other version of it, on any device.
 */
export const IMPORT_UPDATED_AT = "2000-01-01T00:00:00.000Z";
