import type { InternalAxiosRequestConfig } from "axios";
import { LIMITS } from "@/shared/api";
import type { Change } from "@/shared/sync";
import type { Accounts, Session } from "./accounts";
import type { EventHub } from "./eventHub";
import { ProblemError, type Reply } from "./http";
import type { ChangeValidator, RecordLog } from "./recordLog";

const MAX_BODY_BYTES = 2 * 1024 * 1024;
const MAX_PULL_RECORD_COUNT = 2000;

interface ServerParts {
  accounts: Accounts;
  recordLog: RecordLog;
  eventHub: EventHub;
  validateChange: ChangeValidator;
}

function authenticateRequest(accounts: Accounts, request: InternalAxiosRequestConfig): Session {
  return accounts.authenticateToken(String(request.headers.get("Authorization")).replace("Bearer ", ""));
}

function handlePush({ recordLog, eventHub, validateChange }: ServerParts, userId: string, changes: Change[]): Reply {
  if (changes.length > LIMITS.maxPushChangeCount) {
    throw new ProblemError(413, "payload_too_large", `a push holds at most ${LIMITS.maxPushChangeCount} changes`);
  }
  const results = recordLog.pushChanges(userId, changes, validateChange);
  if (results.some(result => result.status === "applied")) {
    eventHub.publishCursor(userId);
  }
  return { status: 200, body: { results } };
}

/** Answers one request. Throws `ProblemError` for an error response. */
export function routeRequest(parts: ServerParts, request: InternalAxiosRequestConfig): Reply {
  const { accounts, recordLog, eventHub } = parts;
  const getSession = (): Session => authenticateRequest(accounts, request);
  const bodyText: string = request.data ?? "{}";
  if (new TextEncoder().encode(bodyText).length > MAX_BODY_BYTES) {
    throw new ProblemError(413, "payload_too_large", `the request body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  const body = JSON.parse(bodyText);
  const route = `${request.method?.toUpperCase()} ${request.url}`;

  switch (route) {
    case "POST /auth/signup":
      return { status: 201, body: accounts.signUp(body.email, body.password) };
    case "POST /auth/login":
      return { status: 200, body: accounts.logIn(body.email, body.password) };
    case "POST /auth/refresh":
      return { status: 200, body: accounts.issueToken(getSession()) };
    case "POST /auth/logout":
      accounts.revokeSession(getSession());
      eventHub.closeEndedSessions();
      return { status: 204 };
    case "DELETE /account": {
      const { user } = getSession();
      accounts.deleteAccount(user);
      recordLog.deleteRecords(user.id);
      eventHub.closeEndedSessions();
      return { status: 204 };
    }
    case "POST /sync/push":
      return handlePush(parts, getSession().user.id, body.changes);
    case "GET /sync/pull": {
      const { since, limit = MAX_PULL_RECORD_COUNT } = request.params ?? {};
      return { status: 200, body: recordLog.pullChanges(getSession().user.id, since, limit) };
    }
    default:
      throw new ProblemError(404, "not_found", `the in-memory server has no route ${route}`);
  }
}
