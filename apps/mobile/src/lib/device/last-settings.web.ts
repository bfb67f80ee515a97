import { DEFAULT_SETTINGS, type Settings } from "@devotional/storage";

/** public/index.html reads the theme from here too. */
const KEY = "last-settings";

/**
 * A copy that lets Today show while the database's worker starts. The database
 * stays the record, so a copy that cannot be read or written only costs time.
 */
export function recallSettings(): Settings | null {
  try {
    const copy = localStorage.getItem(KEY);
    return copy ? { ...DEFAULT_SETTINGS, ...JSON.parse(copy) } : null;
  } catch {
    return null;
  }
}

export function rememberSettings(settings: Settings): void {
  try {
    localStorage.setItem(KEY, JSON.stringify(settings));
  } catch (error) {
    console.warn("The settings were not copied", error);
  }
}
