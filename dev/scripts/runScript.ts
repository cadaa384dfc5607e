import { constants } from "node:os";
import { ProcessSupervisor } from "./processes";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;
const SIGNAL_EXIT_CODE_OFFSET = 128;

/** Resolves the conventional exit code of the first stop signal. */
function waitForStopSignal(): Promise<number> {
  return new Promise(resolve => {
    for (const signal of STOP_SIGNALS) {
      // The listener stays registered, because npm forwards a signal that the terminal has already delivered.
      process.on(signal, () => resolve(SIGNAL_EXIT_CODE_OFFSET + constants.signals[signal]));
    }
  });
}

/**
 * Runs `main` until it settles or a stop signal arrives, then stops the processes that it started and exits. A
 * rejection prints its message without a stack trace.
 */
export async function runScript(main: (supervisor: ProcessSupervisor) => Promise<void>): Promise<never> {
  const supervisor = new ProcessSupervisor();
  const exitCode = await Promise.race([waitForStopSignal(), main(supervisor).then(() => 0)]).catch((error: Error) => {
    console.error(error.message);
    return 1;
  });
  await supervisor.stopAll();
  process.exit(exitCode);
}
