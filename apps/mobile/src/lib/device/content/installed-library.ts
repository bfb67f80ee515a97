import { Directory, File, Paths } from "expo-file-system";
import { importDatabaseFromAssetAsync } from "expo-sqlite";
import { BUNDLED_LIBRARY } from "./bundled-library";

/** An update that brings a new library brings a new name. */
export const LIBRARY_NAME = `library-${BUNDLED_LIBRARY.hash}.db`;

/** Android unpacks an asset under such a name before it can be copied. */
const UNPACKED_ASSET = /^ExponentAsset-.*\.db$/;

/** The cache is left out of backups, and a purged library is installed again. */
export const libraryFolder = () => new Directory(Paths.cache, "library");

export function isInstalled() {
  const file = new File(libraryFolder(), LIBRARY_NAME);
  return file.exists && file.size === BUNDLED_LIBRARY.bytes;
}

function deleteUnpackedAssets() {
  for (const entry of Paths.cache.list()) {
    if (UNPACKED_ASSET.test(entry.name)) {
      entry.delete();
    }
  }
}

/**
 * Copies the library out of the bundle, in place of every older, damaged or
 * half-copied one. It takes its name only once it is whole.
 */
export async function installLibrary() {
  const folder = libraryFolder();
  if (folder.exists) {
    folder.delete();
  }
  const partial = `${LIBRARY_NAME}.partial`;
  await importDatabaseFromAssetAsync(
    partial,
    { assetId: BUNDLED_LIBRARY.asset },
    folder.uri
  ).finally(deleteUnpackedAssets);
  const copy = new File(folder, partial);
  if (copy.size !== BUNDLED_LIBRARY.bytes) {
    throw new Error("The library could not be copied. Is the phone full?");
  }
  await copy.move(new File(folder, LIBRARY_NAME));
}
