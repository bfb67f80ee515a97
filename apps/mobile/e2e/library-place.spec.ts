import { expect, type Page } from "@playwright/test";
import { button, onboard, openTab } from "./support/steps";
import { test } from "./support/test";

const PLACE_IN_ADDRESS = /place=/;
const continueReading = (page: Page) => button(page, /^Continue reading/);
const pointedOut = (page: Page) => page.locator("[aria-current=location]");

/** Runs the timers by which the list settles and the Reader saves its place. */
const settle = (page: Page) => page.clock.runFor(1000);

/** The start of the paragraph or row just under the bar, and how far down it that is. */
const topLine = (page: Page) =>
  page.evaluate(() => {
    const Y = 110;
    const row = document
      .elementFromPoint(100, Y)
      ?.closest("[data-testid^=paragraph-], [role=button]");
    const { top = 0, height = 0 } = row?.getBoundingClientRect() ?? {};
    return { text: row?.textContent?.slice(0, 60), depth: (Y - top) / height };
  });

/** Scrolls the list in view, and waits until the app has heard of it. */
async function scrollBy(page: Page, distance: number) {
  await settle(page);
  await page.evaluate(async (top) => {
    let list = document.elementFromPoint(100, 400);
    while (list && getComputedStyle(list).overflowY !== "auto") {
      list = list.parentElement;
    }
    await new Promise((heard) => {
      list?.addEventListener("scroll", heard, { once: true });
      list?.scrollBy({ top });
    });
  }, distance);
  await settle(page);
}

/** Scrolls until the top line is well inside a row, where a few points either way do not matter. */
async function scrollIntoRow(page: Page, distance: number) {
  await scrollBy(page, distance);
  await expect
    .poll(
      async () => {
        await scrollBy(page, 40);
        return Math.abs((await topLine(page)).depth - 0.5);
      },
      { intervals: [0] }
    )
    .toBeLessThan(0.25);
  return await topLine(page);
}

async function openGleanings(page: Page) {
  await openTab(page, "Library");
  await button(page, /^Gleanings/).click();
}

test.beforeEach(({ page }) => onboard(page, { at: "2027-01-06T07:00:00Z" }));

/** Reads to the middle of a paragraph, and leaves. */
async function readIntoParagraph(page: Page) {
  await page.goto("/read?paragraphId=gleanings.13.1&isReading=true");
  await button(page, "Mark paragraph 1").waitFor();
  const { text, depth } = await scrollIntoRow(page, 5000);
  // Marks are read only after the place is written, so the app may then be restarted.
  await button(page, "Back").click();
  await openTab(page, "Library");
  await page.getByRole("radio", { name: "Notes" }).click();
  await page.getByText("No notes yet").waitFor();
  return { text, depth: expect.closeTo(depth, 2) };
}

async function expectToContinueAt(page: Page, line: object) {
  await button(page, "Back").click();
  await openGleanings(page);
  await continueReading(page).click();
  await expect.poll(() => topLine(page)).toMatchObject(line);
  await settle(page);
  expect(await topLine(page)).toMatchObject(line);
}

test("Continue reading returns to the line after a restart", async ({
  page,
}) => {
  const line = await readIntoParagraph(page);
  await page.goto("/settings");
  await expectToContinueAt(page, line);
});

for (const [way, link] of [
  ["a visit to another section", "gleanings.14.2"],
  ["a visit to the same section", "gleanings.13.2"],
  ["the same section's contents row", "gleanings.13.1&isReading=true"],
]) {
  test(`${way} leaves the saved place alone`, async ({ page }) => {
    const line = await readIntoParagraph(page);
    await page.goto(`/read?paragraphId=${link}`);
    await button(page, "Mark paragraph 2").waitFor();
    await scrollBy(page, 1500);
    await expectToContinueAt(page, line);
  });
}

