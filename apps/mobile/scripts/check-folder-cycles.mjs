// Biome finds circles of files. This finds circles of folders, which can exist without one.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import ts from "typescript";

const SOURCE = fileURLToPath(new URL("../src", import.meta.url));
const IS_SOURCE = /^(?!test\/)(?!.*\.test\.).*\.tsx?$/;
const FOLDER = /^(?:(?:components|lib)\/)?[^/.]+/;
const OWN_MODULE = /^(@\/|\.)/;

const imports = new Map();
for (const entry of readdirSync(SOURCE, { recursive: true })) {
  const file = entry.replaceAll(path.sep, "/");
  if (!IS_SOURCE.test(file)) {
    continue;
  }
  const [from] = file.match(FOLDER);
  const text = readFileSync(path.join(SOURCE, file), "utf8");
  for (const { fileName } of ts.preProcessFile(text).importedFiles) {
    const target = fileName.startsWith(".")
      ? path.posix.join(file, "..", fileName)
      : fileName.slice("@/".length);
    const to = OWN_MODULE.test(fileName) && target.match(FOLDER)?.[0];
    if (to && to !== from) {
      imports.set(from, (imports.get(from) ?? new Map()).set(to, file));
    }
  }
}

const cleared = new Set();
function visit(folder, trail) {
  const start = trail.findIndex((step) => step.folder === folder);
  if (start >= 0) {
    const files = trail.slice(start).map(({ file }) => file);
    console.error(
      `Folders import each other: ${files.join(" → ")} → ${folder}`
    );
    process.exitCode = 1;
  } else if (!cleared.has(folder)) {
    for (const [next, file] of imports.get(folder) ?? []) {
      visit(next, [...trail, { folder, file }]);
    }
    cleared.add(folder);
  }
}
for (const folder of imports.keys()) {
  visit(folder, []);
}
