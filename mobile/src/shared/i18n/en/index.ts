import { addEntry } from "./addEntry";
import { common } from "./common";
import { diary } from "./diary";
import { food } from "./food";
import { privacy } from "./privacy";
import { problems } from "./problems";
import { productEditor } from "./productEditor";
import { settings } from "./settings";
import { shell } from "./shell";
import { signIn } from "./signIn";
import { syncStatus } from "./syncStatus";
import { today } from "./today";
import { water } from "./water";

export const en = {
  addEntry,
  common,
  diary,
  food,
  privacy,
  problems,
  productEditor,
  settings,
  shell,
  signIn,
  syncStatus,
  today,
  water,
};
