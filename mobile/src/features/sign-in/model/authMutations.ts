import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { createHttpClient, type ApiSchemas, type AuthResponse } from "@/shared/api";
import { useServices, useSessionManager } from "@/shared/context";

interface RequestsByPath {
  "/auth/signup": ApiSchemas["Credentials"];
  "/auth/login": ApiSchemas["Credentials"];
  "/auth/reset/confirm": ApiSchemas["PasswordResetConfirmation"];
}

/** Posts to an endpoint that returns a token, and opens that account. The router then leaves the sign-in screens. */
export function useStartSession<Path extends keyof RequestsByPath>(
  path: Path,
): UseMutationResult<void, Error, RequestsByPath[Path]> {
  const services = useServices();
  const sessionManager = useSessionManager();
  return useMutation({
    async mutationFn(request: RequestsByPath[Path]) {
      const response = await createHttpClient(services).post<AuthResponse>(path, request);
      await sessionManager.startSession(response.data, { isNewAccount: path === "/auth/signup" });
    },
  });
}

export function useRequestResetCode(): UseMutationResult<void, Error, ApiSchemas["PasswordResetRequest"]> {
  const services = useServices();
  return useMutation({
    async mutationFn(request: ApiSchemas["PasswordResetRequest"]) {
      await createHttpClient(services).post("/auth/reset/request", request);
    },
  });
}
