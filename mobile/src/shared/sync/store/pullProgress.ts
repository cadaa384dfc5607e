import { isObject, parseJson } from "@/shared/lib/json";
import type { SyncStatus } from "../syncClientTypes";
import type { AccountStorage } from "./accountStorage";

const PROGRESS_KEY = "pullProgress";

interface PullProgress extends Pick<SyncStatus, "hasCompletedFirstPull" | "firstPullRecordCount"> {
  cursor?: string;
  lastSyncedAtMs?: number;
}

export interface PullProgressStore {
  getProgress(): PullProgress;
  updateProgress(update: Partial<PullProgress>): void;
}

function isProgress(value: unknown): value is PullProgress {
  return (
    isObject(value) &&
    typeof value.hasCompletedFirstPull === "boolean" &&
    typeof value.firstPullRecordCount === "number"
  );
}

function parseProgress(text: string): PullProgress | undefined {
  const value = parseJson(text);
  return isProgress(value) ? value : undefined;
}

export function openPullProgress(storage: AccountStorage): PullProgressStore {
  let progress = storage.readValue(PROGRESS_KEY, parseProgress) ?? {
    hasCompletedFirstPull: false,
    firstPullRecordCount: 0,
  };
  return {
    getProgress: () => progress,
    updateProgress(update) {
      progress = { ...progress, ...update };
      storage.write(PROGRESS_KEY, JSON.stringify(progress));
    },
  };
}
