import { startTransition, useState } from "react";
import { useAccountSession, useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import type { DraftLine } from "./draftLines";
import { createEntrySearch, type EntrySearch, type QueryResult } from "./entrySearch";

const BLANK_RESULT: QueryResult = { kind: "blank" };

interface EntryQuery {
  text: string;
  /** Undefined until the user types. */
  search: EntrySearch | undefined;
  /** May lag behind `text`, so that a search never delays a keystroke. */
  result: QueryResult;
  /** Returns the result for `text` as it is now. */
  getCurrentResult(): QueryResult;
  changeText(text: string): void;
  /** Replaces the line that has the key of `line`. */
  changeLine(line: DraftLine): void;
}

function interpretText(search: EntrySearch | undefined, text: string, previousResult: QueryResult): QueryResult {
  return search && text.trim() ? search.interpretQuery(text, previousResult) : BLANK_RESULT;
}

/** The text of Add Entry's search field, and what it means. */
export function useEntryQuery(): EntryQuery {
  const { store } = useAccountSession();
  const { decimalSeparator } = useFormatter();
  const today = useToday();
  const [text, setText] = useState("");
  const [search, setSearch] = useState<EntrySearch>();
  const [result, setResult] = useState(BLANK_RESULT);

  return {
    text,
    search,
    result,
    getCurrentResult: () => interpretText(search, text, result),
    changeText(newText) {
      const activeSearch = search ?? createEntrySearch(store, today, decimalSeparator);
      setSearch(activeSearch);
      setText(newText);
      startTransition(() => setResult(previous => interpretText(activeSearch, newText, previous)));
    },
    changeLine(changedLine) {
      setResult(previous =>
        previous.kind === "lines"
          ? { kind: "lines", lines: previous.lines.map(line => (line.key === changedLine.key ? changedLine : line)) }
          : previous,
      );
    },
  };
}
