import { expect } from "@playwright/test";
import { button, onboard } from "./support/steps";
import { test } from "./support/test";

test("a prayer for healing is three taps from Today", async ({ page }) => {
  await onboard(page, { at: "2027-01-06T07:00:00Z" });
  await button(page, /^Prayer book/).click();
  await expect(button(page, "Healing")).toBeInViewport();
  await button(page, "Healing").click();
  const row = page.getByTestId("prayer").first();
  const [firstLine = ""] = (await row.innerText()).split("…");
  await row.click();
  await expect(page.getByTestId(/^paragraph-/).first()).toContainText(
    firstLine
  );
  await expect(page.locator("[aria-current=location]")).toHaveCount(0);
});
