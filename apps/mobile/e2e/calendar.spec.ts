import { expect, type Page } from "@playwright/test";
import { button, onboard, openTab, resumeAt } from "./support/steps";
import { test } from "./support/test";

const JANUARY = "2027-01-06T15:00:00Z";

const heading = (page: Page, name: string | RegExp) =>
  page.getByRole("heading", { name, exact: true });

/** A row of the Day screen, by all that it says. */
const timeRow = (page: Page, title: string) =>
  page.getByText(title, { exact: true }).locator("../..");

async function openCalendar(
  page: Page,
  arrival: { at?: string; city?: string } = {}
) {
  await onboard(page, { at: JANUARY, ...arrival });
  await openTab(page, "Calendar");
}

/** The HTML in the frame that "Print this year" hands to the browser's dialog. */
async function printedHtml(page: Page): Promise<string> {
  await button(page, "Print this year").click();
  await expect
    .poll(() => page.evaluate(() => document.body.dataset.printed))
    .toBeTruthy();
  return page.evaluate(() => document.body.dataset.printed ?? "");
}

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.print = () => {
      parent.document.body.dataset.printed = `<!doctype html>${document.documentElement.outerHTML}`;
    };
  })
);

test("acceptance 4: Naw-Rúz falls on 20 March in the year starting in 2025", async ({
  page,
}) => {
  await openCalendar(page);
  await button(page, "Previous year").click();
  await expect(heading(page, "182 B.E.")).toBeVisible();
  await button(page, /^Naw-Rúz.*Thursday 20 March 2025/).click();
  await expect(heading(page, "1 Bahá 182")).toBeVisible();
});

test("acceptance 5: five Intercalary Days, with no Feast, sit before Loftiness", async ({
  page,
}) => {
  await openCalendar(page);
  await button(page, "Previous year").click();
  await button(page, "Next month").click({ clickCount: 3 });
  const intercalary = button(page, /^Ayyám-i-Há \d, /);
  await expect(intercalary).toHaveCount(5);
  await expect(intercalary.locator("svg")).toHaveCount(0);
  await expect(intercalary.last()).toHaveAccessibleName(
    "Ayyám-i-Há 5, Sun 1 Mar, Intercalary Day"
  );

  await button(page, "Next month").click();
  await expect(heading(page, /Loftiness/)).toBeVisible();
  await expect(button(page, /Day of fasting$/)).toHaveCount(19);
  await expect(button(page, /^‘Alá’ 1, .*Feast of/).locator("svg")).toHaveCount(
    2
  );

  await button(page, "Next month").click();
  await expect(button(page, /^Bahá 1, Sat 21 Mar, Naw-Rúz/)).toBeVisible();
  await button(page, "Back to today").click();
  await expect(button(page, /^Sharaf 7, .*today$/)).toBeVisible();
});

test("the Fast, chosen from the list far below, brings its grid into view", async ({
  page,
}) => {
  await openCalendar(page);
  await button(page, /^The Fast/).evaluate((row) => row.scrollIntoView());
  await expect(button(page, "Next month")).not.toBeInViewport();
  await button(page, /^The Fast/).click();
  await expect(heading(page, /Loftiness/)).toBeInViewport();
});

