import { expect, type Page } from "@playwright/test";
import { button, onboard, openTab } from "./support/steps";
import { test } from "./support/test";

const field = (page: Page) =>
  page.getByRole("searchbox", { name: "Search the library" });
const hits = (page: Page) => page.getByTestId("hit").filter({ visible: true });
const pointedOut = (page: Page) => page.locator("[aria-current=location]");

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

test("a link to an absent passage says so", async ({ page }) => {
  for (const link of ["/read?paragraphId=gone.1.1", "/read", "/library/gone"]) {
    await page.goto(link);
    await expect(page.getByText("Not in this edition")).toBeVisible();
  }
});
