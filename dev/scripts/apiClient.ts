import type { ApiSchemas, AuthResponse, Problem } from "@/shared/api";
import { LIMITS } from "@/shared/api/limits";
import type { Change } from "@/shared/sync";

const NO_CONTENT_STATUS = 204;

export type Credentials = ApiSchemas["Credentials"];

export interface ApiSession {
  apiUrl: string;
  token: string;
}

export class ApiError extends Error {
  constructor(
    url: string,
    readonly problem: Problem,
  ) {
    super(`${url} answered ${problem.status} ${problem.code}: ${problem.detail}`);
  }
}

/** Sends a POST request if `body` is given, else a GET request. Rejects with an `ApiError` on a problem response. */
export async function sendRequest<ResponseBody>(
  { apiUrl, token }: { apiUrl: string; token?: string },
  path: string,
  body?: unknown,
): Promise<ResponseBody> {
  const response = await fetch(apiUrl + path, {
    method: body === undefined ? "GET" : "POST",
    headers: { "Content-Type": "application/json", ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new ApiError(response.url, await response.json());
  }
  return (response.status === NO_CONTENT_STATUS ? undefined : await response.json()) as ResponseBody;
}

export async function createSession(
  apiUrl: string,
  path: "/auth/signup" | "/auth/login",
  credentials: Credentials,
): Promise<ApiSession> {
  const { token } = await sendRequest<AuthResponse>({ apiUrl }, path, credentials);
  return { apiUrl, token };
}

/** Pushes any number of `changes` in order. Rejects if the server rejects one; a superseded change is no error. */
export async function pushChanges(session: ApiSession, changes: readonly Change[]): Promise<void> {
  for (let startIndex = 0; startIndex < changes.length; startIndex += LIMITS.maxPushChangeCount) {
    const batch = changes.slice(startIndex, startIndex + LIMITS.maxPushChangeCount);
    const { results } = await sendRequest<ApiSchemas["PushResponse"]>(session, "/sync/push", { changes: batch });
    for (const [index, { status, problem }] of results.entries()) {
      if (status === "rejected") {
        throw new Error(`The server rejected ${JSON.stringify(batch[index])}: ${problem?.detail}`);
      }
    }
  }
}

/** Returns the current version of every record of the account, tombstones included. */
export async function pullChanges(session: ApiSession): Promise<Change[]> {
  const changes: Change[] = [];
  let page: ApiSchemas["PullResponse"] | undefined;
  do {
    const query = page ? `?since=${encodeURIComponent(page.cursor)}` : "";
    page = await sendRequest<ApiSchemas["PullResponse"]>(session, `/sync/pull${query}`);
    changes.push(...(page.changes as Change[]));
  } while (page.hasMore);
  return changes;
}
