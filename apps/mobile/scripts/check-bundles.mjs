// Reads every module of the phone bundles that `pnpm bundle` has made, from their source maps.
// Syntax needs no check here: the export compiles each bundle with Hermes's own compiler.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { describe, it } from "node:test";

/** Absent from the Hermes of React Native 0.86, and not supplied by Expo. */
const NOT_IN_HERMES = [
  /\.toSorted\(/,
  /\b(Object|Map)\.groupBy\(/,
  /\bArray\.fromAsync\(/,
  /\bRegExp\.escape\(/,
  /\bUint8Array\.from(Base64|Hex)\(/,
  /\.getOrInsert(Computed)?\(/,
  /\bIterator\.from\(/,
  /\.(keys|values|entries)\(\)\s*\.(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)\(/,
  /\bIntl\.(DisplayNames|DurationFormat|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter|supportedValuesOf)\b/,
  /\.formatRange(ToParts)?\(/,
  /\bnew (FinalizationRegistry|Float16Array|SharedArrayBuffer)\b/,
  /(?<![\w.])(Atomics|Temporal|WebAssembly|crypto)\.\w/,
];

/** Libraries test for these before using them; the app's own phone code has no call to. */
const BROWSER_GLOBAL =
  /(?<![\w./])(document|indexedDB|localStorage|navigator|sessionStorage|window)\.\w/;

const WEB_PACKAGE =
  /\/node_modules\/(react-dom|react-native-web|@sqlite\.org\/sqlite-wasm|canvaskit-wasm)\//;
const OWN_WEB_OR_TEST_FILE =
  /\.(web|test)\.\w+$|\/(test|testing|public|library-build)\//;

/** Uses that the app never reaches, or that the library guards. */
const HARMLESS = [
  // Only with a query cache, which the app does not set.
  { path: "/drizzle-orm/cache/core/cache.js", use: "crypto.s" },
  // Behind `typeof crypto`.
  { path: "/react-hook-form/dist/", use: "crypto.r" },
  // Behind `crypto?.getRandomValues`.
  { path: "/@tanstack/pacer/dist/async-retryer.js", use: "crypto.g" },
];

const COMMENTS = /^\s*\/\*[\s\S]*?\*\/|(^|\s)\/\/.*/gm;

function problemsIn({ path, source }) {
  const isOwn = !path.includes("/node_modules/");
  if (WEB_PACKAGE.test(path) || (isOwn && OWN_WEB_OR_TEST_FILE.test(path))) {
    return [`${path} is not for a phone`];
  }
  const code = source.replace(COMMENTS, "");
  return [...NOT_IN_HERMES, ...(isOwn ? [BROWSER_GLOBAL] : [])]
    .flatMap((pattern) => pattern.exec(code)?.[0] ?? [])
    .filter(
      (use) =>
        !HARMLESS.some(
          (known) => path.includes(known.path) && use === known.use
        )
    )
    .map((use) => `${path} uses ${use}`);
}

function modulesOf(platform) {
  const folder = new URL(
    `../dist-phone/_expo/static/js/${platform}/`,
    import.meta.url
  );
  return readdirSync(folder)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => {
      const map = JSON.parse(readFileSync(new URL(name, folder), "utf8"));
      return map.sources.map((path, at) => ({
        path,
        source: map.sourcesContent[at] ?? "",
      }));
    });
}

for (const [platform, widget, otherWidget] of [
  ["ios", "expo-widgets", "react-native-android-widget"],
  ["android", "react-native-android-widget", "expo-widgets"],
]) {
  describe(`the ${platform} bundle`, () => {
    const modules = modulesOf(platform);
    const holds = (folder) =>
      modules.some(({ path, source }) => path.includes(folder) && source);

    it("uses nothing that Hermes lacks, and holds no web or test code", () => {
      assert.ok(holds("/packages/almanac/") && holds("/zod/"));
      assert.deepEqual(modules.flatMap(problemsIn), []);
    });

    it("holds one copy of the form library", () => {
      const copies = modules.filter(({ path }) =>
        path.includes("/react-hook-form/")
      );
      assert.equal(copies.length, 1);
    });

    it("holds its own widget library, and not the other platform's", () => {
      assert.ok(holds(`/${widget}/`));
      assert.ok(!holds(`/${otherWidget}/`));
    });
  });
}

describe("the check", () => {
  const OWN = "/apps/mobile/src/a.ts";
  const LIBRARY = "/node_modules/a/index.js";
  for (const [path, source, count] of [
    [LIBRARY, "days.toSorted()", 1],
    [LIBRARY, "new Intl.PluralRules('en')", 1],
    [OWN, "byDay.values()\n  .map(count)", 1],
    [OWN, "document.title = name", 1],
    ["/apps/mobile/src/print.web.ts", "", 1],
    ["/packages/storage/src/testing/driver.ts", "", 1],
    ["/node_modules/react-native-web/dist/index.js", "", 1],
    [OWN, "// Not toSorted(): days.toSorted()\nObject.values(a).map(b)", 0],
    [OWN, "new File(Paths.document.uri)", 0],
  ]) {
    it(`finds ${count} in ${path}: ${JSON.stringify(source)}`, () => {
      assert.equal(problemsIn({ path, source }).length, count);
    });
  }
});
