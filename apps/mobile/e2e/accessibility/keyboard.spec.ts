import { expect, type Locator, type Page } from "@playwright/test";
import { button, onboard } from "../support/steps";
import { test } from "../support/test";

const AT = "2027-01-06T07:00:00Z";
const MOST_STOPS = 120;

const heading = (page: Page, name: string | RegExp) =>
  page.getByRole("heading", { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole("tab", { name });

/** Presses Tab until the control has focus, and never stops on something hidden. */
async function tabTo(control: Locator, key = "Tab") {
  await control.waitFor();
  for (let stops = 0; stops < MOST_STOPS; stops += 1) {
    const focus = await control.evaluate((node) => ({
      hasArrived: node === document.activeElement,
      hidden: document.activeElement?.matches("[aria-hidden=true] *")
        ? document.activeElement.checkVisibility({ visibilityProperty: true })
        : false,
    }));
    expect(focus.hidden, "focus is on a covered screen").toBe(false);
    if (focus.hasArrived) {
      return;
    }
    await control.page().keyboard.press(key);
  }
  await expect(control).toBeFocused();
}

async function use(control: Locator, key = "Enter") {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function type(field: Locator, text: string) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}

async function expectFocusTrapped(dialog: Locator) {
  const stops = (await dialog.getByRole("button").count()) + 3;
  for (const key of ["Tab", "Shift+Tab"]) {
    for (let presses = 0; presses < stops; presses += 1) {
      await dialog.page().keyboard.press(key);
      await expect(dialog.locator(":focus")).toHaveCount(1);
    }
  }
}

test("onboarding, a devotion, Settings and a change of place", async ({
  page,
}) => {
  await page.clock.install({ time: new Date(AT) });
  await page.goto("/");
  await use(button(page, "Continue"));
  await type(page.getByRole("searchbox"), "Harrogate");
  await use(button(page, /^Harrogate England/));
  await use(page.getByLabel("Morning time"), "ArrowDown");
  await use(button(page, "Begin"));

  await use(button(page, /^Morning, .+, 05:00/));
  await use(button(page, "Larger text"));
  await use(button(page, "Mark complete"), "Space");
  await use(button(page, "Undo"));
  await use(button(page, "Mark complete"));
  await use(button(page, "Back to Today"));
  await expect(page.getByLabel("Streak: 1 day")).toBeVisible();

  await use(button(page, "Settings"));
  await use(page.getByRole("combobox", { name: "Theme" }), "End");
  await expect(page.locator("html")).toHaveClass(/dark/);
  await use(button(page, /^Harrogate/));
  await use(page.getByRole("radio", { name: "Coordinates" }), "Space");
  await type(page.getByLabel("Latitude and longitude"), "51.5, -0.12\n");
  await expect(button(page, /^51.50° N/)).toBeVisible();
  await use(button(page, "Back"));

  await use(button(page, "Qiblih compass"));
  await use(button(page, /^Obligatory Prayers/));
  await expect(heading(page, "Obligatory Prayers")).toBeVisible();
});

test("yesterday, the count of 95 and the prayer book", async ({ page }) => {
  await onboard(page, { at: AT });
  await use(button(page, /^Yesterday/));
  await use(button(page, /^Evening,/));
  await use(button(page, "Mark complete"));
  await use(button(page, "Back to that day"));
  await expect(button(page, "Evening, Done")).toBeVisible();
  await use(button(page, "Back"));

  await use(button(page, /^Obligatory prayer/));
  await use(button(page, /^Count 95/));
  await use(button(page, /^0 of 95/), "Space");
  await page.keyboard.press("Enter");
  await expect(button(page, /^2 of 95/)).toBeFocused();
  await use(button(page, "Back"));
  await use(page.getByRole("radio", { name: "Long" }), "Space");
  // Tabbing forwards passes the prayer's end, where there is no next part.
  await tabTo(button(page, /^(Next part|Read on)$/), "Shift+Tab");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("radio", { name: "Long" })).not.toBeInViewport();
  await use(button(page, "Back"));

  await use(button(page, /^Prayer book/));
  await use(button(page, "Healing"));
  await use(page.getByTestId("prayer").first());
  await use(button(page, "Keep"));
  await expect(button(page, "Stop keeping")).toBeFocused();
});

test("the question before erasing holds the focus, which does not begin on Erase", async ({
  page,
}) => {
  const erase = button(page, "Erase everything");
  await onboard(page, { at: AT });
  await use(button(page, "Settings"));
  await use(erase);
  await page.getByRole("dialog").waitFor();
  await expect(button(page, "Erase")).not.toBeFocused();
  await expectFocusTrapped(page.getByRole("dialog"));
  await page.keyboard.press("Escape");
  await expect(erase).toBeFocused();
});

test("the Calendar, printing and a lesson", async ({ page }) => {
  await onboard(page, { at: AT });
  await use(tab(page, "Calendar"), "Space");
  await use(button(page, "Next year"));
  await use(button(page, "Next month"));
  await use(button(page, /^Sulṭán 2, /));
  await expect(heading(page, "2 Sulṭán 184")).toBeVisible();
  await use(button(page, "Back"));
  await use(button(page, "Print"));
  await tabTo(button(page, "Print this year"));
  await use(button(page, "Back"));

  await use(tab(page, "Study"));
  await use(button(page, /^The Fire Tablet/));
  await use(button(page, "Begin the course"));
  await use(button(page, "Mark complete"));
  await use(button(page, /^Next: /));
  await expect(heading(page, "Lesson 2 of 6")).toBeVisible();
});

test("the Journal, whose question before deleting holds the focus", async ({
  page,
}) => {
  const entry = button(page, /By the river/);
  await onboard(page, { at: AT });
  await use(tab(page, "Journal"));
  await use(button(page, "Answer"));
  await type(page.getByRole("textbox"), "By the river");
  await use(page.getByRole("switch"), "Space");
  await expect(page.getByRole("switch")).not.toBeChecked();
  await use(button(page, "Change the date"));
  await expect(page.getByLabel("Date of this entry")).toBeFocused();
  await use(button(page, "Save"));
  await expect(button(page, "Save")).toBeHidden();
  await use(button(page, "Jump to a month"));
  await use(button(page, "January 2027"));
  await expect(button(page, "Jump to a month")).toBeFocused();
  await use(button(page, "Back to the latest"));
  await type(page.getByRole("searchbox"), "river");
  await use(entry);

  await use(button(page, "Delete entry"));
  await page.getByRole("dialog").waitFor();
  await expectFocusTrapped(page.getByRole("dialog"));
  await page.keyboard.press("Escape");
  await expect(button(page, "Delete entry")).toBeFocused();
  await page.keyboard.press("Enter");
  await use(button(page, "Delete"));
  await expect(page.getByText("No entries found")).toBeVisible();
});

for (const reducedMotion of ["no-preference", "reduce"] as const) {
  test(`search, the Reader and its sheet, with reduced motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    const sheet = page.getByRole("dialog");
    const dots = button(page, /^Mark paragraph 1\b/);
    await page.emulateMedia({ reducedMotion });
    await onboard(page, { at: AT });
    await use(tab(page, "Library"));
    await type(page.getByRole("searchbox"), '"my first counsel"');
    await use(button(page, /^The Hidden Words · Arabic 1\D.*counsel/));

    await use(dots);
    await sheet.getByRole("button", { name: "Add note" }).waitFor();
    await expectFocusTrapped(sheet);
    await page.keyboard.press("Escape");
    await expect(dots).toBeFocused();

    await use(dots);
    await expect(button(page, "Highlight green")).toBeInViewport();
    await use(sheet.getByRole("button", { name: "Highlight green" }));
    await expect(page.getByTestId("highlight-green")).toBeVisible();
    await expect(dots).toBeFocused();

    await use(dots);
    await use(sheet.getByRole("button", { name: "Add note" }));
    await type(page.getByRole("textbox", { name: "Your note" }), "To learn");
    await use(button(page, "Save note"));
    await expect(dots).toBeFocused();
    await use(button(page, "Back"));
    await use(button(page, "Clear search"));
    await use(page.getByRole("radio", { name: "Notes" }), "Space");
    await expect(
      page.getByText("To learn").filter({ visible: true })
    ).toBeVisible();
  });
}
