export { LibraryScreen as default } from "@/widgets/library";
