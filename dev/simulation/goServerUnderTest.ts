import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { promisify } from "node:util";
import axios from "axios";
import { Client } from "pg";
import { SERVER_EXECUTABLE } from "../scripts/backend";
import { readEnvironment, type Variables } from "../scripts/environment";
import { LOOPBACK_HOST } from "../scripts/ports";
import { startTestServer, type TestServer } from "../scripts/testServer";
import type { ServerUnderTest } from "./world";

/** Has no `openWebSocket`, because a real socket's timing would make a seed unrepeatable. */
export interface GoServerUnderTest extends Omit<ServerUnderTest, "openWebSocket"> {
  stop(): Promise<void>;
}

async function resetEpoch({ apiUrl, databaseUrl }: TestServer): Promise<void> {
  // The command validates the whole configuration but uses only the database.
  const variables: Variables = {
    DATABASE_URL: databaseUrl,
    REDIS_URL: readEnvironment().REDIS_URL,
    JWT_SIGNING_KEY: randomBytes(32).toString("hex"),
    PUBLIC_URL: apiUrl,
    SMTP_HOST: LOOPBACK_HOST,
    MAIL_FROM: "no-reply@dayplate.test",
  };
  await promisify(execFile)(SERVER_EXECUTABLE, ["reset-epoch"], { env: variables as NodeJS.ProcessEnv });
}

/** Returns the statements that put every table back to its present rows. */
async function dumpDatabase(client: Client): Promise<string> {
  // Every foreign key refers to `users`, so that table is restored first.
  const { rows: tables } = await client.query<{ name: string }>(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename <> 'users'",
  );
  const statements = [`TRUNCATE ${tables.map(table => table.name).join()}`];
  for (const { name } of tables) {
    const { rows } = await client.query(`SELECT quote_nullable(json_agg(t)) AS literal FROM ${name} t`);
    statements.push(`INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, ${rows[0].literal})`);
  }
  return statements.join(";");
}

export async function startGoServerUnderTest(): Promise<GoServerUnderTest> {
  const server = await startTestServer();
  const client = new Client({ connectionString: server.databaseUrl });
  await client.connect();
  return {
    apiBaseUrl: server.apiUrl,
    httpAdapter: axios.getAdapter("http"),
    async createBackup() {
      const statements = await dumpDatabase(client);
      return async () => {
        await client.query(statements);
        await resetEpoch(server);
      };
    },
    async stop() {
      await client.end();
      await server.stop();
    },
  };
}
