import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppButton,
  AppText,
  ErrorText,
  RowSeparator,
  SectionLabel,
  space,
  TextButton,
  type IconName,
} from "@/shared/ui";

interface EditorFoodListProps<Row> {
  title: string;
  icon: IconName;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
  addLabel: string;
  onAdd: () => void;
  emptyMessage: string;
  error: string | undefined;
}

/** The section of an editor that lists a recipe's ingredients or a template's items. */
export function EditorFoodList<Row extends { id: string }>({
  title,
  icon,
  rows,
  renderRow,
  addLabel,
  onAdd,
  emptyMessage,
  error,
}: EditorFoodListProps<Row>): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SectionLabel icon={icon} title={title}>
        {rows.length > 0 && <TextButton label={t("library.add")} accessibleLabel={addLabel} onPress={onAdd} />}
      </SectionLabel>
      <ErrorText message={error} />
      {rows.map((row, index) => (
        <Fragment key={row.id}>
          {index > 0 && <RowSeparator />}
          {renderRow(row)}
        </Fragment>
      ))}
      {rows.length === 0 && error === undefined && (
        <AppText variant="small" color="textMuted">
          {emptyMessage}
        </AppText>
      )}
      {rows.length === 0 && (
        <AppButton variant="secondary" icon="add" label={addLabel} onPress={onAdd} style={styles.addButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { marginTop: space.sm },
});
