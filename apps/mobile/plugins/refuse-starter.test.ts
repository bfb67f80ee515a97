import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { isBundlingRelease, refuseStarter } from "./refuse-starter";

it("refuses a release on the starter or on no library, and names the remedy", () => {
  const dir = mkdtempSync(join(tmpdir(), "manifest-"));
  const manifest = join(dir, "manifest.json");
  const check = () => refuseStarter(manifest);
  expect(check).toThrow(/none is built.*library:fetch/);
  writeFileSync(manifest, '{"edition":"starter"}');
  expect(check).toThrow(/only the starter.*library:fetch/);
  writeFileSync(manifest, '{"edition":"full"}');
  expect(check).not.toThrow();
  rmSync(dir, { recursive: true });
});

it.each([
  ["expo export:embed --platform android --dev false --reset-cache", true],
  ["expo run:ios --device --configuration Release", true],
  ["expo run:android --variant=release", true],
  ["expo export:embed --platform ios --dev true", false],
  ["expo run:ios", false],
  ["expo run:android --variant debug", false],
  ["expo export --platform ios --platform android", false],
  ["expo start --web", false],
])("takes `%s` for a release: %s", (command, isRelease) => {
  expect(isBundlingRelease(command.split(" "))).toBe(isRelease);
});
