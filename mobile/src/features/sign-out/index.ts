export { SignOutRow } from "./ui/SignOutRow";
