import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { button, chooseCity, onboard } from "./support/steps";
import { test } from "./support/test";

const at = "2027-01-06T22:00:00Z";

const dial = (page: Page) => page.getByRole("img", { name: "Compass dial" });
const advice = (page: Page) =>
  page.getByRole("status").filter({ hasText: /Turn|Facing/ });

async function openCompass(page: Page) {
  await button(page, /Qiblih/).click();
  await page.getByRole("heading", { name: "Qiblih" }).waitFor();
}

/** The page starts listening a moment after it shows, so an event is repeated until it is heard. */
const untilHeard = (page: Page, send: () => Promise<unknown>) =>
  expect
    .poll(async () => {
      await send();
      return advice(page).count();
    })
    .toBe(1);

/** Holds a phone flat with its top edge at a magnetic heading. */
const point = (page: Page, magnetic: number) =>
  untilHeard(page, () =>
    page.evaluate(
      (alpha) => {
        const init = { alpha, beta: 0, gamma: 0, absolute: true };
        window.dispatchEvent(
          new DeviceOrientationEvent("deviceorientationabsolute", init)
        );
      },
      (720 - magnetic) % 360
    )
  );

/** Where the needle is really drawn: the mean direction of its blue or green, clockwise from the top. */
async function needleAngle(page: Page) {
  const picture = await dial(page).screenshot();
  return page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const { width } = image;
      const context = new OffscreenCanvas(width, width).getContext("2d");
      context?.drawImage(image, 0, 0);
      const pixels = context?.getImageData(0, 0, width, width).data ?? [];
      let [right, up] = [0, 0];
      for (let pixel = 0; pixel < width * width; pixel += 1) {
        const x = (pixel % width) + 0.5 - width / 2;
        const y = width / 2 - Math.floor(pixel / width) - 0.5;
        const [red, green, blue] = pixels.slice(pixel * 4, pixel * 4 + 3);
        const reach = Math.hypot(x, y) / width;
        if (reach > 0.15 && reach < 0.3 && Math.max(green, blue) - red > 50) {
          right += x;
          up += y;
        }
      }
      return right === 0 && up === 0
        ? Number.NaN
        : (Math.atan2(right, up) * 180) / Math.PI;
    },
    [...picture]
  );
}

async function expectNeedle(page: Page, degrees: number) {
  await expect
    .poll(async () => Math.abs((await needleAngle(page)) - degrees))
    .toBeLessThan(1);
}

test.describe("in Auckland", () => {
  // A mobile page turns with its viewport. An orientation set through a DevTools session
  // of our own would be undone by the next screenshot.
  test.use({ timezoneId: "Pacific/Auckland", isMobile: true });

  test("with location refused, a magnetic heading of 255.1° faces the Qiblih", async ({
    page,
  }) => {
    const heavy: string[] = [];
    page.on("request", (request) => {
      heavy.push(...(/canvaskit|Dial|Globe/.exec(request.url()) ?? []));
    });
    await onboard(page, { at, coordinates: "-36.85, 174.76" });
    expect(heavy).toEqual([]);

    await openCompass(page);
    await point(page, 255.1);
    await expect(page.getByText("275°", { exact: true })).toBeVisible();
    await expect(page.getByText(/16,33[89] km/)).toBeVisible();
    await expect(advice(page)).toHaveText("Facing the Qiblih");
    await expectNeedle(page, 0);
    await expect(page.getByText("Set a hand compass to 255°")).toBeVisible();
    await expect(
      page.getByRole("img", { name: /globe/ }).locator("svg")
    ).toBeVisible();
    expect(new Set(heavy)).toEqual(new Set(["canvaskit", "Dial", "Globe"]));
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });

  test("turned to landscape, the needle points to the same place in the room", async ({
    page,
  }) => {
    await onboard(page, { at, coordinates: "-36.85, 174.76" });
    await openCompass(page);
    await point(page, 215.1);
    await expectNeedle(page, 40);

    // The user stays put and turns the phone anticlockwise, and the page turns back upright.
    await point(page, 215.1 - 90);
    await expectNeedle(page, 130);
    await page.setViewportSize({ width: 844, height: 390 });
    await expectNeedle(page, 40);
    await expect(advice(page)).toHaveText("Turn right 40°");
  });
});

test.describe("in Anchorage", () => {
  test.use({ timezoneId: "America/Anchorage" });

  test("the needle crosses north by a few degrees, and nothing reads 360", async ({
    page,
  }) => {
    const [bearing, declination] = [355.8, 13.9];
    await onboard(page, { at, city: "Anchorage" });
    await openCompass(page);
    for (const [heading, shown] of [
      [354, 354],
      [358, 358],
      [359.7, 0],
      [2, 2],
      [358, 358],
    ]) {
      await point(page, heading - declination);
      if (heading !== 354) {
        // Caught on its way: a needle that went the long way round would be far off.
        expect(Math.abs(await needleAngle(page))).toBeLessThan(10);
      }
      await expect(page.getByText(`Your heading is ${shown}°`)).toBeVisible();
      await expectNeedle(page, ((bearing - heading + 180) % 360) - 180);
      await expect(page.getByText("360°")).toHaveCount(0);
    }
  });
});

