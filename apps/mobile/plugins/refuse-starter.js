const { existsSync, readFileSync } = require("node:fs");
const { join } = require("node:path");

const MANIFEST = join(module.path, "../assets/library/manifest.json");

/** Throws unless the built library is the full edition. */
function refuseStarter(manifest = MANIFEST) {
  const edition = existsSync(manifest)
    ? JSON.parse(readFileSync(manifest, "utf8")).edition
    : undefined;
  if (edition !== "full") {
    throw new Error(
      `A phone release needs the full library, but ${edition ? "only the starter" : "none"} is built. Run \`npm run library:fetch\`, then build again.`
    );
  }
}

/** Xcode and Gradle bundle a release with `expo export:embed --dev false`; `expo export` is not one. */
function isBundlingRelease(argv = process.argv) {
  return (
    argv.includes("export:embed") && argv[argv.indexOf("--dev") + 1] === "false"
  );
}

module.exports = { isBundlingRelease, refuseStarter };
