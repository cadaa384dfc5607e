import { HttpStatusCode, isAxiosError, type AxiosInstance } from "axios";
import { millisecondsInWeek } from "date-fns/constants";
import { createHttpClient, getProblemCode, type AuthResponse } from "@/shared/api";
import type { Services } from "@/shared/services";
import type { SessionState } from "./accountSession";
import type { Credential, CredentialStore } from "./credentialStore";

export type SessionEndReason = NonNullable<SessionState["endedSession"]>["reason"];

/** One account's authenticated access to the server. */
export interface AccountConnection {
  httpClient: AxiosInstance;
  /** Rejects when the keychain cannot be read, and tries again at the next call. */
  getToken(): Promise<string>;
  /** Replaces a token that is older than a week. Never rejects: the old token stays valid until the next try. */
  renewOldToken(): Promise<void>;
  /** Revokes the session on the server, also after `close`. Never rejects: an unrevoked session expires. */
  revokeSession(): Promise<void>;
  /** Cancels running and future requests, so that no response arrives after an account switch. */
  close(): void;
}

interface ConnectionOptions {
  userId: string;
  credentialStore: CredentialStore;
  /** The credential of a sign-in that just happened. Without it, the first request reads the keychain. */
  credential: Credential | undefined;
  onSessionEnded(reason: SessionEndReason): void;
}

export function openAccountConnection(
  services: Pick<Services, "apiBaseUrl" | "httpAdapter" | "clock">,
  { userId, credentialStore, credential: initialCredential, onSessionEnded }: ConnectionOptions,
): AccountConnection {
  const abortController = new AbortController();
  const { signal } = abortController;
  const httpClient = createHttpClient(services);
  let credential = initialCredential;

  function endSession(reason: SessionEndReason): void {
    if (!signal.aborted) {
      onSessionEnded(reason);
    }
  }

  async function getToken(): Promise<string> {
    credential ??= await credentialStore.readCredential(userId);
    if (!credential) {
      endSession("expired");
      throw new Error(`The keychain holds no token for user ${userId}.`);
    }
    return credential.token;
  }

  async function renewToken(): Promise<void> {
    const { data } = await httpClient.post<AuthResponse>("/auth/refresh");
    if (data.user.id === userId && !signal.aborted) {
      credential = { userId, token: data.token, receivedAtMs: services.clock.now() };
      await credentialStore.writeCredential(credential);
    }
  }

  async function logOut(): Promise<void> {
    const headers = { Authorization: `Bearer ${await getToken()}` };
    await createHttpClient(services).post("/auth/logout", undefined, { headers });
  }

  httpClient.defaults.signal = signal;
  httpClient.interceptors.request.use(async config => {
    config.headers.setAuthorization(`Bearer ${await getToken()}`);
    return config;
  });
  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === HttpStatusCode.Unauthorized) {
      endSession(getProblemCode(error) === "account_deleted" ? "accountDeleted" : "expired");
    }
    throw error;
  });

  return {
    httpClient,
    getToken,
    async renewOldToken() {
      // The absolute value covers a token that was received while the clock ran ahead.
      if (credential && Math.abs(services.clock.now() - credential.receivedAtMs) > millisecondsInWeek) {
        await renewToken().catch(() => undefined);
      }
    },
    revokeSession: () => logOut().catch(() => undefined),
    close: () => abortController.abort(),
  };
}