test.describe("in Chicago", () => {
  test.use({ timezoneId: "America/Chicago", locale: "en-US" });

  test("with no sensor there is an explanation, the bearing, the sun and no needle", async ({
    page,
  }) => {
    await onboard(page, { at: "2027-01-06T18:00:00Z", city: "Chicago" });
    await openCompass(page);
    await expect(page.getByText("No compass on this device")).toBeVisible();
    await expect(dial(page)).toHaveCount(0);
    await expect(page.getByText("45°", { exact: true })).toBeVisible();
    await expect(page.getByText(/9,8[45]\d km/)).toBeVisible();
    await expect(page.getByText(/6,1\d\d miles to Bahjí/)).toBeVisible();
    await expect(
      page.getByText("The Qiblih is 136° to the left of the sun")
    ).toBeVisible();
  });
});

test("with no place it offers the cities, then shows a bearing, a distance and the prayers", async ({
  page,
}) => {
  await onboard(page, { at });
  await openCompass(page);
  await expect(page.getByText("The compass needs your place")).toBeVisible();
  await chooseCity(page, "London");
  await expect(page.getByText("112°", { exact: true })).toBeVisible();
  await expect(page.getByText(/3,50\d km/)).toBeVisible();

  await button(page, /Obligatory Prayers/).click();
  await page.getByRole("radio", { name: "Medium" }).click();
  await expect(page.getByText(/^Whoso wisheth/)).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test("Safari's compass is asked for inside a tap, and doubted when Safari doubts it", async ({
  page,
}) => {
  await page.addInitScript(() => {
    let isGranted = false;
    Object.assign(DeviceOrientationEvent, {
      requestPermission() {
        const tapped = (window.event?.target as Element | undefined)
          ?.textContent;
        isGranted ||= tapped === "Allow the compass";
        return isGranted
          ? Promise.resolve("granted")
          : Promise.reject(new Error("Needs a tap"));
      },
    });
  });
  const report = (webkitCompassAccuracy: number) =>
    page.evaluate(
      (fields) => {
        const event = new DeviceOrientationEvent("deviceorientation", {
          alpha: 17,
          beta: 20,
          gamma: 0,
        });
        window.dispatchEvent(Object.assign(event, fields));
      },
      { webkitCompassHeading: 150.6, webkitCompassAccuracy }
    );
  await onboard(page, { at, city: "London" });
  await openCompass(page);
  await button(page, "Allow the compass").click();
  await untilHeard(page, () => report(10));
  await expect(advice(page)).toHaveText("Turn left 40°");
  await report(45);
  await expect(page.getByText("Magnetic interference")).toBeVisible();
});

/** Sends Chrome's two events for each 5° of a turn, with the compass out by `error` degrees at most. */
const turnRound = (page: Page, error: number) =>
  page.evaluate(async (most) => {
    for (let turned = 0; turned <= 360; turned += 5) {
      const relative = (360 - turned) % 360;
      const absolute = relative + most * Math.sin((turned * Math.PI) / 180);
      dispatchEvent(
        new DeviceOrientationEvent("deviceorientation", { alpha: relative })
      );
      dispatchEvent(
        new DeviceOrientationEvent("deviceorientationabsolute", {
          alpha: absolute,
        })
      );
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }, error);

test("a compass that parts from the gyroscope is doubted until a turn agrees, and the prayer's button never moves", async ({
  page,
}) => {
  const prayer = button(page, /Obligatory Prayers|Begin the prayer/);
  await onboard(page, { at, city: "London" });
  await openCompass(page);
  await point(page, 0);
  const box = await prayer.boundingBox();

  await turnRound(page, 50);
  await expect(
    page.getByText(/Magnetic interference|did not help/)
  ).toBeVisible();
  expect(await prayer.boundingBox()).toEqual(box);
  await turnRound(page, 0);
  await expect(page.getByText("The turn worked.")).toBeVisible();

  await button(page, "Back").click();
  await openCompass(page);
  await point(page, 111);
  await expect(prayer).toHaveText("Begin the prayer");
  expect(await prayer.boundingBox()).toEqual(box);
  await prayer.click();
  await expect(page.getByRole("radio", { name: "Medium" })).toBeVisible();
});

test("opening and closing the compass leaves no nodes or listeners behind", async ({
  page,
}) => {
  await onboard(page, { at, city: "London" });
  const devTools = await page.context().newCDPSession(page);
  async function countAfter(openings: number) {
    for (let opening = 0; opening < openings; opening += 1) {
      await openCompass(page);
      await point(page, 70.6);
      await expectNeedle(page, 40);
      await button(page, "Back").click();
    }
    await button(page, /Qiblih/).click({ trial: true });
    await devTools.send("HeapProfiler.collectGarbage");
    return devTools.send("Memory.getDOMCounters");
  }
  const before = await countAfter(2);
  const after = await countAfter(3);
  expect(after.nodes - before.nodes).toBeLessThan(50);
  expect(after.jsEventListeners - before.jsEventListeners).toBeLessThan(3);
});
