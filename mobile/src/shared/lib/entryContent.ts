import type { DiaryEntry } from "@/shared/api";
import type { Nutrients } from "./nutrients";

/** What was eaten, without when. The food entity computes it and the diary entity logs it. */
export type EntryContent = Pick<DiaryEntry, "itemType" | "itemId" | "nameSnapshot" | "grams" | "portion"> & Nutrients;
