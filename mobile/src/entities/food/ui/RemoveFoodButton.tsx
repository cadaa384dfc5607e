import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/shared/ui";

interface RemoveFoodButtonProps {
  name: string;
  onRemove: () => void;
  closeSheet: () => void;
}

/** The title action of a sheet that edits an ingredient or a template item. */
export function RemoveFoodButton({ name, onRemove, closeSheet }: RemoveFoodButtonProps): ReactElement {
  const { t } = useTranslation();

  function removeFood(): void {
    onRemove();
    closeSheet();
  }

  return (
    <IconButton
      icon="trash-outline"
      variant="muted"
      isEndAligned
      label={t("library.remove", { name })}
      onPress={removeFood}
    />
  );
}
