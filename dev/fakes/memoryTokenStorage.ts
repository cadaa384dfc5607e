import type { SessionTokenStorage } from "@/shared/services";

export function createMemoryTokenStorage(): SessionTokenStorage {
  let storedToken: string | undefined;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = undefined;
    },
  };
}
