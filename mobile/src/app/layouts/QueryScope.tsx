import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";

function createQueryClient(): QueryClient {
  // A failed request shows its error at once, and the screen offers the retry.
  const requestOptions = { networkMode: "always", retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: requestOptions, mutations: requestOptions } });
}

/** Gives its children a query cache of their own, so that no response outlives the account that fetched it. */
export function QueryScope({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(createQueryClient);
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
