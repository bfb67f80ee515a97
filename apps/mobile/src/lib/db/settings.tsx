import {
  readSettings,
  type Settings,
  type Storage,
  saveSettings,
} from "@devotional/storage";
import {
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { createContext, type ReactNode, use, useCallback } from "react";
import { useStorage, useStorageIfOpen } from "./storage";
import { useWrite } from "./write";

export const settingsQuery = (storage: Storage | null) =>
  queryOptions({
    queryKey: ["settings"],
    queryFn: storage ? () => readSettings(storage) : skipToken,
  });

const SettingsContext = createContext<Settings | undefined>(undefined);

/** One observer serves all, since every paragraph on a screen asks for the settings. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const { data } = useQuery(settingsQuery(useStorageIfOpen()));
  return <SettingsContext value={data}>{children}</SettingsContext>;
}

/** For what renders while the database is still opening. */
export const useSettingsIfRead = () => use(SettingsContext);

export function useSettings(): Settings {
  const settings = useSettingsIfRead();
  if (!settings) {
    throw new Error("The settings were used before they were read");
  }
  return settings;
}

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
