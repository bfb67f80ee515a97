import { QueryClient } from "@tanstack/react-query";

/** Every read is local: it never waits for a network or goes stale by itself. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: Number.POSITIVE_INFINITY,
      },
      mutations: { networkMode: "always" },
    },
  });
