import type { Page } from "@playwright/test";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: typeof name === "string" });

export const openTab = (page: Page, name: string) =>
  page.getByRole("tab", { name }).click();

export const todaysPassage = (page: Page) =>
  page.getByRole("region", { name: "Passage of the day" });

export async function chooseCity(page: Page, city: string) {
  await page.getByRole("searchbox", { name: "Search cities" }).fill(city);
  const [name] = city.split(",");
  await page
    .getByRole("heading", { name: "Suggestions" })
    .waitFor({ state: "hidden" });
  await button(page, new RegExp(`^${name}`, "i"))
    .first()
    .click();
}

export async function enterCoordinates(page: Page, coordinates: string) {
  await page.getByRole("radio", { name: "Coordinates" }).click();
  await page.getByLabel("Latitude and longitude").fill(coordinates);
  await button(page, "Use these coordinates").click();
}

/** From Settings. */
export async function openBackupChooser(page: Page) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, /^Restore from a backup/).click();
  return chooser;
}

interface Arrival {
  /** The clock starts here and runs on. */
  at?: string;
  city?: string;
  /** They must be on the browser's clock (`timezoneId`). */
  coordinates?: string;
}

/** A fresh install, taken through onboarding to Today. */
export async function onboard(
  page: Page,
  { at, city, coordinates }: Arrival = {}
) {
  if (at) {
    await page.clock.install({ time: new Date(at) });
  }
  await page.goto("/");
  await button(page, "Continue").click();
  if (city) {
    await chooseCity(page, city);
  } else if (coordinates) {
    await enterCoordinates(page, coordinates);
  } else {
    await button(page, "Skip").click();
  }
  await button(page, "Begin").click();
  await button(page, /^Morning,/).waitFor();
}

/** Moves the clock, and brings the app back to the front. */
export async function resumeAt(page: Page, at: string) {
  await page.clock.setSystemTime(new Date(at));
  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange"))
  );
}
