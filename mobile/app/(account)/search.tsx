export { PastEntrySearchScreen as default } from "@/features/diary-search";
