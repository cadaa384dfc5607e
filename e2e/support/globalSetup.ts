import { cp } from "node:fs/promises";
import path from "node:path";
import type { FullConfig } from "@playwright/test";
import { startTestServer } from "@dev/scripts/testServer";
import { exportWebBuild, hasWebBuild, serveWebBuild } from "@dev/scripts/webBuild";
import { findChromium } from "./chromium";
import { setServiceUrls } from "./serviceUrls";

/** Starts the server and serves the app, both on free ports. Returns the teardown function. */
export default async function setUpServices(config: FullConfig): Promise<() => Promise<void>> {
  if (!findChromium()) {
    throw new Error("Chromium was not found: install it, or set CHROMIUM_PATH.");
  }
  const appUrl = await serveWebBuild();
  const server = await startTestServer({ variables: { CORS_ALLOWED_ORIGINS: appUrl } });
  try {
    if (process.env.E2E_REUSE_BUILD !== "1" || !hasWebBuild()) {
      await exportWebBuild();
    }
  } catch (error) {
    await server.stop();
    throw error;
  }
  setServiceUrls({ appUrl, apiUrl: server.apiUrl, inboxUrl: server.inboxUrl });
  const logPath = path.join(config.projects[0]!.outputDir, "server.log");
  return () => cp(server.serverLogPath, logPath).finally(server.stop);
}
