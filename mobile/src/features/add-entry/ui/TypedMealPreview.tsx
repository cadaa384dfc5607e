import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useAccountSession } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { sumNutrients, type Nutrients } from "@/shared/lib/nutrients";
import {
  FoodRow,
  Icon,
  IconButton,
  KcalText,
  Notice,
  NutrientTiles,
  RowSeparator,
  SectionLabel,
  space,
} from "@/shared/ui";
import { describeLine } from "../model/describeLine";
import { getLineChoice, type DraftLine } from "../model/draftLines";
import { listChoiceContents } from "../model/foodChoice";
import { useLineEditor, type LineEditorOptions } from "./useLineEditor";

interface TypedMealPreviewProps extends LineEditorOptions {
  lines: readonly DraftLine[];
}

export function TypedMealPreview({ lines, ...editorOptions }: TypedMealPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useAccountSession();
  const formatter = useFormatter();
  const editLine = useLineEditor(editorOptions);
  const problemCount = lines.filter(line => line.problem).length;

  function calculateLineNutrients(line: DraftLine): Nutrients {
    const choice = getLineChoice(line);
    return sumNutrients(choice ? listChoiceContents(choice, store) : []);
  }

  function renderLine(line: DraftLine): ReactElement {
    const nutrients = calculateLineNutrients(line);
    return (
      <FoodRow
        name={line.item?.record.name ?? line.text}
        detail={describeLine(line, nutrients, formatter)}
        detailColor={line.problem ? "warning" : "textMuted"}
        value={
          <View style={styles.value}>
            {line.problem ? <Icon name="warning" color="warning" /> : <KcalText kcal={nutrients.kcal} />}
            {line.amount && <Icon name="chevron-forward" size={16} color="textMuted" />}
          </View>
        }
        action={
          !line.amount && (
            <IconButton
              icon="close"
              variant="muted"
              isEndAligned
              label={t("addEntry.removeLine", { text: line.text })}
              onPress={() => editorOptions.onRemoveLine(line)}
            />
          )
        }
        onPress={() => editLine(line)}
      />
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <View>
        <SectionLabel icon="list-outline" title={t("addEntry.lineCount", { count: lines.length })} />
        {lines.map((line, index) => (
          <Fragment key={line.key}>
            {index > 0 && <RowSeparator />}
            {renderLine(line)}
          </Fragment>
        ))}
      </View>
      {problemCount > 0 ? (
        <Notice message={t("addEntry.problemNotice", { count: problemCount })} />
      ) : (
        <NutrientTiles nutrients={sumNutrients(lines.map(calculateLineNutrients))} />
      )}
    </ScrollView>
  );
}

/** The quick add that a bare number offers. */
export function CaloriesPreview({ kcal, onEdit }: { kcal: number; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View>
        <SectionLabel icon="flash-outline" title={t("addEntry.caloriesOnly")} />
        <FoodRow
          name={t("diary.quickAdd")}
          detail={t("addEntry.quickAddDetail")}
          value={
            <View style={styles.value}>
              <KcalText kcal={kcal} />
              <Icon name="chevron-forward" size={16} color="textMuted" />
            </View>
          }
          onPress={onEdit}
        />
      </View>
      <Notice tone="neutral" message={t("addEntry.keepTyping")} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  value: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
