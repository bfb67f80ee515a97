import {
  mkdirSync,
  readdirSync,
  readFileSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { importDatabaseFromAssetAsync, openDatabaseAsync } from "expo-sqlite";
import { importAsset, Paths } from "@/test/disk";
import { BUNDLED_LIBRARY } from "./bundled-library";

jest.mock("expo-file-system", () => require("@/test/disk"));
jest.mock("expo-sqlite", () => ({
  importDatabaseFromAssetAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));
jest.mock("../../../../assets/library/library.db", () => 1);

const { openContentDatabase } = jest.requireActual("./open-content");
const source = join(process.cwd(), "assets/library/library.db");
const folder = join(Paths.cache.path, "library");
const NAME = `library-${BUNDLED_LIBRARY.hash}.db`;

function openFile(name, _options, folderUri) {
  const { capi, oo1, wasm } = globalThis.sqlite;
  const bytes = new Uint8Array(
    readFileSync(join(fileURLToPath(folderUri), name))
  );
  const db = new oo1.DB();
  capi.sqlite3_deserialize(
    db,
    "main",
    wasm.allocFromTypedArray(bytes),
    bytes.length,
    bytes.length,
    0
  );
  return {
    execAsync: async (sql) => db.exec(sql),
    getAllAsync: async (sql, params) =>
      db.selectObjects(sql, params.length > 0 ? params : undefined),
  };
}

beforeEach(() => {
  openDatabaseAsync.mockImplementation(openFile);
  importDatabaseFromAssetAsync.mockImplementation((name, _asset, folderUri) => {
    // As on Android, which unpacks the asset first.
    writeFileSync(join(Paths.cache.path, "ExponentAsset-new.db"), "whole");
    return Promise.resolve(importAsset({ source, name, folderUri }));
  });
});

const SECTION = "select title from section where id = ?";
const readTitle = async () =>
  (await (await openContentDatabase()).all(SECTION, ["gleanings.5"]))[0].title;

it("installs the library once, and leaves no older, half-made or unpacked copy", async () => {
  mkdirSync(folder);
  writeFileSync(join(folder, "library-older.db"), "old");
  writeFileSync(join(folder, `${NAME}.partial`), "half");
  writeFileSync(join(Paths.cache.path, "ExponentAsset-older.db"), "old");

  expect([await readTitle(), await readTitle()]).toEqual(["V", "V"]);
  expect(importDatabaseFromAssetAsync).toHaveBeenCalledTimes(1);
  expect(readdirSync(Paths.cache.path, { recursive: true })).toEqual([
    "library",
    `library/${NAME}`,
  ]);
});

it.each([
  ["cut short", (path) => truncateSync(path, 8192)],
  ["overwritten", (path) => writeFileSync(path, readFileSync(path).fill(7))],
  [
    "damaged within",
    (path) => writeFileSync(path, readFileSync(path).fill(7, 8192)),
  ],
])(
  "replaces a file that was %s, once for all waiting queries",
  async (_, damage) => {
    await readTitle();
    damage(join(folder, NAME));

    const db = await openContentDatabase();
    const rows = await Promise.all([
      db.all(SECTION, ["gleanings.5"]),
      db.all(SECTION, ["gleanings.6"]),
    ]);
    expect(rows.map(([{ title }]) => title)).toEqual(["V", "VI"]);
    expect(importDatabaseFromAssetAsync).toHaveBeenCalledTimes(2);
  }
);

it("never gives a short copy the library's name, and succeeds on the next try", async () => {
  importDatabaseFromAssetAsync.mockImplementationOnce(
    async (name, _asset, folderUri) =>
      truncateSync(importAsset({ source, name, folderUri }), 8192)
  );
  await expect(openContentDatabase()).rejects.toThrow("could not be copied");
  expect(readdirSync(folder)).not.toContain(NAME);
  expect(await readTitle()).toBe("V");
});

it("refuses writes, and does not take that for damage", async () => {
  const db = await openContentDatabase();
  await expect(db.all("delete from book")).rejects.toThrow(/readonly/);
  expect(importDatabaseFromAssetAsync).toHaveBeenCalledTimes(1);
});
