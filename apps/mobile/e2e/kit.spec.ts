import { expect, type Locator } from "@playwright/test";
import { button, onboard, openTab } from "./support/steps";
import { test } from "./support/test";

/** Two taps on one spot, whatever is there by the second. The clock is held, so load cannot part them. */
async function doubleTap(control: Locator) {
  const page = control.page();
  await control.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.mouse.down();
  await page.mouse.up();
  for (let elapsed = 0; elapsed < 200; elapsed += 20) {
    await page.clock.runFor(20);
  }
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(1000);
  await page.clock.resume();
}

const AT = "2027-01-06T07:00:00Z";

test("a double tap on a switch flips it once", async ({ page }) => {
  await onboard(page, { at: AT });
  await button(page, "Settings").click();
  const streak = page.getByRole("switch", { name: /^Show the streak/ });
  await doubleTap(streak);
  await expect(streak).not.toBeChecked();
  await streak.click();
  await expect(streak).toBeChecked();
});

test("a double tap on a city, or on Back, leaves only one screen", async ({
  page,
}) => {
  await onboard(page, { at: AT });
  await button(page, "Settings").click();
  await button(page, /^Choose a place/).click();
  await doubleTap(button(page, /^London/).first());
  await button(page, /^About/).click();
  await doubleTap(button(page, "Back"));
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("a double tap on Save does not export the journal", async ({ page }) => {
  const downloads: string[] = [];
  page.on("download", (download) => downloads.push(download.url()));
  await onboard(page, { at: AT });
  await openTab(page, "Journal");
  await button(page, "New entry").click();
  await page.getByRole("textbox", { name: "Your reflection" }).fill("A wren.");
  await doubleTap(button(page, "Save"));
  await expect(button(page, /A wren/)).toHaveCount(1);
  await expect(button(page, "Export")).toBeEnabled();
  expect(downloads).toEqual([]);
});

test("a tab's small title appears only once the large one has scrolled away", async ({
  page,
}) => {
  await onboard(page);
  await openTab(page, "Study");
  const smallTitle = page
    .locator("[aria-hidden=true]")
    .filter({ hasText: /^Study$/ });
  await expect(smallTitle).toHaveCSS("opacity", "0");
  await button(page, /^The Fire Tablet/).hover();
  await page.mouse.wheel(0, 300);
  await expect(smallTitle).toHaveCSS("opacity", "1");
});
