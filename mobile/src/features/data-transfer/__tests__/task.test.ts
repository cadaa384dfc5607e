import { createFakeClock } from "@dev/fakes/fakeClock";
import { runInSlices } from "../model/task";

/** Starts a task of ten steps that take 10 ms each. */
function startTask(onProgress, signal = new AbortController().signal) {
  const clock = createFakeClock();
  const runStep = jest.fn(() => clock.advanceBy(10));
  function* runSteps() {
    for (let stepNumber = 1; stepNumber <= 10; stepNumber++) {
      runStep();
      yield stepNumber / 10;
    }
    return "result";
  }
  return { runStep, result: runInSlices(runSteps(), { clock, signal, onProgress }) };
}

test("a task reports its progress after each time slice and resolves its result", async () => {
  const fractions = [];

  await expect(startTask(fraction => fractions.push(fraction)).result).resolves.toBe("result");

  expect(fractions).toEqual([0.3, 0.6, 0.9]);
});

test("an event between two slices can abort the task", async () => {
  const controller = new AbortController();
  const { runStep, result } = startTask(() => setTimeout(() => controller.abort(), 0), controller.signal);

  await expect(result).resolves.toBeUndefined();

  expect(runStep).toHaveBeenCalledTimes(3);
});
