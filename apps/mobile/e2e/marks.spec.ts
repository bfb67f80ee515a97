import { expect, type Page } from "@playwright/test";
import { button, onboard, openTab, todaysPassage } from "./support/steps";
import { test } from "./support/test";

const NOTE = `<b>Bold</b> "double" 'single' 100% _ \\`;
const paragraph = (page: Page, id: string) =>
  page.getByTestId(`paragraph-${id}`);
const filter = (page: Page, name: string) =>
  page.getByRole("radio", { name }).click();
const sheet = (page: Page) => page.getByRole("dialog");
const pointedOut = (page: Page) => page.locator("[aria-current=location]");

test.beforeEach(async ({ page }) => {
  await onboard(page, { at: "2027-01-06T07:00:00Z" });
  await openTab(page, "Library");
});

test("a long-press highlight shows in the Reader and the filter after a reload", async ({
  page,
}) => {
  await filter(page, "Highlights");
  await expect(page.getByText(/Long-press a paragraph/)).toBeVisible();
  await filter(page, "Books");
  await button(page, "The Hidden Words").click();
  await button(page, /^Arabic 1\D/).click();
  await paragraph(page, "hidden-words.arabic-1.1").hover();
  await page.mouse.down();
  await sheet(page).waitFor();
  await page.mouse.up();
  await button(page, "Highlight yellow").click();
  await expect(page.getByTestId("highlight-yellow")).toBeVisible();

  await page.reload();
  await expect(page.getByTestId("highlight-yellow")).toBeVisible();
  await page.goto("/library");
  await filter(page, "Highlights");
  await expect(page.getByText(/Arabic 1 · Yellow/)).toBeVisible();

  await button(page, /^Change highlight/).click();
  await button(page, "Highlight rose").click();
  await expect(page.getByText(/Arabic 1 · Rose/)).toBeVisible();
  await button(page, /^Change highlight/).click();
  await button(page, "Remove highlight").click();
  await expect(page.getByText("No highlights yet")).toBeVisible();
});

test("a note survives closing the sheet, is shown as typed, and asks before it goes", async ({
  page,
}) => {
  await page.goto("/read?paragraphId=gleanings.5.1");
  await button(page, "Mark paragraph 1").click();
  await button(page, "Add note").click();
  await page.getByRole("textbox", { name: "Your note" }).fill(NOTE);
  await sheet(page).waitFor();
  await page.keyboard.press("Escape");
  await expect(sheet(page)).toHaveCount(0);
  // The next section's marks are read only after the draft is written.
  await button(page, /^Next section/).click();
  await button(page, "Previous section: V").waitFor();

  await page.goto("/read?paragraphId=gleanings.5.1");
  await button(page, /not yet saved/).click();
  await expect(page.getByRole("textbox", { name: "Your note" })).toHaveValue(
    NOTE
  );
  await button(page, "Save note").click();
  await expect(button(page, /not yet saved/)).toHaveCount(0);

  await page.goto("/library");
  await filter(page, "Notes");
  await expect(page.getByText(NOTE, { exact: true })).toBeVisible();
  await button(page, /^Change note/).click();
  await button(page, "Delete note").click();
  await button(page, "Cancel").click();
  await button(page, "Delete note").click();
  await button(page, "Delete").click();
  await expect(page.getByText("No notes yet")).toBeVisible();
});

test("the backdrop closes the sheet, and a bookmark leads back to its paragraph", async ({
  page,
}) => {
  await page.goto("/read?paragraphId=gleanings.5.2");
  await button(page, "Mark paragraph 2").click();
  await sheet(page).waitFor();
  await page.mouse.click(200, 100);
  await expect(button(page, "Bookmark")).toHaveCount(0);
  await button(page, "Mark paragraph 2").click();
  await button(page, "Bookmark").click();
  await button(page, "Mark paragraph 2, bookmarked").waitFor();
  await page.goto("/library");
  await filter(page, "Bookmarks");
  await page.getByText("Bahá’u’lláh, Gleanings, V").click();
  await expect(pointedOut(page)).toHaveAttribute(
    "data-testid",
    "paragraph-gleanings.5.2"
  );
});

test("the day's citation opens the Reader at its paragraph", async ({
  page,
}) => {
  await openTab(page, "Today");
  const passage = await todaysPassage(page).innerText();
  await todaysPassage(page).getByRole("button").first().click();
  const longest = passage
    .split("\n")
    .reduce((a, b) => (b.length > a.length ? b : a));
  await expect(pointedOut(page)).toContainText(longest);
  await expect(pointedOut(page)).toBeInViewport();
});

test("Bookmark tapped twice, 200 ms apart, leaves one bookmark", async ({
  page,
}) => {
  await page.goto("/read?paragraphId=gleanings.5.1");
  await button(page, "Mark paragraph 1").click();
  await button(page, "Bookmark").click();
  await new Promise((resolve) => setTimeout(resolve, 200));
  await page.mouse.down();
  await page.mouse.up();
  await expect(sheet(page)).toHaveCount(0);
  await expect(button(page, "Mark paragraph 1, bookmarked")).toBeVisible();
});

test("Today's passage is kept and copied", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openTab(page, "Today");
  const [citation, author, ...lines] = (await todaysPassage(page).innerText())
    .split("\n")
    .reverse();
  await button(page, "Copy").click();
  await page.getByText("Copied").waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${lines.reverse().join("\n")}\n\n—${author}, ${citation}`
  );

  await button(page, "Keep").click();
  await button(page, "Stop keeping").waitFor();
  await openTab(page, "Library");
  await filter(page, "Bookmarks");
  await expect(button(page, /^Change bookmark/)).toHaveCount(1);
});
