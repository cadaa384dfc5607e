import { randomBytes } from "node:crypto";
import { rm } from "node:fs/promises";
import path from "node:path";
import { startBackend, type Backend } from "./backend";
import { dropDatabase, replaceDatabaseName } from "./database";
import { CACHE_DIRECTORY, readEnvironment, type Variables } from "./environment";
import { checkServerPrerequisites } from "./prerequisites";
import { ProcessSupervisor } from "./processes";

/** The first start on a machine compiles the server and its dependencies, while other tests compete for the CPU. */
export const SERVER_START_TIMEOUT_MS = 900_000;

const REQUESTS_PER_MINUTE = "1000000";

interface TestServerOptions {
  /** Server configuration that overrides the test defaults, such as `CORS_ALLOWED_ORIGINS`. */
  variables?: Variables;
}

export interface TestServer extends Backend {
  databaseUrl: string;
  /** Stops the server and its inbox, and deletes their database, logs and mail. */
  stop(): Promise<void>;
}

/** Builds and starts the Go server on a free loopback port, with its own database and inbox and high rate limits. */
export async function startTestServer({ variables }: TestServerOptions = {}): Promise<TestServer> {
  const environment = readEnvironment();
  await checkServerPrerequisites(environment);

  const databaseName = `dayplate_test_${randomBytes(8).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(environment.DATABASE_URL, databaseName);
  const outputDirectory = path.join(CACHE_DIRECTORY, databaseName);
  const supervisor = new ProcessSupervisor();

  async function stop(): Promise<void> {
    await supervisor.stopAll();
    await dropDatabase(databaseUrl);
    await rm(outputDirectory, { recursive: true, force: true });
  }

  try {
    const backend = await startBackend(supervisor, {
      environment: {
        REDIS_URL: environment.REDIS_URL,
        JWT_SIGNING_KEY: randomBytes(32).toString("hex"),
        AUTH_REQUESTS_PER_MINUTE: REQUESTS_PER_MINUTE,
        API_REQUESTS_PER_MINUTE: REQUESTS_PER_MINUTE,
        ...variables,
        DATABASE_URL: databaseUrl,
      },
      outputDirectory,
    });
    return { ...backend, databaseUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
