import { expect } from "@playwright/test";
import { button, onboard, openTab } from "./support/steps";
import { test } from "./support/test";

test("a course is followed to its end, and its progress outlives a reload", async ({
  page,
}) => {
  const heading = (name: string) => page.getByRole("heading", { name });
  const card = button(page, /^The Fire Tablet/);
  await onboard(page);
  await openTab(page, "Study");
  await expect(button(page, /\d lessons$/)).toHaveCount(7);

  await card.click();
  await button(page, "Begin the course").click();
  await button(page, "Mark complete").click();
  await button(page, "Back to the course").click();
  await page.reload();
  await button(page, "Continue with lesson 2").click();

  for (const number of [2, 3, 4, 5]) {
    await expect(heading(`Lesson ${number} of 6`)).toBeVisible();
    await button(page, "Mark complete").click();
    await expect(button(page, /^Next: /)).toBeInViewport();
    await button(page, /^Next: /).click();
  }
  await expect(heading("Rising in faithfulness")).toBeInViewport();
  await button(page, "Mark complete").click();
  await expect(page.getByText("You have finished this course")).toBeVisible();

  await button(page, "Back").click();
  await expect(button(page, /Complete$/)).toHaveCount(6);
  await button(page, "Back").click();
  await openTab(page, "Study");
  await expect(card).toContainText("All 6 lessons complete");
  await page.reload();
  await expect(card).toContainText("All 6 lessons complete");
  await expect(button(page, /\d lessons$/)).toHaveCount(6);
});

test("a lesson's passage opens in the Reader, and Back keeps the place", async ({
  page,
}) => {
  await onboard(page);
  await page.goto("/study/pilgrimage/mount-carmel");
  const reading = page.getByRole("region", { name: "Read" });
  const citation = reading.getByRole("button", { name: /Gleanings, XI$/ });
  await expect(reading).toContainText("God Passes By");

  await citation.click();
  await expect(page).toHaveURL(/paragraphId=gleanings\.11\.1/);
  await page.goBack();
  await expect(citation).toBeInViewport();
});

test("a lesson reopens where it was left, and at its top once finished", async ({
  page,
}) => {
  await onboard(page);
  await page.goto("/study/pilgrimage");
  const lesson = button(page, /^Mount Carmel/);
  const title = page.getByRole("heading", { name: "Mount Carmel" });
  const titleTop = async () => (await title.boundingBox())?.y ?? 0;
  await lesson.click();
  await title.hover();
  const left = (await titleTop()) - 2000;
  await page.mouse.wheel(0, 2000);
  await expect.poll(titleTop).toBeCloseTo(left, -1);
  await button(page, "Back").click();
  await lesson.click();
  await expect.poll(titleTop).toBeCloseTo(left, -1);
  await page.reload();
  await expect.poll(titleTop).toBeCloseTo(left, -1);

  await button(page, "Mark complete").click();
  await button(page, "Back to the course").click();
  await lesson.click();
  await expect(title).toBeInViewport();
});
