import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { button, onboard } from "./support/steps";
import { test } from "./support/test";

const PATHS = [
  "/",
  "/devotion/morning",
  "/qiblih",
  "/qiblih/prayers",
  "/library",
  "/library/gleanings",
  "/read?paragraphId=gleanings.5.2",
  "/calendar",
  "/calendar/2027-03-21",
  "/print/184",
  "/study",
  "/study/fire-tablet",
  "/journal",
  "/entry",
  "/settings",
  "/settings/place",
  "/settings/about",
];

async function settled(page: Page) {
  await page.getByRole("heading").first().waitFor();
  await expect(
    page.getByRole("progressbar", { name: "Loading", exact: true })
  ).toHaveCount(0);
}

/** Collects what `inspect` finds on onboarding and then on every other screen. */
async function onEveryScreen(page: Page, inspect: () => Promise<string[]>) {
  const found: string[] = [];
  const look = async (where: string) => {
    await settled(page);
    found.push(...(await inspect()).map((fault) => `${where}: ${fault}`));
  };
  await page.goto("/");
  for (const step of ["Continue", "Skip", "Begin"]) {
    await button(page, step).waitFor();
    await look(`onboarding (${step})`);
    await button(page, step).click();
  }
  await page.getByRole("tab", { name: "Today" }).waitFor();
  for (const path of PATHS) {
    await page.goto(path);
    await look(path);
  }
  await page.goto("/study/fire-tablet");
  await button(page, "Begin the course").click();
  await button(page, "Mark complete").waitFor();
  await look("lesson");
  return found;
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    const found = await onEveryScreen(page, async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      return violations.map(
        ({ id, nodes }) => `${id} ${nodes[0]?.html.slice(0, 160)}`
      );
    });
    expect(found).toEqual([]);
  });
}

test("at 320 pt and 200% text, no text leaves the screen", async ({ page }) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addInitScript(() =>
    addEventListener("DOMContentLoaded", () => {
      document.documentElement.style.fontSize = "200%";
    })
  );
  const found = await onEveryScreen(page, () =>
    page.evaluate(() =>
      [...document.querySelectorAll("[dir=auto], input, select")]
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < -1 || right > innerWidth + 1;
        })
        .map((element) => element.textContent?.slice(0, 40) ?? "")
    )
  );
  expect(found).toEqual([]);

  await page.goto("/devotion/morning");
  await button(page, "Mark complete").click();
  await button(page, "Back to Today").click();
  for (const name of ["Library", "Calendar", "Study", "Journal", "Today"]) {
    await page.getByRole("tab", { name }).click();
    await expect(
      page.getByRole("tab", { name, selected: true })
    ).toBeInViewport();
  }
});

test("a devotion and the tabs work by keyboard alone", async ({ page }) => {
  const tabTo = async (control: ReturnType<typeof button>) => {
    await control.waitFor();
    for (let presses = 0; presses < 40; presses += 1) {
      if (await control.evaluate((node) => node === document.activeElement)) {
        break;
      }
      await page.keyboard.press("Tab");
    }
    await expect(control).toBeFocused();
    await page.keyboard.press("Enter");
  };
  await onboard(page, { at: "2027-01-06T07:00:00Z" });
  await tabTo(button(page, /^Morning/));
  await tabTo(button(page, "Mark complete"));
  await tabTo(button(page, "Back to Today"));
  await expect(page.getByLabel("Streak: 1 day")).toBeVisible();
  await tabTo(page.getByRole("tab", { name: "Study" }));
  await expect(page.getByRole("heading", { name: "Study" })).toBeVisible();
});
