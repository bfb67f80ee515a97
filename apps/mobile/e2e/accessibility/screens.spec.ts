import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { onboard, openTab } from "../support/steps";
import { test } from "../support/test";
import { DAILY_TOURS } from "./daily-tours";
import { slippedBoxes, smallTargets, textFaults } from "./layout-faults";
import { TAB_TOURS } from "./tab-tours";
import { takeTour } from "./tour";

const TABS = ["Today", "Library", "Calendar", "Study", "Journal"];

async function violations(page: Page) {
  const results = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return results.violations.map(
    ({ id, nodes }) => `${id} ${nodes[0]?.html.slice(0, 160)}`
  );
}

const layoutFaults = async (page: Page) => [
  ...(await textFaults(page)),
  ...(await smallTargets(page)),
  ...(await slippedBoxes(page)),
];

async function setSmallScreenAndLargeText(page: Page) {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript(() =>
    addEventListener("DOMContentLoaded", () => {
      document.documentElement.style.fontSize = "200%";
    })
  );
}

for (const [name, tour] of Object.entries({ ...DAILY_TOURS, ...TAB_TOURS })) {
  test.describe(name, () => {
    test.slow();

    test("in the light theme, axe finds nothing and every target is 48 pt", ({
      page,
    }) =>
      takeTour(page, tour, async () => [
        ...(await violations(page)),
        ...(await layoutFaults(page)),
      ]));

    test("in the dark theme, axe finds nothing", async ({ page }) => {
      await page.emulateMedia({ colorScheme: "dark" });
      await takeTour(page, tour, () => violations(page));
    });

    // A tour presses its controls, and a press fails on a covered one.
    test("at 320 pt and 200% text, nothing is clipped, overlapping or out of reach", async ({
      page,
    }) => {
      await setSmallScreenAndLargeText(page);
      await takeTour(page, tour, () => layoutFaults(page));
    });
  });
}

test("at 320 pt and 200% text, every tab is wholly in view", async ({
  page,
}) => {
  await setSmallScreenAndLargeText(page);
  await onboard(page);
  for (const name of TABS) {
    await openTab(page, name);
    await expect(
      page.getByRole("tab", { name, selected: true })
    ).toBeInViewport({ ratio: 1 });
  }
});

test("the layout checks find each fault planted in a page, and no other", async ({
  page,
}) => {
  await page.setContent(`
    <body style="font: 20px/24px monospace">
      <p>Sound</p>
      <div style="height: 30px; overflow-y: auto"><p style="margin-top: 200px">Scrolled</p></div>
      <p style="width: 30px; overflow: hidden">Narrow</p>
      <p style="height: 10px; overflow: hidden">Short</p>
      <p style="width: 30px; background: tan">Spilt</p>
      <p style="margin-left: 370px">Offscreen</p>
      <p style="width: 90px; overflow: hidden; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1">Shown Clamped</p>
      <p style="width: 30px; overflow-wrap: break-word">Split</p>
      <p>Under</p><p style="margin-top: -40px">Over</p>
      <button style="width: 90px; height: 48px">Large</button>
      <button style="width: 90px; height: 44px">Small</button>
      <div style="height: 30px; overflow: hidden"><div tabindex="0" style="margin-top: 90px">Slipped</div></div>
    </body>`);
  await page.getByText("Slipped").focus();
  expect(await layoutFaults(page)).toEqual([
    "Narrow is clipped",
    "Short is clipped",
    "Spilt is clipped",
    "Offscreen is clipped",
    "Clamped is clipped",
    "Split is broken",
    "Under overlaps Over",
    "Small is 90 by 44",
    "the box around Slipped has slipped",
  ]);
});
