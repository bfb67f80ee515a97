import type { Settings } from "@devotional/storage";

// A phone opens its database behind the splash screen, so it keeps no copy.
export const recallSettings = (): Settings | null => null;

export const rememberSettings = (_settings: Settings): void => undefined;
