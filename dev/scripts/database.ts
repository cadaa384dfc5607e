import { Client, escapeIdentifier } from "pg";

const CONNECTION_TIMEOUT_MS = 10_000;

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the `postgres` maintenance database of the server at `databaseUrl` and returns its rows. */
export async function runMaintenanceQuery(databaseUrl: string, sql: string, values?: string[]): Promise<unknown[]> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceQuery(databaseUrl, "SELECT 1 FROM pg_database WHERE datname = $1", [databaseName]);
  if (rows.length === 0) {
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
