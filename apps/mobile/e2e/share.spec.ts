import { expect, type Page } from "@playwright/test";
import { button, onboard } from "./support/steps";
import { test } from "./support/test";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

const clipboard = (page: Page) =>
  page.evaluate(() => navigator.clipboard.readText());

/** Gives the browser a share sheet that records its text, and then fails with `error`, if any. */
const addShareSheet = (page: Page, error?: string) =>
  page.evaluate((name) => {
    navigator.share = (data) => {
      document.body.dataset.shared = JSON.stringify(data);
      return name
        ? Promise.reject(new DOMException("Not shared", name))
        : Promise.resolve();
    };
  }, error);

async function copy(page: Page) {
  await button(page, "Copy").click();
  await page.getByText("Copied", { exact: true }).waitFor();
  const text = await clipboard(page);
  expect(text).toMatch(/.{20}\n\n—.+, .+$/);
  return text;
}

test.beforeEach(({ page }) => onboard(page, { at: "2027-01-06T07:00:00Z" }));

test("Share hands the browser's sheet what Copy copies, and nothing else", async ({
  page,
}) => {
  await addShareSheet(page);
  await button(page, "Share").click();
  await expect(page.locator("body")).toHaveAttribute(
    "data-shared",
    JSON.stringify({ text: await copy(page) })
  );
});

test("closing the share sheet says nothing, but its failure is said", async ({
  page,
}) => {
  const failure = page.getByText(/^Could not share/);
  await addShareSheet(page, "AbortError");
  await button(page, "Share").click();
  // Once a later toast has shown, this one would have too.
  await copy(page);
  expect(await failure.count()).toBe(0);

  await addShareSheet(page, "NotAllowedError");
  await button(page, "Share").click();
  await expect(failure).toBeVisible();
});

test("with no share sheet, Share copies and says so", async ({ page }) => {
  await page.evaluate(() =>
    Reflect.deleteProperty(Navigator.prototype, "share")
  );
  await button(page, "Share").click();
  await page.getByText("Copied, to paste into a message").waitFor();
  expect(await clipboard(page)).toBe(await copy(page));
});
