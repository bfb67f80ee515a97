import { expect, type Page } from "@playwright/test";
import { button, onboard, todaysPassage } from "./support/steps";
import { test } from "./support/test";

const DAMAGED = "Your saved data was damaged";
const USER_SQLITE = /wa-sqlite.*wasm$/;
const DAMAGE = "This is no database.";
/** The index that the streak is read from is the tenth page. */
const LOG_INDEX_OFFSET = 9 * 32_768;

/** A page of the app's origin on which the app does not run. */
async function leaveApp(page: Page) {
  await page.route("/blank", (route) =>
    route.fulfill({
      contentType: "text/html",
      body: '<link rel="icon" href="data:,">',
    })
  );
  await page.goto("/blank");
}

/** Overwrites part of each stored database if asked, and lists how each starts. */
async function storedFiles(page: Page, overwrite?: string, offset = 0) {
  let starts: string[] = [];
  // The closed page's worker holds the files for a moment longer.
  await expect(async () => {
    starts = await page.evaluate(
      async ({ text, at }) => {
        // expo-sqlite puts a header of its own before each file.
        const position = 4096;
        const root = await navigator.storage.getDirectory();
        const found: string[] = [];
        for await (const handle of (
          await root.getDirectoryHandle("expo-sqlite")
        ).values()) {
          if (text && (await handle.getFile()).size > position) {
            const file = await handle.createWritable({
              keepExistingData: true,
            });
            await file.write({
              type: "write",
              position: position + at,
              data: text,
            });
            await file.close();
          }
          const file = await handle.getFile();
          found.push(await file.slice(position, position + 20).text());
        }
        return found;
      },
      { text: overwrite, at: offset }
    );
  }).toPass();
  return starts;
}

test("a damaged database is explained and kept, until everything is erased", async ({
  page,
}) => {
  await onboard(page);
  await leaveApp(page);
  await storedFiles(page, DAMAGE);

  await page.goto("/");
  await expect(page.getByText(DAMAGED)).toBeVisible();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Continue" })
    .click();
  await expect(page.getByText("Works offline")).toBeVisible();

  await onboard(page);
  await leaveApp(page);
  expect(await storedFiles(page)).toContain(DAMAGE);

  await page.goto("/settings");
  await button(page, "Erase everything").click();
  await button(page, "Erase").click();
  await expect(page.getByText("Works offline")).toBeVisible();
  await leaveApp(page);
  expect(await storedFiles(page)).not.toContain(DAMAGE);
});

test("a damaged index is rebuilt, and the streak is kept", async ({ page }) => {
  await onboard(page);
  await button(page, /^Morning,/).click();
  await button(page, "Mark complete").click();
  await expect(page.getByText(/^Completed/)).toBeVisible();
  await leaveApp(page);
  await storedFiles(page, "\0".repeat(4096), LOG_INDEX_OFFSET);

  await page.goto("/");
  await expect(page.getByText(/nothing was lost/)).toBeVisible();
  await button(page, "Continue").click();
  await expect(page.getByLabel(/^Streak: 1 day/)).toBeVisible();
  await page.reload();
  await expect(page.getByLabel(/^Streak: 1 day/)).toBeVisible();
  await expect(page.getByText(DAMAGED)).toBeHidden();
});

test("Today shows without the library, and a devotion opens once it is back", async ({
  page,
  context,
}) => {
  const library = /library\.[^/]*db$/;
  await context.route(library, (route) => route.fulfill({ body: "cut short" }));
  await onboard(page);
  await button(page, /^Morning,/).click();
  await expect(page.getByText(/^Could not open/)).toBeVisible();

  await context.unroute(library);
  await button(page, "Try again").click();
  await expect(button(page, "Mark complete")).toBeVisible();
});

test("the chosen theme returns after a reload, from the database alone", async ({
  page,
}) => {
  await onboard(page, { city: "London" });
  await button(page, "Settings").click();
  await page.getByRole("combobox", { name: "Theme" }).selectOption("dark");
  await expect(page.locator("html")).toHaveClass("dark");

  await page.goto("/");
  await expect(todaysPassage(page)).toBeVisible();
  await expect(page.locator("html")).toHaveClass("dark");
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test("a dropped connection is not taken for damage", async ({
  page,
  context,
  faults,
}) => {
  await onboard(page);
  await context.route(USER_SQLITE, (route) => route.abort());
  await page.goto("/");
  await expect(page.getByText("The app could not start")).toBeVisible();
  await expect(button(page, /Set it aside/)).toBeHidden();

  await context.unroute(USER_SQLITE);
  await button(page, "Try again").click();
  await expect(button(page, /^Morning,/)).toBeVisible();
  // SQLite logs the download that was made to fail.
  faults.length = 0;
});

test("a slow start is not taken for another tab", async ({ page }) => {
  await page.addInitScript(() => {
    const request = navigator.locks.request.bind(navigator.locks);
    navigator.locks.request = async (...args) => {
      await new Promise((resume) => addEventListener("click", resume));
      return request(...args);
    };
  });
  await page.goto("/");
  await expect(page.getByLabel("Opening")).toBeAttached();
  await page.waitForTimeout(1500);
  await expect(page.getByText("The app is open in another tab")).toBeHidden();
  await page.mouse.click(1, 1);
  await expect(button(page, "Continue")).toBeVisible();
});

test("a reload in onboarding starts from its first step", async ({ page }) => {
  await page.goto("/");
  await button(page, "Continue").click();
  await expect(page).toHaveURL(/welcome\/place/);
  await page.reload();
  await button(page, "Continue").click();
  await button(page, "Back").click();
  await expect(button(page, "Continue")).toBeVisible();
});
