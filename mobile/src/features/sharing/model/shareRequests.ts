import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";
import type { ApiSchemas } from "@/shared/api";
import { useAccountSession, useServices } from "@/shared/context";

const SHARES_PATH = "/shares";

function getSharePath(code: string): string {
  return `${SHARES_PATH}/${encodeURIComponent(code)}`;
}

/** Fetches `path` for as long as the caller is mounted, and again after a failure when the network returns. */
function useServerResource<Resource>(path: string): UseQueryResult<Resource> {
  const { httpClient } = useAccountSession();
  const { networkMonitor } = useServices();
  const query = useQuery({
    queryKey: [path],
    queryFn: async () => (await httpClient.get<Resource>(path)).data,
    // A revoked share must not reappear from the cache.
    gcTime: 0,
  });
  const { isError, refetch } = query;

  useEffect(
    () => networkMonitor.subscribe(() => isError && networkMonitor.isOnline() && void refetch()),
    [isError, networkMonitor, refetch],
  );
  return query;
}

/** Runs a request that changes the user's shares, and then reloads their list. */
function useShareMutation<Result, Request>(
  mutationFn: (request: Request) => Promise<Result>,
): UseMutationResult<Result, Error, Request> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => void queryClient.invalidateQueries({ queryKey: [SHARES_PATH] }) });
}

export function useActiveShares(): UseQueryResult<ApiSchemas["ShareList"]> {
  return useServerResource(SHARES_PATH);
}

export function useSharedItem(code: string): UseQueryResult<ApiSchemas["SharedItem"]> {
  return useServerResource(getSharePath(code));
}

export function useCreateShare(): UseMutationResult<ApiSchemas["ShareLink"], Error, ApiSchemas["ShareRequest"]> {
  const { httpClient } = useAccountSession();
  return useShareMutation(async request => (await httpClient.post<ApiSchemas["ShareLink"]>(SHARES_PATH, request)).data);
}

export function useRevokeShare(): UseMutationResult<unknown, Error, string> {
  const { httpClient } = useAccountSession();
  return useShareMutation(code => httpClient.delete(getSharePath(code)));
}
