import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { DEMO_CREDENTIALS, seedDemoAccount } from "../demo/seedDemoAccount";
import { ApiError } from "./apiClient";
import { startBackend } from "./backend";
import { CACHE_DIRECTORY, readEnvironment, ROOT_DIRECTORY } from "./environment";
import { createExpoCommand } from "./expoCommand";
import { findFreePort, LOOPBACK_HOST } from "./ports";
import { checkServerPrerequisites } from "./prerequisites";
import { runScript } from "./runScript";

const DEFAULT_API_PORT = 8080;
const DEFAULT_PREVIEW_PORT = 8081;
const DEFAULT_INBOX_PORT = 1080;
const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, "dev");

/** Returns this checkout's random key. It is stored so that sessions survive a restart. */
function loadSigningKey(): string {
  const keyPath = path.join(OUTPUT_DIRECTORY, "jwt-signing-key");
  if (!existsSync(keyPath)) {
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    writeFileSync(keyPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(keyPath, "utf8");
}

/** Returns `apiUrl` with this computer's address on the local network, or unchanged if it has none. */
function getLocalNetworkUrl(apiUrl: string): string {
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find(address => address?.family === "IPv4" && !address.internal);
  return apiUrl.replace(LOOPBACK_HOST, networkAddress?.address ?? LOOPBACK_HOST);
}

/** Seeds the demo account and returns its login, or the server's refusal if, for example, its password was reset. */
async function prepareDemoLogin(apiUrl: string): Promise<string> {
  try {
    await seedDemoAccount(apiUrl, Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
    return `${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}`;
  } catch (error) {
    if (error instanceof ApiError) {
      return `${DEMO_CREDENTIALS.email} was not seeded: ${error.message}`;
    }
    throw error;
  }
}

void runScript(async supervisor => {
  const environment = readEnvironment();
  await checkServerPrerequisites(environment);

  console.log("Building and starting the server…");
  const previewPort = await findFreePort(Number(environment.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT));
  const previewUrl = `http://localhost:${previewPort}`;
  const { apiUrl, inboxUrl, serverLogPath } = await startBackend(supervisor, {
    environment: {
      // A phone connects through the local network.
      HOST: "0.0.0.0",
      JWT_SIGNING_KEY: loadSigningKey(),
      CORS_ALLOWED_ORIGINS: `${previewUrl},http://${LOOPBACK_HOST}:${previewPort}`,
      ...environment,
    },
    preferredApiPort: Number(environment.PORT ?? DEFAULT_API_PORT),
    preferredInboxPort: Number(environment.INBOX_PORT ?? DEFAULT_INBOX_PORT),
    outputDirectory: OUTPUT_DIRECTORY,
  });
  const demoLogin = await prepareDemoLogin(apiUrl);
  await supervisor.startService(
    createExpoCommand(["start", "dev", "--web", "--port", String(previewPort)], { EXPO_PUBLIC_API_URL: apiUrl }),
    `${previewUrl}/status`,
  );

  console.log(`
Dayplate is running. Press Ctrl-C to stop it.

  App          ${previewUrl}
  Demo login   ${demoLogin}
  Mail inbox   ${inboxUrl}
  Server       ${apiUrl} (log: ${path.relative(ROOT_DIRECTORY, serverLogPath)})
  For a phone  EXPO_PUBLIC_API_URL=${getLocalNetworkUrl(apiUrl)}
`);
  await supervisor.monitorServices();
});
