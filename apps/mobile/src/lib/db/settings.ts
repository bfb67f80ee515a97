import {
  readSettings,
  type Settings,
  type Storage,
  saveSettings,
} from "@devotional/storage";
import {
  queryOptions,
  useQueryClient,
  useSuspenseQuery,
} from "@tanstack/react-query";
import { useCallback } from "react";
import { useStorage } from "./storage";
import { useWrite } from "./write";

/** Start-up reads it, so `useSettings` never suspends. */
export const settingsQuery = (storage: Storage) =>
  queryOptions({
    queryKey: ["settings"],
    queryFn: () => readSettings(storage),
    gcTime: Number.POSITIVE_INFINITY,
  });

export const useSettings = (): Settings =>
  useSuspenseQuery(settingsQuery(useStorage())).data;

/** For code that has waited, during which the rendered settings may have changed. */
export function useLatestSettings(): () => Promise<Settings> {
  const storage = useStorage();
  const client = useQueryClient();
  return useCallback(
    () => client.ensureQueryData(settingsQuery(storage)),
    [client, storage]
  );
}

export function useSaveSettings({ toast }: { toast?: "none" } = {}) {
  const storage = useStorage();
  const client = useQueryClient();
  return useWrite({
    action: "save that setting",
    toast,
    run: async (patch: Partial<Settings>) =>
      client.setQueryData(
        settingsQuery(storage).queryKey,
        await saveSettings(storage, patch)
      ),
  }).write;
}
