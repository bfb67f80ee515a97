import { expect, type Page } from "@playwright/test";
import { button, openBackupChooser, openTab } from "../support/steps";

/** In the Fast and on the eve of Naw-Rúz, when Today has most to say. */
const CROWDED_DAY = "2027-03-20T07:00:00Z";
const STEP_MS = 45_000;
const OWN_WORDS = "A walk by the river before anyone else was up. ".repeat(8);

type Look = (where: string) => Promise<void>;
type Leg = (page: Page, look: Look) => Promise<void>;

const back = (page: Page) => button(page, "Back").click();
const choose = (page: Page, name: string) =>
  page.getByRole("radio", { name }).click();
const arriveAt = (page: Page, name: string | RegExp) =>
  page.getByRole("heading", { name, exact: true }).waitFor();

const onboarding: Leg = async (page, look) => {
  await page.goto("/");
  await look("welcome");
  await button(page, "Continue").click();
  await arriveAt(page, "Your place");
  await look("cities");
  await choose(page, "Coordinates");
  await page.getByLabel("Latitude and longitude").fill("95, 3");
  await button(page, "Use these coordinates").click();
  await page.getByRole("alert").waitFor();
  await look("coordinates");
  await button(page, "Skip").click();
  await arriveAt(page, "Your times");
  await look("times");
  await button(page, "Begin").click();
};

const today: Leg = async (page, look) => {
  await button(page, /^Morning/).waitFor();
  await look("Today");
  await button(page, /^Morning/).click();
  await button(page, "Mark complete").waitFor();
  await look("devotion");
  await button(page, "Mark complete").click();
  await page.getByText(/^Completed at/).waitFor();
  await look("finished devotion");
  await button(page, "Back to Today").click();
};

const settings: Leg = async (page, look) => {
  await button(page, "Settings").click();
  await button(page, /^Choose a place/).click();
  await page.getByRole("searchbox").fill("Leeds");
  await button(page, /^Leeds/)
    .first()
    .click();
  await arriveAt(page, "Settings");
  const download = page.waitForEvent("download");
  await button(page, /^Make a backup/).click();
  const backup = await (await download).path();
  const chooser = await openBackupChooser(page);
  await chooser.setFiles(backup);
  await button(page, "Restore").waitFor();
  await look("Settings, with a backup to restore");
  await button(page, /^About/).click();
  await arriveAt(page, "Credits");
  await look("About");
  await back(page);
  await back(page);
};

const qiblih: Leg = async (page, look) => {
  await button(page, "Qiblih compass").click();
  await page.getByText("No compass on this device").waitFor();
  await look("Qiblih without a sensor");
  await expect
    .poll(async () => {
      await page.evaluate(() => {
        const flat = { alpha: 0, beta: 0, gamma: 0, absolute: true };
        dispatchEvent(
          new DeviceOrientationEvent("deviceorientationabsolute", flat)
        );
      });
      return page.getByRole("img", { name: "Compass dial" }).count();
    })
    .toBe(1);
  await look("Qiblih");
  await button(page, /^Obligatory Prayers/).click();
  await arriveAt(page, "Obligatory Prayers");
  await look("Obligatory Prayers");
  await back(page);
  await back(page);
};

const calendar: Leg = async (page, look) => {
  await openTab(page, "Calendar");
  await arriveAt(page, "Calendar");
  await look("Calendar");
  await button(page, /^‘Alá’ 1, /).click();
  await page.getByText("Fast begins").waitFor();
  await look("a day of the Fast");
  await back(page);
  await button(page, /^Ascension of ‘Abdu’l-Bahá/).click();
  await arriveAt(page, "History");
  await look("a Holy Day");
  await back(page);
  await button(page, "Print").click();
  await arriveAt(page, "Page 2");
  await look("Print");
  await back(page);
};

const study: Leg = async (page, look) => {
  await openTab(page, "Study");
  await arriveAt(page, "Study");
  await look("Study");
  await button(page, /^Junior youth/i).click();
  await arriveAt(page, "Lessons");
  await look("course");
  await button(page, "Begin the course").click();
  await button(page, "Mark complete").click();
  await button(page, "Back to the course").waitFor();
  await look("lesson");
  await back(page);
  await back(page);
};

const journal: Leg = async (page, look) => {
  await openTab(page, "Journal");
  await page.getByText("Write your first reflection").waitFor();
  await look("empty Journal");
  await button(page, "Answer").click();
  await page.getByRole("textbox", { name: "Your reflection" }).fill(OWN_WORDS);
  await button(page, "Discard draft").waitFor();
  await look("entry");
  await button(page, "Discard draft").click();
  await page.getByRole("dialog").waitFor();
  await look("confirmation");
  await button(page, "Cancel").click();
  await button(page, "Save").click();
  await button(page, /A walk by the river/).waitFor();
  await look("Journal");
};

const library: Leg = async (page, look) => {
  await openTab(page, "Library");
  await button(page, /^Gleanings/).waitFor();
  await look("Library");
  await button(page, /^Gleanings/).click();
  await page.getByText("II", { exact: true }).waitFor();
  await look("Book");
  await page.getByText("II", { exact: true }).click();
  await button(page, "Mark paragraph 1").waitFor();
  await look("Reader");
  await button(page, "Mark paragraph 1").click();
  await page.getByRole("dialog").waitFor();
  await look("marks sheet");
  // A second opening finds its marks already read, and so lays out in another order.
  await button(page, "Close").click();
  await button(page, "Mark paragraph 1").click();
  await button(page, "Add note").click();
  await page.getByRole("textbox", { name: "Your note" }).fill(OWN_WORDS);
  await button(page, "Discard").waitFor();
  await look("note sheet");
  await button(page, "Save note").click();
  await button(page, "Save note").waitFor({ state: "detached" });
  await back(page);
  await back(page);
  await choose(page, "Notes");
  await button(page, /^Change note/).waitFor();
  await look("Notes");
  await choose(page, "Books");
  await page.getByRole("searchbox").fill("unity");
  await page.getByTestId("hit").first().waitFor();
  await look("search");
};

const LEGS = [
  onboarding,
  today,
  settings,
  qiblih,
  calendar,
  study,
  journal,
  library,
];

/** Visits every screen as a newcomer would, and fails for each on which `inspect` finds something. */
export async function tour(page: Page, inspect: () => Promise<string[]>) {
  const look: Look = async (where) => {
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
  };
  page.setDefaultTimeout(STEP_MS);
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.clock.install({ time: new Date(CROWDED_DAY) });
  for (const leg of LEGS) {
    await leg(page, look);
  }
}