test.describe("in Chicago", () => {
  test.use({ timezoneId: "America/Chicago" });

  test("acceptance 6: Fast times agree with an independent almanac", async ({
    page,
  }) => {
    // Skyfield with JPL DE421 gives 07:10:51 and 18:51:39 at Wilmette.
    await openCalendar(page, { at: "2030-03-10T18:00:00Z", city: "Wilmette" });
    await button(page, /, today$/).click();
    await expect(timeRow(page, "Fast begins")).toContainText(/07:1[01]/);
    await expect(timeRow(page, "Fast ends")).toContainText(/18:5[12]/);
  });

  test("after sunset, the Calendar names the day that has begun", async ({
    page,
  }) => {
    const newDay = page
      .getByText("1 Bahá has begun, at sunset (19:03 in Chicago)")
      .filter({ visible: true });
    await openCalendar(page, { at: "2027-03-20T23:30:00Z", city: "Chicago" });
    await page.goto("/calendar");
    await expect(page.getByText("Today is 19 ‘Alá’ 183")).toBeVisible();
    await expect(newDay).toBeHidden();
    await resumeAt(page, "2027-03-21T01:30:00Z");
    await expect(newDay).toBeVisible();
  });

  test("the Fast jumps an hour on 14 March 2027, on screen and in print", async ({
    page,
  }) => {
    await openCalendar(page, { city: "Chicago" });
    await button(page, /^The Fast/).click();
    const days = [
      { day: 13, begins: "06:06", ends: "17:55" },
      { day: 14, begins: "07:04", ends: "18:56" },
    ];
    for (const { day, begins, ends } of days) {
      await button(page, new RegExp(` ${day} Mar, `)).click();
      await expect(timeRow(page, "Fast begins")).toContainText(begins);
      await expect(timeRow(page, "Fast ends")).toContainText(ends);
      await button(page, "Back").click();
    }
    await button(page, "Print").click();
    const html = await printedHtml(page);
    for (const { day, begins, ends } of days) {
      expect(html).toContain(`${day} Mar</td><td>${begins}</td><td>${ends}`);
    }
  });
});

test("Reykjavík's sunset of 23 June 2027 falls at 00:04 on the 24th", async ({
  page,
}) => {
  await openCalendar(page, { at: "2027-06-23T12:00:00Z", city: "Reykjavík" });
  await button(page, /Wed 23 Jun/).click();
  await expect(timeRow(page, "Day ends")).toContainText(/24 June\s*00:04/);
});

test("Tromsø has no sunrise or sunset on 23 June 2027", async ({ page }) => {
  await openCalendar(page, { at: "2027-06-23T12:00:00Z", city: "Tromsø" });
  await button(page, /Wed 23 Jun/).click();
  await expect(timeRow(page, "Day ends")).toContainText("No sunrise/sunset");
  await expect(
    page.getByText(/clock is followed instead: 06:00–18:00/)
  ).toBeVisible();
});

test("a Holy Day's reading opens in the Reader", async ({ page }) => {
  await openCalendar(page);
  await button(page, /^Ascension of Bahá’u’lláh/).click();
  await expect(heading(page, "Customary time")).toBeVisible();
  await page
    .getByRole("region", { name: "Readings" })
    .getByRole("button", { name: /^Bahá’u’lláh/ })
    .first()
    .click();
  await expect(page).toHaveURL(/\/read\?paragraphId=/);
});

test("what is coming is in view, and leads to the Feast's readings", async ({
  page,
}) => {
  await openCalendar(page, { at: "2027-01-09T15:00:00Z" });
  const feast = button(page, /^Feast of Sulṭán.*In 10 days/);
  await expect(feast).toBeInViewport();
  await feast.click();
  await expect(heading(page, "Readings for the Feast")).toBeInViewport();
});

test("a browser says that reminders need the phone app", async ({ page }) => {
  await onboard(page);
  await button(page, "Settings").click();
  await expect(page.getByText(/Reminders need the phone app/)).toBeVisible();
  await expect(
    page.getByRole("switch", { name: /Every Feast/ })
  ).toBeDisabled();
});

test.describe("in the far north", () => {
  test.use({ timezoneId: "Europe/Oslo" });

  for (const format of ["A4", "Letter"]) {
    test(`the year fills two ${format} pages, even with every note`, async ({
      page,
      context,
    }) => {
      await onboard(page, {
        at: "2074-01-06T12:00:00Z",
        coordinates: "84.5, 15.6",
      });
      await openTab(page, "Calendar");
      await button(page, "Print").click();
      const html = await printedHtml(page);
      expect(html).toContain("No sunrise/sunset");
      const paper = await context.newPage();
      await paper.setContent(html);
      const pdf = await paper.pdf({ format });
      expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(2);
    });
  }
});
