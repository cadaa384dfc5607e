import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { closeSync, openSync, readFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { ROOT_DIRECTORY, type Variables } from "./environment";

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 100;
const LOG_TAIL_LINE_COUNT = 20;

export interface Command {
  /** Identifies the process in error messages. */
  name: string;
  executable: string;
  args: string[];
  /** The complete environment of the process. */
  variables: Variables;
  /** Receives stdout and stderr. Without it the process inherits both. */
  logPath?: string;
}

function spawnCommand({ executable, args, variables, logPath }: Command): ChildProcess {
  const output = logPath === undefined ? "inherit" : openSync(logPath, "w");
  const env = variables as NodeJS.ProcessEnv;
  const child = spawn(executable, args, { cwd: ROOT_DIRECTORY, env, stdio: ["ignore", output, output] });
  if (output !== "inherit") {
    closeSync(output);
  }
  // A crash of this process skips `stopAll`, and must not leave the child running.
  const killChild = (): boolean => child.kill();
  process.once("exit", killChild);
  child.once("exit", () => process.off("exit", killChild));
  return child;
}

function createExitError({ name, logPath }: Command, child: ChildProcess): Error {
  const logLines = logPath === undefined ? [] : readFileSync(logPath, "utf8").trimEnd().split("\n");
  const summary = `${name} exited with ${child.signalCode ?? `code ${child.exitCode}`}.`;
  return new Error([summary, ...logLines.slice(-LOG_TAIL_LINE_COUNT)].join("\n"));
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function isResponding(url: string): Promise<boolean> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(START_TIMEOUT_MS) });
    await response.body?.cancel();
    return response.ok;
  } catch {
    return false;
  }
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    const killTimer = setTimeout(() => child.kill("SIGKILL"), STOP_TIMEOUT_MS);
    child.kill("SIGTERM");
    await once(child, "exit");
    clearTimeout(killTimer);
  }
}

/** Starts child processes and stops all of them together. */
export class ProcessSupervisor {
  private readonly commandsByChild = new Map<ChildProcess, Command>();

  /** Runs `command` to completion. Rejects unless its exit code is 0. */
  async runCommand(command: Command): Promise<void> {
    const child = await this.startProcess(command);
    await once(child, "exit");
    this.commandsByChild.delete(child);
    if (child.exitCode !== 0) {
      throw createExitError(command, child);
    }
  }

  /** Starts a long-running `command` and resolves once `readinessUrl` answers with a 2xx status. */
  async startService(command: Command, readinessUrl: string): Promise<void> {
    const child = await this.startProcess(command);
    const deadlineMs = performance.now() + START_TIMEOUT_MS;
    while (!(await isResponding(readinessUrl))) {
      if (!isRunning(child)) {
        throw createExitError(command, child);
      }
      if (performance.now() > deadlineMs) {
        throw new Error(`${command.name} did not answer at ${readinessUrl} within ${START_TIMEOUT_MS} ms.`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  /** Stays pending while every service runs, and rejects when the first one exits. */
  monitorServices(): Promise<never> {
    return Promise.race(
      [...this.commandsByChild].map(async ([child, command]) => {
        if (isRunning(child)) {
          await once(child, "exit");
        }
        throw createExitError(command, child);
      }),
    );
  }

  async stopAll(): Promise<void> {
    await Promise.all([...this.commandsByChild.keys()].map(stopProcess));
  }

  private async startProcess(command: Command): Promise<ChildProcess> {
    const child = spawnCommand(command);
    this.commandsByChild.set(child, command);
    await once(child, "spawn");
    return child;
  }
}
