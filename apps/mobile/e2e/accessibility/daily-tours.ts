import { expect } from "@playwright/test";
import {
  button,
  chooseCity,
  onboard,
  openBackupChooser,
  resumeAt,
} from "../support/steps";
import { arriveAt, back, choose, OWN_WORDS, type Tour } from "./tour";

const onboarding: Tour = async (page, look) => {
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
  await button(page, /^Morning,/).waitFor();
  await look("Today with no place");
  await button(page, "Qiblih compass").click();
  await arriveAt(page, "Qiblih");
  await look("Qiblih with no place");
};

const devotions: Tour = async (page, look) => {
  await onboard(page, { city: "Leeds" });
  await button(page, /^Yesterday/).waitFor();
  await look("Today in the Fast");
  await button(page, /^Morning,/).click();
  await button(page, "Mark complete").waitFor();
  await look("devotion");
  await button(page, "Mark complete").click();
  await page.getByText(/^Completed at/).waitFor();
  await look("finished devotion");
  await button(page, "Write a reflection").click();
  await page.getByRole("textbox", { name: "Your reflection" }).fill(OWN_WORDS);
  await look("reflection with its passage");
  await button(page, "Save").click();
  await button(page, "Back to Today").click();

  await resumeAt(page, "2027-03-21T00:40:00Z");
  await button(page, /^Last night’s Evening,/).waitFor();
  await look("Today past midnight");
  await button(page, /^Yesterday/).click();
  await button(page, /A walk by the river/).waitFor();
  await look("past day with an entry");
  await back(page);

  await resumeAt(page, "2027-03-22T18:10:00Z");
  const offer = button(page, /^Did you pray yesterday/);
  await offer.waitFor();
  await look("Today at dusk, asking about yesterday");
  await offer.click();
  await arriveAt(page, "1 Bahá 184");
  await look("past Holy Day");
  await back(page);
  await button(page, /^Evening,/).click();
  await button(page, "Mark complete").click();
  await button(page, "Bring the day to account").waitFor();
  await look("finished Evening");
  await button(page, "Bring the day to account").click();
  await page.getByRole("switch").waitFor();
  await look("reflection with a passage and a question");
  await back(page);
  await button(page, "Back to Today").click();

  await resumeAt(page, "2027-04-21T11:00:00Z");
  await arriveAt(page, /^13 Jalál/);
  await look("Today at a festival");
  await resumeAt(page, "2027-07-10T11:00:00Z");
  await arriveAt(page, /^17 Raḥmat/);
  await look("Today on a solemn day");
};

const settings: Tour = async (page, look) => {
  await onboard(page, { city: "Leeds" });
  await button(page, /^Morning,/).click();
  await button(page, "Mark complete").click();
  await button(page, "Back to Today").click();
  await button(page, "Settings").click();
  const download = page.waitForEvent("download");
  await button(page, /^Make a backup/).click();
  const backup = await (await download).path();
  await button(page, /^Leeds/).click();
  await arriveAt(page, "Your place");
  await look("Place");
  await chooseCity(page, "Lerwick");
  await arriveAt(page, "Settings");
  await look("Settings");
  await (await openBackupChooser(page)).setFiles(backup);
  await button(page, "Restore").waitFor();
  await look("restore review in Settings");
  await button(page, /^About/).click();
  await arriveAt(page, "Credits");
  await look("About");
  await back(page);

  await button(page, "Erase everything").click();
  await page.getByRole("dialog").waitFor();
  await look("Erase confirmation");
  await button(page, "Erase").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Restore a backup").click();
  await (await chooser).setFiles(backup);
  await page.getByText("1 completed devotion").waitFor();
  await look("restore review in Welcome");
};

const prayers: Tour = async (page, look) => {
  await onboard(page, { city: "Leeds" });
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
  await back(page);

  await button(page, /^Obligatory prayer/).click();
  await arriveAt(page, "Obligatory Prayers");
  await look("short obligatory prayer");
  await choose(page, "Long");
  await button(page, /^(Next part|Read on)$/).click();
  await look("long obligatory prayer");
  await button(page, /^Count 95/).click();
  await button(page, /^0 of 95/).click({ clickCount: 3 });
  await button(page, /^3 of 95/).waitFor();
  await look("count of 95");
  await back(page);
  await back(page);

  await button(page, /^Prayer book/).click();
  await button(page, "Healing").waitFor();
  await look("prayer book");
  await button(page, "Healing").click();
  await arriveAt(page, "Healing");
  await look("topic");
  await page.getByTestId("prayer").first().click();
  await button(page, "Keep").scrollIntoViewIfNeeded();
  await look("prayer");
  await button(page, "Keep").click();
  await button(page, "Stop keeping").waitFor();
  await back(page);
  await back(page);
  await arriveAt(page, "Kept");
  await look("prayer book with a kept prayer");
};

/** What is reached from Welcome and Today. */
export const DAILY_TOURS = { onboarding, devotions, settings, prayers };
