import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import type { Edition } from "@devotional/library";
import { ROOT } from "../paths";
import { sha256 } from "../sources/source-files";

export interface Manifest {
  bytes: number;
  edition: Edition;
  /** Of the file; a phone names its copy by it. */
  hash: string;
  /** Of everything that the file was built from. */
  inputs: string;
  passagesHash: string;
}

interface Built {
  bytes: Uint8Array;
  edition: Edition;
  inputs: string;
  passages: string;
}

const DATABASE = "library.db";
const MANIFEST = "manifest.json";
const PASSAGES = "passages.json";
const HASH_LENGTH = 16;
const INPUT_PACKAGES = ["almanac", "library", "library-build", "practice"];
const NOT_INPUT = /\.test\.ts$|node_modules|\.turbo/;

const hashOf = (bytes: Uint8Array) => sha256(bytes).slice(0, HASH_LENGTH);

const filesAt = (path: string) =>
  statSync(path).isFile()
    ? [path]
    : readdirSync(path, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name));

/** A digest of the lockfile, and of these files and folders under packages/. */
export function fingerprintOf(inputs: string[]) {
  const files = inputs
    .flatMap((input) => filesAt(join(ROOT, "packages", input)))
    .filter((path) => !NOT_INPUT.test(path.slice(ROOT.length)));
  const digests = [...files.sort(), join(ROOT, "pnpm-lock.yaml")].map(
    (path) => `${path.slice(ROOT.length)} ${sha256(readFileSync(path))}`
  );
  return sha256(digests.join("\n"));
}

/** The sources need no reading: their checksums are among these files. */
export const fingerprintInputs = (edition: Edition) =>
  sha256(`${edition} ${fingerprintOf(INPUT_PACKAGES)}`);

function manifestOf({ bytes, edition, inputs, passages }: Built) {
  const manifest: Manifest = {
    edition,
    hash: hashOf(bytes),
    bytes: bytes.length,
    inputs,
    passagesHash: sha256(passages).slice(0, HASH_LENGTH),
  };
  return `${JSON.stringify(manifest, null, 2)}\n`;
}

/** Whether `dir` holds an undamaged library built from these inputs. */
export function isUpToDate(dir: string, edition: Edition, inputs: string) {
  const read = (name: string) => readFileSync(join(dir, name));
  return (
    [DATABASE, PASSAGES, MANIFEST].every((name) =>
      existsSync(join(dir, name))
    ) &&
    read(MANIFEST).toString() ===
      manifestOf({
        bytes: read(DATABASE),
        passages: read(PASSAGES).toString(),
        edition,
        inputs,
      })
  );
}

export function replaceFile(path: string, content: Uint8Array | string) {
  const temporary = `${path}.${process.pid}.tmp`;
  writeFileSync(temporary, content);
  renameSync(temporary, path);
}

export function writeLibrary(dir: string, built: Built) {
  mkdirSync(dir, { recursive: true });
  replaceFile(join(dir, DATABASE), built.bytes);
  replaceFile(join(dir, PASSAGES), built.passages);
  replaceFile(join(dir, MANIFEST), manifestOf(built));
}
