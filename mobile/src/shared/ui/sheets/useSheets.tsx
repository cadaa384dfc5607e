import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRequiredContext } from "@/shared/lib/useRequiredContext";
import { AppButton } from "../controls/AppButton";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import { MenuRow, type MenuRowProps } from "../layout/MenuRow";
import { RowGroup } from "../layout/RowGroup";
import { SheetBody } from "./SheetBody";
import { OpenSheetContext, type OpenSheet } from "./SheetProvider";
import { SheetTitle } from "./SheetTitle";

export interface MenuAction extends MenuRowProps {
  onPress: () => void;
}

interface MenuOptions {
  title: string;
  detail?: string;
  foodName?: string;
  actions: readonly MenuAction[];
}

interface ChoiceOptions<Value> {
  title: string;
  choices: readonly { value: Value; label: string; detail?: string; icon?: MenuRowProps["icon"] }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

interface SheetController {
  openSheet: OpenSheet;
  /** Opens a list of actions. The sheet closes before the chosen one runs. */
  openMenu(options: MenuOptions): void;
  /** Opens a list of choices with the current one marked. */
  openChoices<Value>(options: ChoiceOptions<Value>): void;
  /** Asks before an action that cannot be undone. */
  openConfirmation(options: ConfirmationOptions): void;
}

/** The one controller through which screens open sheets. */
export function useSheets(): SheetController {
  const openSheet = useRequiredContext(OpenSheetContext, "OpenSheetContext");
  return useMemo(() => {
    function openMenu(options: MenuOptions): void {
      openSheet(options.title, closeSheet => <Menu {...options} closeSheet={closeSheet} />);
    }

    return {
      openSheet,
      openMenu,
      openChoices({ title, choices, value, onChange }) {
        const actions = choices.map(({ value: choiceValue, ...row }): MenuAction => {
          const isSelected = choiceValue === value;
          return {
            ...row,
            role: "radio",
            "aria-checked": isSelected,
            trailing: isSelected && <Icon name="checkmark" color="accent" />,
            onPress: () => onChange(choiceValue),
          };
        });
        openMenu({ title, actions });
      },
      openConfirmation(options) {
        openSheet(options.title, closeSheet => <Confirmation {...options} closeSheet={closeSheet} />);
      },
    };
  }, [openSheet]);
}

function Menu({ actions, closeSheet, ...titleProps }: MenuOptions & { closeSheet: () => void }): ReactElement {
  return (
    <SheetBody>
      <SheetTitle {...titleProps} />
      <RowGroup>
        {actions.map(action => (
          <MenuRow
            key={action.label}
            {...action}
            onPress={() => {
              closeSheet();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </SheetBody>
  );
}

function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  closeSheet,
}: ConfirmationOptions & { closeSheet: () => void }): ReactElement {
  const { t } = useTranslation();

  function confirmAction(): void {
    closeSheet();
    onConfirm();
  }

  return (
    <SheetBody
      footer={
        <>
          <AppButton variant="danger" label={confirmLabel} onPress={confirmAction} />
          <AppButton variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={closeSheet} />
        </>
      }
    >
      <SheetTitle title={title} />
      <AppText color="textMuted">{message}</AppText>
    </SheetBody>
  );
}
