import { mkdirSync } from "node:fs";
import { tmpdir, userInfo } from "node:os";
import path from "node:path";
import type { Variables } from "./environment";
import type { Command } from "./processes";

/** Describes a run of the Expo CLI that needs no internet access, terminal or display. */
export function createExpoCommand(args: string[], variables?: Variables): Command {
  // Metro's cache has a fixed name under TMPDIR, which only the first user of a shared /tmp could write to.
  const temporaryDirectory = path.join(tmpdir(), `dayplate-${userInfo().username}`);
  mkdirSync(temporaryDirectory, { recursive: true, mode: 0o700 });
  return {
    name: `expo ${args[0]}`,
    executable: process.execPath,
    args: [require.resolve("expo/bin/cli"), ...args],
    variables: {
      ...process.env,
      BROWSER: "none",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      TMPDIR: temporaryDirectory,
      ...variables,
    },
  };
}
