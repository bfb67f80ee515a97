import { addDays, formatCivil } from "@devotional/almanac";
import { expect, type Page } from "@playwright/test";
import { button, chooseCity, onboard, resumeAt } from "./support/steps";
import { test } from "./support/test";

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } },
];
/** In UTC. All year in Britain they fall in the morning, before sunset, after it, and past midnight. */
const DUE = {
  "07:00": "Morning,",
  "14:00": "Evening,",
  "22:00": "Evening,",
  "00:40": "Last night’s Evening,",
};
type Time = keyof typeof DUE;

const datesFrom = (first: string, length: number) =>
  Array.from({ length }, (_, day) => addDays(first, day));
/** Ayyám-i-Há, the Fast and Riḍván, when banners come in pairs. */
const SPRING = datesFrom("2027-02-25", 68);

/** Visits each time of each date, and lists those whose due card ends more than `screens` down. */
async function cardsOutOfReach(
  page: Page,
  visits: { dates: string[]; screens: number; times: Time[] }
) {
  const faults: string[] = [];
  for (const date of visits.dates) {
    for (const time of visits.times) {
      await resumeAt(page, `${date}T${time}Z`);
      await page.getByText(formatCivil(date), { exact: true }).waitFor();
      const screens = await page
        .locator(`[aria-label^="${DUE[time]}"]`)
        .evaluate((card) => {
          const scroller = card.parentElement?.closest("[tabindex]");
          if (!scroller) {
            throw new Error("The card is in no scrolling page");
          }
          const { top, height } = scroller.getBoundingClientRect();
          return (card.getBoundingClientRect().bottom - top) / height;
        });
      if (screens > visits.screens) {
        faults.push(`${date} ${time}: ${screens.toFixed(2)} screens`);
      }
    }
  }
  return faults;
}

for (const { viewport, insets } of PHONES) {
  test.describe(`at ${viewport.width}×${viewport.height}, the due devotion`, () => {
    test.use({ viewport });
    test.beforeEach(async ({ page, context }) => {
      test.slow();
      const devTools = await context.newCDPSession(page);
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    });

    test("is wholly in view on every day of the year", async ({ page }) => {
      await onboard(page, {
        at: "2026-12-31T07:00Z",
        city: "Newcastle upon Tyne",
      });
      expect(
        await cardsOutOfReach(page, {
          dates: datesFrom("2027-01-01", 365),
          times: ["14:00", "22:00"],
          screens: 1,
        })
      ).toEqual([]);
    });

    test("is wholly in view with no place, and past midnight", async ({
      page,
    }) => {
      await onboard(page, { at: "2027-02-24T07:00Z" });
      expect(
        await cardsOutOfReach(page, {
          dates: SPRING,
          times: ["00:40", "07:00", "14:00"],
          screens: 1,
        })
      ).toEqual([]);
    });

    test("is within one scroll at 200% text", async ({ page, context }) => {
      const devTools = await context.newCDPSession(page);
      await devTools.send("Page.enable");
      await devTools.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
      await onboard(page, { at: "2027-02-24T07:00Z" });
      await expect(page.getByRole("heading", { level: 1 })).toHaveCSS(
        "font-size",
        "48px"
      );
      expect(
        await cardsOutOfReach(page, {
          dates: SPRING,
          times: ["00:40", "14:00"],
          screens: 2,
        })
      ).toEqual([]);
    });
  });
}

test("a new day opens at its top", async ({ page }) => {
  await onboard(page, { at: "2027-01-06T21:00Z" });
  await button(page, /^Yesterday/).scrollIntoViewIfNeeded();
  await expect(
    page.getByRole("heading", { name: /^7 Sharaf/ })
  ).not.toBeInViewport();
  await resumeAt(page, "2027-01-07T07:00Z");
  await expect(page.getByRole("heading", { name: /^8 Sharaf/ })).toBeInViewport(
    { ratio: 1 }
  );
});

test("the sky differs at dawn, by day, at dusk, at night and on a solemn day", async ({
  page,
}) => {
  await onboard(page, { at: "2027-01-05T12:00Z", city: "London" });
  const colours = new Set();
  for (const at of [
    "01-06T08:00",
    "01-06T12:00",
    "01-06T16:00",
    "01-06T21:00",
    "07-10T12:00",
  ]) {
    await resumeAt(page, `2027-${at}Z`);
    colours.add(
      await page
        .locator("linearGradient stop")
        .first()
        .evaluate((stop) => getComputedStyle(stop).stopColor)
    );
  }
  expect(colours.size).toBe(5);
});

test("the prayer book is one tap away", async ({ page }) => {
  await onboard(page);
  await button(page, /^Prayer book/).click();
  await expect(button(page, /^Healing/)).toBeVisible();
});

test("skipping the place forgets a city chosen before going back", async ({
  page,
}) => {
  await page.goto("/");
  await button(page, "Continue").click();
  await chooseCity(page, "London");
  await button(page, "Begin").waitFor();
  await button(page, "Back").click();
  await button(page, "Skip").click();
  await button(page, "Begin").click();
  await expect(page.getByText("Times are shown for Ṭihrán")).toBeVisible();
});
