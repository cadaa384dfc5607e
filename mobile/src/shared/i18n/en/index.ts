import { addEntry } from "./addEntry";
import { common } from "./common";
import { cookingMode } from "./cookingMode";
import { copyEntries } from "./copyEntries";
import { dataTransfer } from "./dataTransfer";
import { diary } from "./diary";
import { diarySearch } from "./diarySearch";
import { food } from "./food";
import { habits } from "./habits";
import { health } from "./health";
import { library } from "./library";
import { privacy } from "./privacy";
import { problems } from "./problems";
import { productEditor } from "./productEditor";
import { recipeEditor } from "./recipeEditor";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { sharing } from "./sharing";
import { shell } from "./shell";
import { signIn } from "./signIn";
import { syncStatus } from "./syncStatus";
import { templateEditor } from "./templateEditor";
import { today } from "./today";
import { water } from "./water";

export const en = {
  addEntry,
  common,
  cookingMode,
  copyEntries,
  dataTransfer,
  diary,
  diarySearch,
  food,
  habits,
  health,
  library,
  privacy,
  problems,
  productEditor,
  recipeEditor,
  reminders,
  settings,
  sharing,
  shell,
  signIn,
  syncStatus,
  templateEditor,
  today,
  water,
};
