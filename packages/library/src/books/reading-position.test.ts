import fc from "fast-check";
import { expect, it } from "vitest";
import { matchOffset, shouldSavePosition } from "./reading-position";

const line = { index: 4, depth: 0.5 };
const EARLIER = { index: 4, depth: 0.2 };
const LATER = { index: 4, depth: 0.8 };

it.each([
  ["resume", LATER, -2, true],
  ["contents", null, 0, true],
  ["contents", "elsewhere", 0.2, false],
  ["contents", "elsewhere", 0.5, true],
  ["contents", LATER, 9, false],
  ["contents", EARLIER, 9, true],
  ["prayer-book", null, 9, false],
  ["visit", null, -2, false],
  ["visit", null, 0.5, true],
  ["visit", "elsewhere", 9, false],
  ["visit", EARLIER, 9, false],
])(
  "arriving by %s with the position %j, after %d screens, saves: %s",
  (arrival, saved, screensRead, saves) => {
    expect(shouldSavePosition({ arrival, saved, line, screensRead })).toBe(
      saves
    );
  }
);

it("opens with any match in the upper half of the screen", () => {
  fc.assert(
    fc.property(
      fc.record({
        depth: fc.double({ min: 0, max: 1, noNaN: true }),
        paragraphHeight: fc.integer({ min: 48, max: 20_000 }),
        screenHeight: fc.integer({ min: 250, max: 1400 }),
      }),
      (view) => {
        const shownAt = view.depth * view.paragraphHeight - matchOffset(view);
        expect(shownAt).toBeGreaterThanOrEqual(0);
        expect(shownAt).toBeLessThanOrEqual(view.screenHeight / 2);
      }
    ),
    { seed: 19 }
  );
});
