import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const API_DIRECTORY = path.join(ROOT_DIRECTORY, "api");
/** Holds build output and logs. Git ignores it. */
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache");

/** The same values as in `compose.yaml`. */
const DEFAULT_VARIABLES = {
  DATABASE_URL: "postgres://postgres:postgres@localhost:5432/dayplate",
  REDIS_URL: "redis://localhost:6379",
};

export type Variables = Record<string, string | undefined>;
export type Environment = Variables & typeof DEFAULT_VARIABLES;

/** Merges the defaults, `.env` and the process environment, in increasing precedence. */
export function readEnvironment(): Environment {
  const filePath = path.join(ROOT_DIRECTORY, ".env");
  const fileVariables = existsSync(filePath) ? parseEnv(readFileSync(filePath, "utf8")) : {};
  return { ...DEFAULT_VARIABLES, ...fileVariables, ...process.env };
}
