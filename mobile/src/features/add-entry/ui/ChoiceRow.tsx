import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAccountSession } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { FoodRow, IconButton } from "@/shared/ui";
import { describeChoice, type FoodChoice } from "../model/foodChoice";
import type { ChoiceActions } from "./useChoiceActions";

interface ChoiceProps {
  choice: FoodChoice;
  actions: ChoiceActions;
}

export function ChoiceRow({ choice, actions }: ChoiceProps): ReactElement {
  const { store } = useAccountSession();
  const formatter = useFormatter();
  return (
    <FoodRow
      name={choice.name}
      detail={describeChoice(choice, store, formatter)}
      action={<ChoiceToggle choice={choice} actions={actions} />}
      onPress={() => actions.selectChoice(choice)}
    />
  );
}

/** Adds `choice` with one tap, and then shows a check that undoes it. */
export function ChoiceToggle({ choice, actions }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const isAdded = actions.isAdded(choice.key);
  return (
    <IconButton
      icon={isAdded ? "checkmark" : "add"}
      variant={isAdded ? "success" : "tinted"}
      isEndAligned
      label={t(isAdded ? "addEntry.undoFood" : "addEntry.addFood", { name: choice.name })}
      onPress={() => actions.toggleChoice(choice)}
    />
  );
}
