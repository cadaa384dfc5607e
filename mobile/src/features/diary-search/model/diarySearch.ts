import { createStore, type StoreApi } from "zustand/vanilla";
import type { DiaryEntry } from "@/shared/api";
import type { RecordStore } from "@/shared/sync";
import { scanDiary, type DiaryFilter } from "./scanDiary";

const PAGE_ENTRY_COUNT = 30;
/** Bounds the time between two turns of the event loop. */
const SLICE_DAY_COUNT = 60;

interface SearchResults {
  /** Whole days of matches, newest day first. */
  entries: readonly DiaryEntry[];
  /** True once every day has been scanned. */
  isComplete: boolean;
}

interface DiarySearch {
  results: StoreApi<SearchResults>;
  /** Fills the requested pages in slices, and again after each diary change. Returns the function that cancels both. */
  startScanning(): () => void;
  /** Has no effect until the pages that were already requested are full. */
  requestNextPage(): void;
}

/** Scans the first slice at once, so recent matches show without a delay. */
export function createDiarySearch(store: RecordStore, filter: DiaryFilter): DiarySearch {
  const results = createStore<SearchResults>(() => ({ entries: [], isComplete: false }));
  let days = scanDiary(store, filter);
  let entries: readonly DiaryEntry[] = [];
  let isComplete = false;
  let requestedEntryCount = PAGE_ENTRY_COUNT;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const needsEntries = (): boolean => !isComplete && entries.length < requestedEntryCount;

  function scanSlice(): void {
    for (let dayCount = 0; dayCount < SLICE_DAY_COUNT && needsEntries(); dayCount++) {
      const day = days.next();
      if (day.done) {
        isComplete = true;
      } else if (day.value.length > 0) {
        entries = entries.concat(day.value);
      }
    }
    const published = results.getState();
    if (entries !== published.entries || isComplete !== published.isComplete) {
      results.setState({ entries, isComplete });
    }
  }

  function scheduleSlice(): void {
    clearTimeout(timer);
    if (needsEntries()) {
      timer = setTimeout(() => {
        scanSlice();
        scheduleSlice();
      }, 0);
    }
  }

  scanSlice();

  return {
    results,
    startScanning() {
      scheduleSlice();
      const unsubscribe = store.subscribeToChanges(changes => {
        if (changes.some(change => change.type === "diaryEntry")) {
          days = scanDiary(store, filter);
          entries = [];
          isComplete = false;
          scheduleSlice();
        }
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    requestNextPage() {
      if (!needsEntries()) {
        requestedEntryCount = entries.length + PAGE_ENTRY_COUNT;
        scheduleSlice();
      }
    },
  };
}
