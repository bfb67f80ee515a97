// `npm run ios` and `npm run android`. It uses only Node, so it can stop before anything is installed.
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { expoCommands, missingTools } from "./phone-tools.mjs";

const APP = new URL("..", import.meta.url);
const ROOT = new URL("../..", APP);

const {
  positionals: [platform],
  values: { dev },
} = parseArgs({
  allowPositionals: true,
  options: { dev: { type: "boolean" } },
});

function run(command, cwd, env) {
  const { status } = spawnSync(command, {
    cwd,
    env: { ...process.env, ...env },
    shell: true,
    stdio: "inherit",
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

const missing = missingTools(platform);
if (missing.length > 0) {
  console.error(
    [
      `This computer cannot build for ${platform === "ios" ? "an iPhone" : "Android"} yet. Nothing has been downloaded.`,
      ...missing.map((step) => `- ${step}`),
      "Or try the app in Expo Go, which needs none of this: npm run dev -- --go",
    ].join("\n")
  );
  process.exit(1);
}

run("npm run setup", ROOT);
const { edition } = JSON.parse(
  readFileSync(new URL("assets/library/manifest.json", APP), "utf8")
);
const variant = dev || edition !== "full" ? "development" : "release";
if (variant === "development" && !dev) {
  console.log(
    "With the starter library this is a development build, which runs only while this computer serves it.\nFor one that stands alone, run `npm run library:fetch` first."
  );
}
for (const command of expoCommands(platform, variant)) {
  run(`npx --no -- ${command}`, APP, {
    APP_VARIANT: variant,
    EXPO_NO_TELEMETRY: "1",
  });
}
