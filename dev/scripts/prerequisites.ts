import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { connect } from "node:net";
import { runMaintenanceQuery } from "./database";
import type { Environment } from "./environment";

const DEFAULT_REDIS_PORT = 6379;
const REDIS_TIMEOUT_MS = 10_000;

function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  return message || String(code);
}

function checkGo(): void {
  if (spawnSync("go", ["version"]).error) {
    throw new Error("Go was not found: install it, or add its bin directory to PATH.");
  }
}

async function checkPostgres(databaseUrl: string): Promise<void> {
  try {
    await runMaintenanceQuery(databaseUrl, "SELECT 1");
  } catch (error) {
    throw new Error(`Cannot connect to PostgreSQL (${describeError(error)}): start it, or set DATABASE_URL.`);
  }
}

async function checkRedis(redisUrl: string): Promise<void> {
  try {
    const { hostname, port } = new URL(redisUrl);
    const socket = connect({
      host: hostname.replace(/^\[|\]$/g, ""),
      port: Number(port || DEFAULT_REDIS_PORT),
      signal: AbortSignal.timeout(REDIS_TIMEOUT_MS),
    });
    await once(socket, "connect");
    socket.destroy();
  } catch (error) {
    throw new Error(`Cannot connect to Redis (${describeError(error)}): start it, or set REDIS_URL.`);
  }
}

/** Rejects with a one-line message that names the first missing prerequisite and the variable that locates it. */
export async function checkServerPrerequisites(environment: Environment): Promise<void> {
  checkGo();
  await checkPostgres(environment.DATABASE_URL);
  await checkRedis(environment.REDIS_URL);
}
