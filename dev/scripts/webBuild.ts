import { existsSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";
import { ROOT_DIRECTORY } from "./environment";
import { createExpoCommand } from "./expoCommand";
import { listenOnLoopback, LOOPBACK_HOST } from "./ports";
import { ProcessSupervisor } from "./processes";

const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");

export function hasWebBuild(): boolean {
  return existsSync(path.join(BUILD_DIRECTORY, "index.html"));
}

/**
 * Exports the dev entry for the browser. Metro's cache keeps inlined `EXPO_PUBLIC_*` values, so the build has no
 * server address: the page must set `globalThis.dayplateApiUrl` before it loads.
 */
export function exportWebBuild(): Promise<void> {
  const args = ["export", "--platform", "web", "--no-minify", "--output-dir", BUILD_DIRECTORY, "dev"];
  return new ProcessSupervisor().runCommand(createExpoCommand(args, { EXPO_PUBLIC_API_URL: undefined }));
}

/** Serves the web build on a free port until the process exits, and returns its URL. Routes fall back to the index. */
export async function serveWebBuild(): Promise<string> {
  // With `dev`, sirv looks files up per request, so the export can run after the server has started.
  const server = createServer(sirv(BUILD_DIRECTORY, { single: true, dev: true, etag: true })).unref();
  return `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`;
}
