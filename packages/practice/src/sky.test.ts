import { expect, it } from "vitest";
import { skyAt } from "./sky";
import { at, LONDON, TROMSO } from "./test/places";

const SYDNEY = { lat: -33.87, lon: 151.21, zone: "Australia/Sydney" };

function phasesFrom(midnight, place) {
  const phases = Array.from({ length: 96 }, (_, quarter) => {
    const instant = new Date(Date.parse(midnight) + quarter * 900_000);
    return skyAt(at(instant.toISOString(), place)).phase;
  });
  return phases.filter((phase, index) => phase !== phases[index - 1]);
}

it.each([
  ["London", "2027-01-06T00:00Z", LONDON],
  ["Sydney", "2027-01-06T00:00+11:00", SYDNEY],
  ["no place", "2027-01-06T00:00Z", null],
])("passes through dawn, day and dusk with %s", (_name, midnight, place) => {
  expect(phasesFrom(midnight, place).join(" ")).toBe(
    "night dawn day dusk night"
  );
});

it("has no day in a polar winter, and no night in its summer", () => {
  expect(phasesFrom("2026-12-21T00:00+01:00", TROMSO)).not.toContain("day");
  expect(phasesFrom("2027-06-21T00:00+02:00", TROMSO)).not.toContain("night");
});

it("follows the real sun only of a place on the phone's clock", () => {
  const phaseIn = (place) =>
    skyAt(at("2027-01-06T16:00Z", place, LONDON.zone)).phase;
  expect(phaseIn(LONDON)).toBe("dusk");
  expect(phaseIn(SYDNEY)).toBe("day");
  expect(phaseIn(null)).toBe("day");
});
