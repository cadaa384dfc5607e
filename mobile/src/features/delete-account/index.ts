export { DeleteAccountRow } from "./ui/DeleteAccountRow";
