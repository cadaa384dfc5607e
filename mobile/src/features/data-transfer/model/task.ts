import type { Clock } from "@/shared/lib/localTime";

/** Long work that can be suspended. After each short step it yields the completed fraction, from 0 to 1. */
export type Task<Result> = Generator<number, Result, void>;

const BATCH_SIZE = 50;
const SLICE_DURATION_MS = 25;

/** Calls `visitBatch` with consecutive parts of `items`, one part a step. */
export function* visitBatches<Item>(
  items: readonly Item[],
  visitBatch: (batch: Item[], startIndex: number) => void,
): Task<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    visitBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
    yield Math.min(1, (startIndex + BATCH_SIZE) / items.length);
  }
}

export function visitItems<Item>(items: readonly Item[], visitItem: (item: Item, index: number) => void): Task<void> {
  return visitBatches(items, (batch, startIndex) =>
    batch.forEach((item, offset) => visitItem(item, startIndex + offset)),
  );
}

/** Runs `task` as the part of a larger task that lies between `startFraction` and `endFraction`. */
export function* scaleProgress<Result>(task: Task<Result>, startFraction: number, endFraction: number): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = task.next();
  }
  return step.value;
}

interface RunOptions {
  clock: Pick<Clock, "now">;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Runs `task` in time slices, between which the app renders and handles input. Resolves undefined once aborted. */
export async function runInSlices<Result>(
  task: Task<Result>,
  { clock, signal, onProgress }: RunOptions,
): Promise<Result | undefined> {
  for (;;) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    if (signal.aborted) {
      return undefined;
    }
    const startMs = clock.now();
    let step = task.next();
    while (!step.done && Math.abs(clock.now() - startMs) < SLICE_DURATION_MS) {
      step = task.next();
    }
    if (step.done) {
      return step.value;
    }
    onProgress(step.value);
  }
}
