import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "../display/Icon";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

const MAX_QUERY_LENGTH = 500;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A search input with a clear button. `label` is also its placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search" color="textMuted" />}
      trailing={
        props.value !== "" && (
          <IconButton
            icon="close-circle"
            variant="muted"
            label={t("common.clearSearch")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
