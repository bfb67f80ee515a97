import type { BackupFile } from "@devotional/storage/backup";
import { getDocumentAsync } from "expo-document-picker";
import type { SaveFile, TextFile } from "./text-file";

/** Safari reads the blob some time after the click. */
const RELEASE_AFTER_MS = 60_000;

export function shareTextFile({
  name,
  text,
  mimeType,
}: TextFile): Promise<void> {
  const link = document.createElement("a");
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([text], { type: `${mimeType};charset=utf-8` })
  );
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), RELEASE_AFTER_MS);
  return Promise.resolve();
}

/** The browser itself asks where a download goes, and does not say whether it arrived. */
export const chooseDestination = (): Promise<SaveFile | null> =>
  Promise.resolve((file) => shareTextFile(file).then(() => false));

export async function pickFile(): Promise<BackupFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (asset) {
    URL.revokeObjectURL(asset.uri);
  }
  return asset?.file ?? null;
}

/** A browser is left no files. */
export const clearTemporaryFiles = (): void => undefined;
