export { AppearanceProvider, APPEARANCES, useAppearance } from "./AppearanceProvider";
