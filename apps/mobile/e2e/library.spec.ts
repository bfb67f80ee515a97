import { expect, type Page } from "@playwright/test";
import { button, onboard, openTab, todaysPassage } from "./support/steps";
import { test } from "./support/test";

const NOTE = `<b>Bold</b> "double" 'single' 100% _ \\`;

const field = (page: Page) =>
  page.getByRole("searchbox", { name: "Search the library" });
const hits = (page: Page) => page.getByTestId("hit").filter({ visible: true });
const pointedOut = (page: Page) => page.locator("[aria-current=location]");
const paragraph = (page: Page, id: string) =>
  page.getByTestId(`paragraph-${id}`);
const filter = (page: Page, name: string) =>
  page.getByRole("radio", { name }).click();
const sheet = (page: Page) => page.getByRole("dialog");

async function search(page: Page, typed: string) {
  await field(page).fill("");
  await expect(hits(page)).toHaveCount(0);
  await field(page).fill(typed);
}

/** The list recycles its rows, so their order on screen is not the document's. */
async function topHits(page: Page, count = 3) {
  await hits(page)
    .nth(count - 1)
    .waitFor();
  const all = await hits(page).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((row) => row.textContent)
  );
  return all.slice(0, count);
}

test.beforeEach(async ({ page }) => {
  await onboard(page, { at: "2027-01-06T07:00:00Z" });
  await openTab(page, "Library");
  await button(page, "The Hidden Words").waitFor();
});

test("offline, a search for naw-ruz opens the Reader at the match", async ({
  page,
  context,
}) => {
  // Playwright's own events leave out the browser's requests, such as for an icon.
  const requested: string[] = [];
  const devTools = await context.newCDPSession(page);
  await devTools.send("Network.enable");
  devTools.on("Network.requestWillBeSent", ({ request }) => {
    requested.push(request.url);
  });
  await context.setOffline(true);
  await search(page, "naw-ruz");
  await hits(page).first().click();
  const match = pointedOut(page).getByTestId("match").first();
  await expect(match).toHaveText(/Naw.Rúz/);
  await expect(match).toBeInViewport();
  expect(requested.filter((url) => !url.startsWith("data:"))).toEqual([]);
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

test("a name gives the same hits however it is typed", async ({ page }) => {
  await search(page, "Baha'u'llah");
  const first = await topHits(page);
  for (const typed of ["Baha’u’llah", "bahaullah"]) {
    await search(page, typed);
    await expect.poll(() => topHits(page)).toEqual(first);
  }
});

test("plain spellings find and mark the accented word", async ({ page }) => {
  const isStarter = await page
    .getByText("Starter edition", { exact: true })
    .isVisible();
  for (const [typed, word] of [
    ["naw-ruz", /Naw.Rúz/],
    ["nawruz", /Naw.Rúz/],
    ["ridvan", /Ri[ḍd]ván/],
  ] as const) {
    await search(page, typed);
    await expect(hits(page).getByTestId("match").first()).toHaveText(word);
  }
  // The starter's three books never name ‘Abdu’l-Bahá.
  await search(page, "abdul baha");
  await expect(
    isStarter
      ? page.getByText("Nothing found")
      : hits(page)
          .getByTestId("match")
          .getByText(/Abdu’l.Bahá/)
          .first()
  ).toBeVisible();
});

test("a remembered line, typed key by key, finds Arabic Hidden Word 1 first", async ({
  page,
}) => {
  await field(page).pressSequentially("o son of spirit my first counsel");
  await expect(
    hits(page)
      .getByTestId("match")
      .getByText(/first counsel$/i)
      .first()
  ).toBeVisible();
  await expect
    .poll(async () => (await topHits(page, 1))[0])
    .toMatch(/^The Hidden Words · Arabic 1\D/);
  await expect(field(page)).toBeFocused();
});

test("odd input gives hits or a calm message", async ({ page }) => {
  for (const [typed, message] of [
    ["NOT", /first 200.*refine your search/],
    ['"love', /first 200.*refine your search/],
    ["--", /at least two/],
    ["*", /at least two/],
    ["🙏", /at least two/],
    ["love ".repeat(10_000), /One paragraph is enough/],
  ] as const) {
    await search(page, typed);
    await expect(page.getByRole("status").getByText(message)).toBeVisible();
  }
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
  await todaysPassage(page).getByRole("button").click();
  const longest = passage
    .split("\n")
    .reduce((a, b) => (b.length > a.length ? b : a));
  await expect(pointedOut(page)).toContainText(longest);
  await expect(pointedOut(page)).toBeInViewport();
});

test("a match far down a long paragraph is brought into view", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await page.goto("/read?paragraphId=gleanings.14.8");
  const text = await pointedOut(page).innerText();
  const lastWords = encodeURIComponent(text.split(" ").slice(-4).join(" "));
  await page.goto(`/read?paragraphId=gleanings.14.8&search=${lastWords}`);
  await expect(pointedOut(page).getByTestId("match")).toBeInViewport();
});

test("a link to an absent passage says so", async ({ page }) => {
  for (const link of ["/read?paragraphId=gone.1.1", "/read", "/library/gone"]) {
    await page.goto(link);
    await expect(page.getByText("Not in this edition")).toBeVisible();
  }
});
