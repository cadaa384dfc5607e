import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeEntryAmount } from "@/entities/diary";
import { useEntryActions } from "@/entities/diary/ui";
import type { DiaryEntry } from "@/shared/api";
import { joinDetails, joinWithUnit, useFormatter } from "@/shared/i18n";
import { attemptWrite, FoodRow, KcalText, SwipeActions, useSheets } from "@/shared/ui";
import { EditEntrySheet } from "./EditEntrySheet";

/** Below this the protein is not worth a mention in the row. */
const MIN_SHOWN_PROTEIN_G = 5;

/** A diary entry that opens its editor on a tap, and offers Edit and Delete on a swipe. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { openSheet } = useSheets();
  const { deleteWithUndo } = useEntryActions();
  const proteinWeight = joinWithUnit(formatter.formatNumber(entry.protein), t("common.gram"));

  function editEntry(): void {
    openSheet(t("diary.editEntry"), closeSheet => <EditEntrySheet entry={entry} closeSheet={closeSheet} />);
  }

  function deleteEntry(): void {
    attemptWrite(() => deleteWithUndo([entry]));
  }

  return (
    <SwipeActions key={entry.id} onEdit={editEntry} onDelete={deleteEntry}>
      {isSwiped => (
        <FoodRow
          name={entry.nameSnapshot}
          detail={joinDetails(
            describeEntryAmount(entry, formatter),
            entry.protein >= MIN_SHOWN_PROTEIN_G && t("diary.proteinAmount", { weight: proteinWeight }),
          )}
          value={<KcalText kcal={entry.kcal} />}
          onPress={() => !isSwiped && editEntry()}
          accessibilityActions={[
            { name: "edit", label: t("common.edit") },
            { name: "delete", label: t("common.delete") },
          ]}
          onAccessibilityAction={event => (event.nativeEvent.actionName === "delete" ? deleteEntry() : editEntry())}
        />
      )}
    </SwipeActions>
  );
});
