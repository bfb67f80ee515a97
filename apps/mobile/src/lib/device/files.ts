import type { BackupFile } from "@devotional/storage/backup";
import { Debouncer } from "@tanstack/pacer/debouncer";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { SaveFile, TextFile } from "./text-file";

/** The codes of a cancelled folder picker, on iOS and on Android. */
const CANCELLED = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];
/** Android's receivers may still be reading when the user is back. */
const CLEAR_AFTER_MS = Platform.OS === "android" ? 30_000 : 0;
const EXTENSION = /\.\w+$/;

const sharedFolder = () => new Directory(Paths.cache, "Shared");

/** Exports and backups hold the journal in clear text. */
export function clearTemporaryFiles(): void {
  try {
    const folder = sharedFolder();
    if (folder.exists) {
      folder.delete();
    }
  } catch (error) {
    console.warn("Could not clear the shared files", error);
  }
}

const clearSoon = new Debouncer(clearTemporaryFiles, { wait: CLEAR_AFTER_MS });

/** Opens the share sheet. It resolves when the user is back, and does not tell whether they cancelled. */
export async function shareTextFile({
  name,
  text,
  mimeType,
}: TextFile): Promise<void> {
  clearSoon.cancel();
  try {
    const folder = sharedFolder();
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  } finally {
    clearSoon.maybeExecute();
  }
}

/** iOS refuses a name that is taken, and an earlier backup must not be overwritten. */
function unusedName(folder: Directory, name: string): string {
  const taken = new Set(folder.list().map((entry) => entry.name));
  let unused = name;
  for (let copy = 2; taken.has(unused); copy += 1) {
    unused = name.replace(EXTENSION, `-${copy}$&`);
  }
  return unused;
}

async function saveIn(folder: Directory, { name, text, mimeType }: TextFile) {
  const file = folder.createFile(unusedName(folder, name), mimeType);
  try {
    file.write(text);
    if ((await file.text()) !== text) {
      throw new Error("The saved file did not read back the same");
    }
    return true;
  } catch (error) {
    // A partial file could later be mistaken for a backup.
    file.delete();
    throw error;
  }
}

/** Asks for a folder, and gives the way to save there, or null if the user cancels. */
export async function chooseDestination(): Promise<SaveFile | null> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return (file) => saveIn(folder, file);
  } catch (error) {
    if (CANCELLED.includes((error as { code: string }).code)) {
      return null;
    }
    throw error;
  }
}

/** Any type may be chosen, because mail and cloud drives relabel files. */
export async function pickFile(): Promise<BackupFile | null> {
  // Android would copy it on the main thread, however large, before its size is known.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const file = new File(asset.uri);
  // iOS hands over a copy in the app's temporary folder, which would stay there.
  const deleteCopy = () =>
    Platform.OS === "ios" && asset.uri.includes("/tmp/") && file.delete();
  return {
    name: asset.name,
    size: file.size,
    text: () => file.text().finally(deleteCopy),
  };
}
