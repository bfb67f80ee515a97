// Holds the library in memory and answers { id, sql, params } with { id, rows } or { id, error }.
const settings = new URLSearchParams(location.search);

async function readLibrary() {
  const response = await fetch(settings.get("library"));
  const bytes = new Uint8Array(await response.arrayBuffer());
  // A server that lacks the file may answer with the app's page instead.
  if (!response.ok || bytes.length !== Number(settings.get("bytes"))) {
    throw new Error("The library file is missing or incomplete.");
  }
  return bytes;
}

async function startSqlite() {
  const [{ default: init }, wasmBinary] = await Promise.all([
    import("./sqlite3.mjs"),
    fetch("./sqlite3.wasm").then((response) => response.arrayBuffer()),
  ]);
  // Its one warning is about a browser file system that the library does not use.
  globalThis.sqlite3ApiConfig = { warn: () => undefined };
  return init({ wasmBinary });
}

async function open() {
  const [{ capi, oo1, wasm }, bytes] = await Promise.all([
    startSqlite(),
    readLibrary(),
  ]);
  const db = new oo1.DB();
  db.checkRc(
    capi.sqlite3_deserialize(
      db,
      "main",
      wasm.allocFromTypedArray(bytes),
      bytes.length,
      bytes.length,
      capi.SQLITE_DESERIALIZE_READONLY
    )
  );
  // The file is in memory already, so a large page cache would only copy it.
  db.exec("pragma cache_size = -2000");
  return db;
}

const opening = open();
// A failure is reported in the answer to each query.
opening.catch(() => undefined);

addEventListener("message", async ({ data: { id, sql, params } }) => {
  try {
    const db = await opening;
    const rows = db.selectObjects(sql, params.length > 0 ? params : undefined);
    postMessage({ id, rows });
  } catch (error) {
    postMessage({ id, error: error.message });
  }
});
