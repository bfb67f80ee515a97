import type { BackupFile } from "@devotional/storage/backup";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { TextFile } from "./text-file";

const SHARED_FOLDER = "Shared";
/** Ours, and those that expo-print and expo-document-picker leave behind. */
const TEMPORARY_FOLDERS = [SHARED_FOLDER, "Print", "DocumentPicker"];

/**
 * Opens the share sheet, which does not tell whether the user cancelled. The
 * file stays until the next launch, since Android's receivers read it later.
 */
export async function shareTextFile({
  name,
  text,
  mimeType,
}: TextFile): Promise<void> {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Any type may be chosen, because mail and cloud drives relabel files. */
export async function pickFile(): Promise<BackupFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) {
    return null;
  }
  const copy = new File(asset.uri);
  return { name: asset.name, size: copy.size, text: () => copy.text() };
}

/** Exports and picked backups hold the journal in clear text. */
export function clearTemporaryFiles(): void {
  for (const name of TEMPORARY_FOLDERS) {
    try {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) {
        folder.delete();
      }
    } catch (error) {
      console.warn(`Could not clear the ${name} folder`, error);
    }
  }
}
