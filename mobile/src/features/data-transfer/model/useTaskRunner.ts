import { useEffect, useRef, useState } from "react";
import { useServices } from "@/shared/context";
import { runInSlices, type Task } from "./task";

/** Runs a task in slices. Resolves undefined once its operation is cancelled. */
export type RunTask = <Result>(task: Task<Result>) => Promise<Result | undefined>;

interface TaskRunner {
  /** The progress of the running task, as a whole number from 0 to 100. */
  percentage: number;
  /** Runs `operation` unless another one is running, so a double tap gives one result. */
  startOperation(operation: (runTask: RunTask) => Promise<void>): void;
  cancelOperation(): void;
}

/** Runs one operation at a time, and cancels it when the component unmounts, as it does on sign-out. */
export function useTaskRunner(): TaskRunner {
  const { clock } = useServices();
  const [percentage, setPercentage] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    percentage,
    startOperation(operation) {
      if (controllerRef.current) {
        return;
      }
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const onProgress = (fraction: number): void => setPercentage(Math.floor(fraction * 100));
      setPercentage(0);
      void operation(task => runInSlices(task, { clock, signal, onProgress })).finally(() => {
        controllerRef.current = undefined;
      });
    },
    cancelOperation: () => controllerRef.current?.abort(),
  };
}
