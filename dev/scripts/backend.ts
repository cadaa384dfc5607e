import { mkdirSync } from "node:fs";
import path from "node:path";
import { createDatabaseIfAbsent } from "./database";
import { API_DIRECTORY, CACHE_DIRECTORY, ROOT_DIRECTORY, type Environment } from "./environment";
import { findFreePort, LOOPBACK_HOST } from "./ports";
import type { ProcessSupervisor } from "./processes";

export const SERVER_EXECUTABLE = path.join(CACHE_DIRECTORY, "dayplate-server");
const MAILDEV_SCRIPT = path.join(ROOT_DIRECTORY, "node_modules/.bin/maildev");

interface BackendOptions {
  /** The server's configuration. It overrides the defaults for `HOST`, `PUBLIC_URL` and mail. */
  environment: Environment;
  preferredApiPort?: number;
  preferredInboxPort?: number;
  /** Receives the logs and the inbox's mail files. */
  outputDirectory: string;
}

export interface Backend {
  apiUrl: string;
  /** The address of maildev's web interface and REST API. */
  inboxUrl: string;
  serverLogPath: string;
}

function buildServer(supervisor: ProcessSupervisor): Promise<void> {
  return supervisor.runCommand({
    name: "go build",
    executable: "go",
    args: ["-C", API_DIRECTORY, "build", "-buildvcs=false", "-trimpath", "-o", SERVER_EXECUTABLE, "./cmd/server"],
    // With GOTMPDIR on the output's file system, concurrent builds replace the executable atomically.
    variables: { ...process.env, GOTMPDIR: CACHE_DIRECTORY },
  });
}

async function startInbox(
  supervisor: ProcessSupervisor,
  { preferredInboxPort, outputDirectory }: BackendOptions,
): Promise<{ inboxUrl: string; smtpPort: number }> {
  const [webPort, smtpPort] = await Promise.all([findFreePort(preferredInboxPort), findFreePort()]);
  const inboxUrl = `http://${LOOPBACK_HOST}:${webPort}`;
  await supervisor.startService(
    {
      name: "maildev",
      executable: process.execPath,
      args: [MAILDEV_SCRIPT],
      variables: {
        MAILDEV_IP: LOOPBACK_HOST,
        MAILDEV_SMTP_PORT: String(smtpPort),
        MAILDEV_WEB_IP: LOOPBACK_HOST,
        MAILDEV_WEB_PORT: String(webPort),
        MAILDEV_MAIL_DIRECTORY: path.join(outputDirectory, "mail"),
      },
      logPath: path.join(outputDirectory, "inbox.log"),
    },
    `${inboxUrl}/api/healthz`,
  );
  return { inboxUrl, smtpPort };
}

/** Builds the Go server and starts it with a local SMTP inbox, creating its database if absent. */
export async function startBackend(supervisor: ProcessSupervisor, options: BackendOptions): Promise<Backend> {
  const { environment, preferredApiPort, outputDirectory } = options;
  mkdirSync(outputDirectory, { recursive: true });
  await createDatabaseIfAbsent(environment.DATABASE_URL);
  await buildServer(supervisor);
  const { inboxUrl, smtpPort } = await startInbox(supervisor, options);

  const apiPort = await findFreePort(preferredApiPort);
  const apiUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
  const serverLogPath = path.join(outputDirectory, "server.log");
  await supervisor.startService(
    {
      name: "The API server",
      executable: SERVER_EXECUTABLE,
      args: [],
      variables: {
        HOST: LOOPBACK_HOST,
        PUBLIC_URL: apiUrl,
        SMTP_HOST: LOOPBACK_HOST,
        SMTP_PORT: String(smtpPort),
        SMTP_TLS: "none",
        MAIL_FROM: "Dayplate <no-reply@dayplate.test>",
        ...environment,
        PORT: String(apiPort),
      },
      logPath: serverLogPath,
    },
    `${apiUrl}/readyz`,
  );
  return { apiUrl, inboxUrl, serverLogPath };
}
