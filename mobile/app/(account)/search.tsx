export { DiarySearchScreen as default } from "@/features/diary-search";
