import { expect, type Page } from "@playwright/test";
import { button } from "../support/steps";

/** In the Fast and on the eve of Naw-Rúz, when Today has most to say. */
const CROWDED_DAY = "2027-03-20T07:00:00Z";
const STEP_MS = 45_000;

export const OWN_WORDS =
  "A walk by the river before anyone else was up. ".repeat(8);

type Look = (where: string) => Promise<void>;
/** Goes from a new install through one part of the app, and calls `look` at each screen and state. */
export type Tour = (page: Page, look: Look) => Promise<void>;

export const back = (page: Page) => button(page, "Back").click();
export const choose = (page: Page, name: string) =>
  page.getByRole("radio", { name }).click();
export const arriveAt = (page: Page, name: string | RegExp) =>
  page.getByRole("heading", { name, exact: true }).waitFor();

/** Fails for each stop of the tour at which `inspect` finds something. */
export async function takeTour(
  page: Page,
  tour: Tour,
  inspect: () => Promise<string[]>
) {
  page.setDefaultTimeout(STEP_MS);
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.clock.install({ time: new Date(CROWDED_DAY) });
  await tour(page, async (where) => {
    await page.getByRole("heading").first().waitFor();
    await expect(
      page.getByRole("progressbar", { name: "Loading", exact: true })
    ).toHaveCount(0);
    await page.evaluate(() => document.fonts.ready);
    // Lists settle and toasts pass, so only a fault that stays counts.
    await expect
      .configure({ soft: true })
      .poll(inspect, { message: where, timeout: STEP_MS })
      .toEqual([]);
  });
}
