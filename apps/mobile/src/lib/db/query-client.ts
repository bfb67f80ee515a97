import { notifyManager, QueryClient } from "@tanstack/react-query";

// The default is a timer, which would show each saved change a frame late.
notifyManager.setScheduler((notify) => Promise.resolve().then(notify));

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
