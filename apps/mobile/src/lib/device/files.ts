import type { BackupFile } from "@devotional/storage/backup";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { TextFile } from "./text-file";

const sharedFolder = () => new Directory(Paths.cache, "Shared");

/**
 * Opens the share sheet, which does not tell whether the user cancelled. The
 * file stays until the next launch, since Android's receivers read it later.
 */
export async function shareTextFile({
  name,
  text,
  mimeType,
}: TextFile): Promise<void> {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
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
  return { name: asset.name, size: file.size, text: () => file.text() };
}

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
