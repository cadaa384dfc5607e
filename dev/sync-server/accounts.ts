import { millisecondsInDay } from "date-fns/constants";
import { LIMITS, type AuthResponse, type User } from "@/shared/api";
import { formatTimestamp, type Clock } from "@/shared/lib/localTime";
import { countCodePoints } from "@/shared/lib/text";
import { createSequentialId } from "../fakes/sequentialId";
import { ProblemError } from "./http";

const TOKEN_LIFETIME_MS = 90 * millisecondsInDay;

export interface Session {
  user: User;
}

export interface Accounts {
  signUp(email: string, password: string): AuthResponse;
  logIn(email: string, password: string): AuthResponse;
  /** Throws a 401 problem unless `token` belongs to an active session. */
  authenticateToken(token: string): Session;
  issueToken(session: Session): AuthResponse;
  revokeSession(session: Session): void;
  revokeAllSessions(): void;
  deleteAccount(user: User): void;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function createAccounts(clock: Clock): Accounts {
  const accountsByEmail = new Map<string, { user: User; password: string }>();
  const grantsByToken = new Map<string, { session: Session; expiresAtMs: number }>();
  const activeSessions = new Set<Session>();
  const deletedUserIds = new Set<string>();

  function issueToken(session: Session): AuthResponse {
    const token = `token-${createSequentialId()}`;
    activeSessions.add(session);
    grantsByToken.set(token, { session, expiresAtMs: clock.now() + TOKEN_LIFETIME_MS });
    return { token, user: session.user };
  }

  return {
    issueToken,
    signUp(typedEmail, password) {
      const email = normalizeEmail(typedEmail);
      if (!/^[^@\s]+@[^@\s]+$/.test(email)) {
        throw new ProblemError(400, "invalid_email", "email is not an address");
      }
      const byteCount = new TextEncoder().encode(password).length;
      if (countCodePoints(password) < LIMITS.minPasswordLength || byteCount > LIMITS.maxPasswordBytes) {
        throw new ProblemError(400, "invalid_password", "password must have 8 characters to 72 bytes");
      }
      if (accountsByEmail.has(email)) {
        throw new ProblemError(409, "email_taken", "email already has an account");
      }
      const user = { id: createSequentialId(), email, createdAt: formatTimestamp(clock.now()) };
      accountsByEmail.set(email, { user, password });
      return issueToken({ user });
    },
    logIn(email, password) {
      const account = accountsByEmail.get(normalizeEmail(email));
      if (account?.password !== password) {
        throw new ProblemError(401, "invalid_credentials", "email or password is wrong");
      }
      return issueToken({ user: account.user });
    },
    authenticateToken(token) {
      const grant = grantsByToken.get(token);
      if (grant && deletedUserIds.has(grant.session.user.id)) {
        throw new ProblemError(401, "account_deleted", "the account was deleted");
      }
      if (!grant || grant.expiresAtMs <= clock.now() || !activeSessions.has(grant.session)) {
        throw new ProblemError(401, "unauthorized", "the token is missing, expired or revoked");
      }
      return grant.session;
    },
    revokeSession: session => void activeSessions.delete(session),
    revokeAllSessions: () => activeSessions.clear(),
    deleteAccount(user) {
      accountsByEmail.delete(user.email);
      deletedUserIds.add(user.id);
    },
  };
}
