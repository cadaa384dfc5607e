import { Fragment, type ReactElement } from "react";
import type { LibraryItem } from "@/entities/food";
import { FoodResultList } from "@/entities/food/ui";
import { RowSeparator } from "@/shared/ui";
import type { EntrySearch } from "../model/entrySearch";
import { createItemChoice, type FoodChoice } from "../model/foodChoice";
import { ChoiceRow, ChoiceToggle } from "./ChoiceRow";
import type { ChoiceActions } from "./useChoiceActions";

interface MatchListProps {
  items: readonly LibraryItem[];
  /** Matching past entries that have no library item. */
  manualChoices: readonly FoodChoice[];
  search: EntrySearch;
  actions: ChoiceActions;
  onCreateProduct: () => void;
}

/** Search results, each with its last amount and a one-tap add. */
export function MatchList({ items, manualChoices, search, actions, onCreateProduct }: MatchListProps): ReactElement {
  const getChoice = (item: LibraryItem): FoodChoice => createItemChoice(item, search.getLastAmount(item.record.id));
  const manualRows = manualChoices.map(choice => (
    <Fragment key={choice.key}>
      <ChoiceRow choice={choice} actions={actions} />
      <RowSeparator />
    </Fragment>
  ));
  return (
    <FoodResultList
      items={items}
      leadingRows={manualRows.length > 0 ? <>{manualRows}</> : undefined}
      getAmount={item => search.getLastAmount(item.record.id)}
      renderAction={item => <ChoiceToggle choice={getChoice(item)} actions={actions} />}
      onSelect={item => actions.selectChoice(getChoice(item))}
      onCreateProduct={onCreateProduct}
    />
  );
}
