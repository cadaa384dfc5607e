export { CookingScreen } from "./ui/CookingScreen";
