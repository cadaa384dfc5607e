import { ApiError, createSession, pushChanges, type ApiSession } from "../scripts/apiClient";
import { buildDemoChanges } from "./buildDemoChanges";

export const DEMO_CREDENTIALS = { email: "demo@dayplate.test", password: "dayplate-demo" };

async function openDemoSession(apiUrl: string): Promise<ApiSession> {
  try {
    return await createSession(apiUrl, "/auth/signup", DEMO_CREDENTIALS);
  } catch (error) {
    if (error instanceof ApiError && error.problem.code === "email_taken") {
      return createSession(apiUrl, "/auth/login", DEMO_CREDENTIALS);
    }
    throw error;
  }
}

/** Creates the demo account if absent and adds the demo records that it lacks. Edits and deletions are kept. */
export async function seedDemoAccount(apiUrl: string, nowMs: number, timeZone: string): Promise<void> {
  await pushChanges(await openDemoSession(apiUrl), buildDemoChanges(nowMs, timeZone));
}
