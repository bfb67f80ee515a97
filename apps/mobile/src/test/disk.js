import {
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { basename, dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

// A stand-in for expo-file-system on a real temporary folder. As on a phone, places are file:// addresses.

const root = mkdtempSync(join(tmpdir(), "phone-"));
const pathOf = (place) =>
  typeof place === "string" ? place : fileURLToPath(place.uri);

class Entry {
  constructor(...places) {
    this.path = join(...places.map(pathOf));
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return existsSync(this.path);
  }
  /** Throws if there is nothing to delete. */
  delete() {
    rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? statSync(this.path).size : 0;
  }
  write(text) {
    writeFileSync(this.path, text);
  }
  /** Reads at once, since a fake clock does not wait for a real disk. */
  text() {
    return Promise.resolve().then(() => readFileSync(this.path, "utf8"));
  }
  move(destination) {
    return destination.exists
      ? Promise.reject(new Error("Destination already exists"))
      : Promise.resolve(renameSync(this.path, destination.path));
  }
}

export class Directory extends Entry {
  list() {
    return readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const Paths = {
  cache: new Directory(root, "cache"),
  document: new Directory(root, "document"),
};

/** As expo-sqlite imports an asset: it makes the folder, and skips a file that exists. */
export function importAsset({ source, name, folderUri }) {
  const path = join(fileURLToPath(folderUri), name);
  mkdirSync(dirname(path), { recursive: true });
  if (!existsSync(path)) {
    copyFileSync(source, path);
  }
  return path;
}

beforeEach(() => {
  for (const folder of Object.values(Paths)) {
    mkdirSync(folder.path, { recursive: true });
  }
});
afterEach(() => rmSync(root, { recursive: true }));
