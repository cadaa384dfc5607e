import { randomBytes } from "node:crypto";
import { expect, type Page, type Response } from "@playwright/test";
import type { RecordsByType, RecordType } from "@/shared/sync";
import { buildDemoChanges } from "@dev/demo/buildDemoChanges";
import { createSession, pullChanges, pushChanges, type ApiSession, type Credentials } from "@dev/scripts/apiClient";
import { getServiceUrls } from "./serviceUrls";
import { START_TIME_MS, TIME_ZONE } from "./time";

const FIRST_PULL_TIMEOUT_MS = 60_000;

/** A throwaway account with an API session of its own, separate from the sessions of its devices. */
export type Account = Credentials & ApiSession;

type RecordLists = { [Type in RecordType]: RecordsByType[Type][] };

/** Returns a random email and password that belong to no account. */
export function createCredentials(): Credentials {
  return { email: `user-${randomBytes(4).toString("hex")}@example.com`, password: randomBytes(8).toString("hex") };
}

export async function createAccount(): Promise<Account> {
  const credentials = createCredentials();
  return { ...credentials, ...(await createSession(getServiceUrls().apiUrl, "/auth/signup", credentials)) };
}

/** Creates an account that holds the demo data set, with `TODAY` as its last day. */
export async function createDemoAccount(): Promise<Account> {
  const account = await createAccount();
  await pushChanges(account, buildDemoChanges(START_TIME_MS, TIME_ZONE));
  return account;
}

/** Returns the records that the server holds for `account`, by type. Tombstones are included. */
export async function pullRecords(account: Account): Promise<RecordLists> {
  const recordLists: Record<RecordType, unknown[]> = {
    preferences: [],
    goals: [],
    product: [],
    recipe: [],
    template: [],
    diaryEntry: [],
    waterEntry: [],
    habit: [],
    habitCheck: [],
  };
  for (const { type, record } of await pullChanges(account)) {
    recordLists[type].push(record);
  }
  return recordLists as RecordLists;
}

export async function fillCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByRole("textbox", { name: "Email", exact: true }).fill(email);
  await page.getByRole("textbox", { name: "Password", exact: true }).fill(password);
}

async function isLastPullResponse(response: Response): Promise<boolean> {
  return response.url().includes("/sync/pull") && response.status() === 200 && !(await response.json()).hasMore;
}

/** Loads the app, signs in through its form, and waits for the tab bar and for the end of the first pull. */
export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await page.goto("/");
  await fillCredentials(page, credentials);
  await Promise.all([
    page.waitForResponse(isLastPullResponse, { timeout: FIRST_PULL_TIMEOUT_MS }),
    page.getByRole("button", { name: "Sign in", exact: true }).click(),
  ]);
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
}
