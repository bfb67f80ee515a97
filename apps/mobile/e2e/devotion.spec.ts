import { expect, type Page } from "@playwright/test";
import { button, onboard, resumeAt, todaysPassage } from "./support/steps";
import { test } from "./support/test";

const AT = "2027-01-06T07:00:00Z";

const streak = (page: Page) => button(page, /^Streak/);
const card = (page: Page, name: string) =>
  button(page, new RegExp(`^${name},`));
const part = (page: Page, name: string) =>
  page.getByRole("region", { name, exact: true });

async function keep(page: Page, occasion: string) {
  await card(page, occasion).click();
  await button(page, "Mark complete").click();
  await button(page, "Back to Today").click();
}

test("a fresh install with no place shows a whole day, on Ṭihrán's times", async ({
  page,
}) => {
  await onboard(page, { at: AT });
  await expect(
    page.getByRole("heading", { name: "7 Sharaf 183 B.E." })
  ).toBeVisible();
  await expect(todaysPassage(page)).toHaveText(/.{60}/);
  await expect(card(page, "Morning")).toBeVisible();
  await expect(card(page, "Evening")).toBeVisible();
  await expect(streak(page)).toHaveAccessibleName("Streak: 0 days");
  await expect(page.getByText("Times are shown for Ṭihrán")).toBeVisible();
});

test("Morning starts the streak, and Evening makes the day full", async ({
  page,
}) => {
  await onboard(page, { at: AT, city: "London" });
  await card(page, "Morning").click();
  await Promise.all(
    ["Quote", "Reading", "Prayer"].map((name) =>
      expect(part(page, name).getByRole("button").first()).toBeVisible()
    )
  );
  await button(page, "Mark complete").click();
  await expect(page.getByText("Morning devotion complete")).toBeVisible();
  await expect(page.getByText("A full day")).toBeHidden();
  await button(page, "Back to Today").click();
  await expect(streak(page)).toHaveAccessibleName("Streak: 1 day");

  await card(page, "Evening").click();
  await button(page, "Mark complete").click();
  await expect(page.getByText("A full day")).toBeVisible();
  await button(page, "Back to Today").click();
  await expect(button(page, "Evening, Done")).toBeVisible();
  await expect(streak(page)).toHaveAccessibleName("Streak: 1 day");
});

test("a missed day resets the streak, but not the days kept", async ({
  page,
}) => {
  await onboard(page, { at: AT });
  await keep(page, "Morning");
  await resumeAt(page, "2027-01-07T07:00:00Z");
  await expect(button(page, "Morning, Done")).toBeHidden();
  await keep(page, "Morning");
  await resumeAt(page, "2027-01-08T07:00:00Z");
  await expect(button(page, "Morning, Done")).toBeHidden();
  await keep(page, "Morning");
  await expect(streak(page)).toHaveAccessibleName("Streak: 3 days");

  await page.clock.setSystemTime(new Date("2027-01-10T07:00:00Z"));
  await page.reload();
  await expect(streak(page)).toHaveAccessibleName("Streak: 0 days");
  await expect(page.getByText("3 days kept in all")).toBeVisible();
});

test("a double tap completes once", async ({ page }) => {
  await onboard(page, { at: AT });
  await card(page, "Morning").click();
  await button(page, "Mark complete").dblclick();
  await expect(page.getByText("Morning devotion complete")).toHaveCount(1);
  await expect(page.getByText(/^Completed at/)).toBeVisible();
  await expect(page.getByText(/both kept|Could not save/)).toBeHidden();
  await button(page, "Back to Today").click();
  await expect(button(page, /This month: 1 day kept, 0 full/)).toBeVisible();
});

test("the toast lies clear of the page of words", async ({ page }) => {
  await onboard(page, { at: AT });
  await card(page, "Morning").click();
  await button(page, "Mark complete").click();
  const toast = page.getByText("Morning devotion complete");
  // Hovering waits for it to stop moving.
  await toast.hover();
  const [words, close] = await Promise.all([
    toast.boundingBox(),
    button(page, "Close").boundingBox(),
  ]);
  const middle = (box: typeof words) =>
    Number(box?.y) + Number(box?.height) / 2;
  expect(Math.abs(middle(words) - middle(close))).toBeLessThan(6);
});

test("a reflection carries the quote, and Evening offers the day's account", async ({
  page,
}) => {
  await onboard(page, { at: AT });
  await card(page, "Evening").click();
  const quote = await part(page, "Quote")
    .getByText(/.{30}/)
    .first()
    .innerText();
  await button(page, "Mark complete").click();
  await button(page, "Write a reflection").click();
  await expect(button(page, "Undo")).toBeHidden();
  await expect(page.getByText(quote).filter({ visible: true })).toBeVisible();
  await page.goBack();
  await button(page, "Bring the day to account").click();
  await expect(
    page.getByText(/Arabic 31/).filter({ visible: true })
  ).toBeVisible();
});

test("a finished devotion can be reread after a reload", async ({ page }) => {
  await onboard(page, { at: AT });
  await card(page, "Morning").click();
  const prayer = await part(page, "Prayer").textContent();
  await button(page, "Mark complete").click();
  await button(page, "Back to Today").click();
  await expect(button(page, "Morning, Done")).toBeVisible();

  await page.reload();
  await button(page, "Morning, Done").click();
  await expect(part(page, "Prayer")).toHaveText(String(prayer));
  await expect(page.getByText(/^Completed at 07:0\d$/)).toBeVisible();
  await expect(button(page, "Mark complete")).toBeHidden();
});

test("a second tab waits, and takes over when the first closes", async ({
  page,
  context,
}) => {
  await onboard(page, { at: AT });
  await keep(page, "Morning");

  const second = await context.newPage();
  await second.goto("/");
  await expect(
    second.getByText("The app is open in another tab")
  ).toBeVisible();

  await page.close();
  await expect(button(second, "Morning, Done")).toBeVisible();
  await keep(second, "Evening");
  await expect(button(second, "Evening, Done")).toBeVisible();
});
