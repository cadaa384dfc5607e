import type { Task } from "@/features/data-transfer/model/task";

/** Runs `task` to its end without pausing, where no screen has to stay responsive. */
export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
