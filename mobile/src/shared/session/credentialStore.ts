import { isObject, parseJson } from "@/shared/lib/json";
import type { SessionTokenStorage } from "@/shared/services";

/** A token is stored with its owner, because a phone's backup can restore the keychain and the diary separately. */
export interface Credential {
  userId: string;
  token: string;
  /** The device's time when it received the token. */
  receivedAtMs: number;
}

/** The keychain, with its operations run in call order so that a slow one cannot undo a later one. */
export interface CredentialStore {
  /** Resolves undefined when the keychain holds no token of `userId`. Rejects when it cannot be read. */
  readCredential(userId: string): Promise<Credential | undefined>;
  writeCredential(credential: Credential): Promise<void>;
  /** Never rejects: a token that remains is deleted by the next launch that finds no session. */
  deleteCredential(): Promise<void>;
}

function isCredential(value: unknown): value is Credential {
  return isObject(value) && typeof value.token === "string" && typeof value.receivedAtMs === "number";
}

export function createCredentialStore(tokenStorage: SessionTokenStorage): CredentialStore {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    async readCredential(userId) {
      const value = parseJson(await runInOrder(() => tokenStorage.readToken()));
      return isCredential(value) && value.userId === userId ? value : undefined;
    },
    writeCredential: credential => runInOrder(() => tokenStorage.writeToken(JSON.stringify(credential))),
    deleteCredential: () => runInOrder(() => tokenStorage.deleteToken()).catch(() => undefined),
  };
}