test("a visitor who reads on can move the place, and turning the page does", async ({
  page,
}) => {
  await openGleanings(page);
  await page.getByText("II", { exact: true }).click();
  await button(page, "Next section: III").click();
  await button(page, "Previous section: II").waitFor();
  await button(page, "Back").click();
  await expect(continueReading(page)).toHaveText("Continue readingIII");

  await page.goto("/read?paragraphId=gleanings.14.8");
  await expect(pointedOut(page)).toBeInViewport();
  const { text } = await scrollIntoRow(page, 900);
  await button(page, "Move my place here").click();
  await expectToContinueAt(page, { text });
});

test("a match far down a long paragraph is in view on a slow CPU", async ({
  page,
  context,
}) => {
  await page.goto("/read?paragraphId=gleanings.13.7");
  const words = (await pointedOut(page).innerText()).split(" ");
  await button(page, "Back").click();
  await openTab(page, "Library");
  await page.getByRole("searchbox").fill(words.slice(-60, -52).join(" "));
  const hit = page.getByTestId("hit").filter({ hasText: "Gleanings" }).first();
  await hit.waitFor();
  const devTools = await context.newCDPSession(page);
  await devTools.send("Emulation.setCPUThrottlingRate", { rate: 8 });
  await hit.click();
  const match = pointedOut(page)
    .getByTestId("match")
    .filter({ hasText: / .* / });
  await expect(match).toBeInViewport();
  await settle(page);
  await expect(match).toBeInViewport();
});

test("the place holds through new text sizes, a turned screen and a reload", async ({
  page,
}) => {
  await page.goto("/read?paragraphId=gleanings.14.1&isReading=true");
  await button(page, "Mark paragraph 1").waitFor();
  const { text, depth } = await scrollIntoRow(page, 4000);
  const paragraph = page.getByText(String(text));
  const expectHeldAfter = async (change: () => Promise<void>) => {
    const before = await paragraph.boundingBox();
    await change();
    await expect
      .poll(async () => (await paragraph.boundingBox())?.height)
      .not.toBe(before?.height);
    await settle(page);
    await expect
      .poll(() => topLine(page))
      .toEqual({ text, depth: expect.closeTo(depth, 0.4) });
  };

  for (const name of ["Larger text", "Larger text", "Smaller text"]) {
    await expectHeldAfter(() => button(page, name).click());
  }
  await expectHeldAfter(() =>
    page.setViewportSize({ width: 560, height: 390 })
  );

  await expect(page).toHaveURL(PLACE_IN_ADDRESS);
  await page.reload();
  await expect.poll(() => topLine(page)).toMatchObject({ text });
});

test("contents are where they were left, after going back from the Reader", async ({
  page,
}) => {
  await openGleanings(page);
  await page.getByText("II", { exact: true }).click();
  await button(page, "Back").click();
  await continueReading(page).waitFor();
  const left = await scrollIntoRow(page, 6000);
  await page.mouse.click(100, 110);
  await button(page, "Mark paragraph 1").waitFor();
  await settle(page);
  await button(page, "Back").click();
  await settle(page);
  await expect.poll(() => topLine(page)).toEqual(left);
});

test("paragraphs neither overlap nor part, wherever a section is opened", async ({
  page,
}) => {
  const misfits = () =>
    page.locator("[data-testid^=paragraph-]").evaluateAll((rows) => {
      const shown = rows
        .map((row) => row.getBoundingClientRect())
        .filter(({ top, bottom }) => bottom > 0 && top < innerHeight)
        .sort((a, b) => a.top - b.top);
      return shown
        .map(({ top }, i) => top - (shown[i - 1]?.bottom ?? top))
        .filter((gap) => Math.abs(gap) > 2);
    });
  await button(page, /^Morning,/).waitFor();
  for (const ordinal of [4, 5, 6, 8, 9]) {
    const id = `gleanings.14.${ordinal}`;
    await page.evaluate((address) => {
      history.pushState(null, "", address);
      dispatchEvent(new PopStateEvent("popstate"));
    }, `/read?paragraphId=${id}`);
    await expect(pointedOut(page)).toHaveAttribute(
      "data-testid",
      `paragraph-${id}`
    );
    await settle(page);
    await expect(pointedOut(page)).toBeInViewport();
    await expect.poll(misfits).toEqual([]);
  }
});
