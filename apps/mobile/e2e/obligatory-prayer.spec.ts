import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { button, onboard } from "./support/steps";
import { test } from "./support/test";

test.use({ timezoneId: "America/Chicago" });

const nextButton = (page: Page) => button(page, /^(Next part|Read on)$/);
const footnote = (page: Page) =>
  page.getByRole("main").getByText(/Greatest Name”: /);

async function openLongPrayer(page: Page) {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.getByRole("radio", { name: "Long" }).click();
  await footnote(page).waitFor({ state: "attached" });
}

test.beforeEach(({ page }) =>
  onboard(page, { at: "2027-01-09T20:00:00Z", city: "Chicago" })
);

test("taps lead through the whole long prayer, and skip no line", async ({
  page,
}) => {
  await page.goto("/qiblih/prayers");
  await openLongPrayer(page);
  const top = async () => (await footnote(page).boundingBox())?.y ?? 0;
  const barHeight = 57;
  const readable = ((await nextButton(page).boundingBox())?.y ?? 0) - barHeight;
  let taps = 0;
  while (await nextButton(page).isEnabled()) {
    const before = await top();
    await nextButton(page).click();
    await expect.poll(top).toBeLessThan(before);
    expect(before - (await top())).toBeLessThanOrEqual(readable);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    taps += 1;
  }
  expect(taps).toBeGreaterThanOrEqual(14);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

for (const [way, path] of [
  ["above", "/qiblih"],
  ["beneath", "/qiblih/prayers"],
] as const) {
  test(`a prayer ${way} the compass keeps its place during a look at it`, async ({
    page,
  }) => {
    await page.goto(path);
    const toPrayer = button(page, /^Obligatory Prayers/);
    if (way === "above") {
      await toPrayer.click();
    }
    await openLongPrayer(page);
    await footnote(page).scrollIntoViewIfNeeded();
    const place = await footnote(page).boundingBox();
    await button(page, "Qiblih").click();
    await toPrayer.click();
    await expect.poll(() => footnote(page).boundingBox()).toEqual(place);
  });
}

test("quick taps anywhere on the screen are all counted, and survive a reload", async ({
  page,
}) => {
  await page.goto("/greatest-name");
  await button(page, /^0 of 95/).waitFor();
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await page.mouse.click(4, 70, { clickCount: 2 });
  await page.mouse.click(width - 4, height - 4, { clickCount: 2 });
  await expect(button(page, /^4 of 95/)).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.reload();
  await expect(button(page, /^4 of 95/)).toBeVisible();
});
