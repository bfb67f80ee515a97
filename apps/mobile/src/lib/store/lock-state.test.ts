import fc from "fast-check";
import { nextLockState, SHUT, viewOf } from "./lock-state";

const goes = (presence, at = 0) => ({ type: "presence", presence, at });
const opens = { type: "prompt-opened" };
const closes = (result, at = 0) => ({ type: "prompt-closed", result, at });
const flag = (isOn) => ({ type: "flag", isOn });
const unlocks = [opens, closes("passed")];

const accessAfter = (events, settingsFlag = true) =>
  viewOf(events.reduce(nextLockState, SHUT), settingsFlag).access;

describe("the journal's lock", () => {
  it("is off only once both flags are known to be", () => {
    expect(accessAfter([], false)).toBe("checking");
    expect(accessAfter([flag(true)], false)).toBe("locked");
    expect(accessAfter([flag(false)], true)).toBe("locked");
    expect(accessAfter([flag(false), goes("background")], false)).toBe("open");
  });

  it.each([
    ["open", "a passed prompt", unlocks],
    ["locked", "a cancelled prompt", [opens, closes("refused")]],
    ["covered", "the app switcher opens", [...unlocks, goes("inactive")]],
    ["open", "a glance away", [...unlocks, goes("inactive"), goes("active")]],
    [
      "locked",
      "the background",
      [...unlocks, goes("background"), goes("active")],
    ],
    [
      "open",
      "Face ID",
      [opens, goes("inactive"), closes("passed"), goes("active")],
    ],
    [
      "open",
      "Android's passcode screen",
      [opens, goes("background"), closes("passed", 9000), goes("active", 9100)],
    ],
    [
      "locked",
      "leaving just as the prompt passes",
      [opens, goes("background"), closes("passed"), goes("active", 60_000)],
    ],
  ])("is %s after %s", (access, _, events) => {
    expect(accessAfter(events)).toBe(access);
  });

  it("never opens without a passed prompt", () => {
    const event = fc.constantFrom(
      goes("active"),
      goes("inactive"),
      goes("background"),
      opens,
      closes("refused"),
      flag(true),
      flag(false)
    );
    fc.assert(
      fc.property(fc.array(event), (events) => {
        expect(accessAfter([...unlocks, goes("background"), ...events])).toBe(
          "locked"
        );
      }),
      { seed: 9 }
    );
  });
});
