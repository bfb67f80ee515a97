import type { PlanSlot } from "@devotional/library";
import { beforeAll, describe, expect, it } from "vitest";
import { loadCorpus } from "../../sources/load-corpus";
import { parsePool, readPools } from "../pools";
import type { Plan } from "../schedule";
import { resolvePools, type Selection } from "../selections";
import { makePlan } from "../write-plan";
import { checkPlan } from "./check-plan";

const corpus = loadCorpus("starter");
/** 182 has five days of Ayyám-i-Há and 183 has four. */
const YEARS = [182, 183, 184];
let plan: Plan;

beforeAll(() => {
  plan = makePlan(corpus, readPools());
}, 120_000);

type Change = [day: string, slot: PlanSlot, text: Selection | undefined];

const line = (text: string) =>
  resolvePools(corpus, parsePool({ name: "test", text }))[0];
const at = (day: string, slot: PlanSlot) => plan.get(day)?.get(slot);

function faultsAfter(...changes: Change[]) {
  const changed = new Map([...plan].map(([day, all]) => [day, new Map(all)]));
  for (const [day, slot, text] of changes) {
    if (text) {
      changed.get(day)?.set(slot, text);
    } else {
      changed.get(day)?.delete(slot);
    }
  }
  return checkPlan(changed, corpus, YEARS).join("\n");
}

describe("the checker", { timeout: 30_000 }, () => {
  it("passes the scheduler's plan", () => {
    expect(faultsAfter()).toBe("");
  });

  it("finds an empty slot on the fifth day of Ayyám-i-Há", () => {
    expect(faultsAfter(["346", "passage", undefined])).toBe(
      "2026-03-01: no passage"
    );
  });

  it.each([
    ["prayers-meditations.169", "morning", "for the dead"],
    ["prayers-meditations.181", "evening", "obligatory"],
    ["prayers-meditations.7", "morning", "of the Fast"],
    ["prayers-meditations.158", "evening", "for the morning"],
    ["prayers-meditations.171", "morning", "for the evening"],
  ] as const)(
    "refuses %s in the %s: it is %s, whatever its tags",
    (id, occasion) => {
      const otherHour = occasion === "morning" ? "evening" : "morning";
      const prayer = line(`${id} prayer mercy ${otherHour}`);
      const mistagged = prayer && { ...prayer, occasions: [occasion] };

      expect(faultsAfter(["100", `${occasion}.prayer`, mistagged])).toContain(
        `${id} is not a prayer for this ${occasion}`
      );
    }
  );

  it("refuses part of a prayer", () => {
    const part = line("prayers-meditations.2.1 prayer light");
    expect(faultsAfter(["100", "morning.prayer", part])).toContain(
      "is not a whole prayer"
    );
  });

  it("finds texts that are too long or too short", () => {
    const long = line("gleanings.81.1:2-21 reading eternity");
    const short = line("hidden-words.arabic-1 reading virtue");
    const faults = faultsAfter(
      ["100", "passage", long],
      ["101", "morning.quote", long],
      ["101", "morning.reading", line("gleanings.26.3 reading praise")],
      ["101", "morning.prayer", line("prayers-meditations.2 prayer light")],
      ["200", "evening.quote", line("hidden-words.arabic-16 quote love")],
      ["200", "evening.reading", short],
      ["200", "evening.prayer", line("prayers-meditations.170 prayer love")]
    );

    expect(faults).toContain("the passage gleanings.81.1:2-21 is too long");
    expect(faults).toContain(
      "the morning quote gleanings.81.1:2-21 is too long"
    );
    expect(faults).toContain("is no longer than its quote");
    expect(faults).toMatch(/the morning devotion has 1\d{3} words/);
    expect(faults).toMatch(/the evening devotion has 1\d{2} words/);
  });

  it("finds a devotion with no words of a Manifestation", () => {
    const slots = [
      "evening.quote",
      "evening.reading",
      "evening.prayer",
    ] as const;
    const changes = slots.map((slot): Change => {
      const text = at("100", slot);
      return [
        "100",
        slot,
        text && { ...text, piece: { ...text.piece, author: "Another" } },
      ];
    });

    expect(faultsAfter(...changes)).toContain("has no words of Bahá’u’lláh");
  });

  it("finds an excerpt on the day of the reading that holds it", () => {
    expect(
      faultsAfter(
        ["100", "passage", line("gleanings.5.2:1 passage love")],
        ["100", "evening.reading", line("gleanings.5.1-2 reading love")]
      )
    ).toContain("gleanings.5.2:1 repeats the evening.reading gleanings.5.1-2");
  });

  it("finds a morning's text again on the Evening of the same date", () => {
    const quote = at("100", "passage");
    expect(faultsAfter(["101", "evening.quote", quote])).toContain(
      `the evening.quote ${quote?.reference} repeats the passage`
    );
  });

  it.each([
    ["declaration-of-the-bab", "65"],
    ["19", "20"],
    ["365", "naw-ruz"],
  ])("finds the Evening of day %s a night late", (day, next) => {
    const reading = at(day, "evening.reading");
    expect(faultsAfter([next, "evening.reading", reading])).toContain(
      `the evening.reading ${reading?.reference} is out of season`
    );
  });

  it("keeps a Feast to its own texts, on its month's name", () => {
    const faults = faultsAfter(
      ["76", "passage", line("hidden-words.arabic-22 passage light feast-5")],
      ["76", "evening.prayer", at("150", "morning.prayer")]
    );

    expect(faults).toContain("does not speak of its month's name");
    expect(faults).toContain("is not one of the texts for feast-5");
  });

  it("finds the portions of a Fast prayer out of order", () => {
    expect(
      faultsAfter(
        ["348", "morning.reading", at("349", "morning.reading")],
        ["349", "morning.reading", at("348", "morning.reading")]
      )
    ).toContain("177.1-2 after prayers-meditations.177.3-4");
  });

  it("finds a best-loved text that only the longer years show", () => {
    const reference = "hidden-words.arabic-27";
    const removals = [...plan].flatMap(([day, pieces]) =>
      [...pieces]
        .filter(([, text]) => text.reference === reference)
        .map(([slot]): Change => [day, slot, undefined])
    );
    const quote = line(`${reference} quote speech`);

    expect(faultsAfter(...removals, ["346", "morning.quote", quote])).toContain(
      `the year from 2026-03-21: ${reference} (best loved) comes 0 times`
    );
  });

  it("lets an evening prayer return after 19 days, and no sooner", () => {
    const prayer = line("prayers-meditations.23 prayer mercy evening");
    const after = (days: number) =>
      faultsAfter(
        ["100", "evening.prayer", prayer],
        [String(100 + days), "evening.prayer", prayer]
      );

    expect(after(18)).toContain("prayers-meditations.23 repeats");
    expect(after(19)).not.toContain("prayers-meditations.23 repeats");
  });

  it("finds a repeat across the turn of the year", () => {
    expect(
      faultsAfter(["1", "morning.reading", at("341", "evening.reading")])
    ).toMatch(/-03-22: the morning.reading \S+ repeats the evening.reading/);
  });

  it("finds a repeat that only a moving Birthday brings", () => {
    const quote = at("birth-of-the-bab", "morning.quote");
    expect(
      faultsAfter(["240", "evening.quote", quote && { ...quote, seasons: [] }])
    ).toMatch(/the evening.quote \S+ repeats the morning.quote/);
  });

  it("keeps a season's texts in it, and ordinary ones off a Holy Day", () => {
    const faults = faultsAfter(
      ["100", "passage", at("350", "passage")],
      ["naw-ruz", "evening.prayer", at("150", "evening.prayer")]
    );

    expect(faults).toContain("is out of season");
    expect(faults).toContain("is not one of the texts for naw-ruz");
  });

  it("finds a devotion with no theme, and a month that strays from its name", () => {
    const ofLight = Array.from({ length: 19 }, (_, day) => String(76 + day));
    const changes = ofLight.flatMap((day) =>
      [...(plan.get(day) ?? [])].map(
        ([slot, text]): Change => [
          day,
          slot,
          { ...text, themes: [slot.endsWith("prayer") ? "tests" : "justice"] },
        ]
      )
    );
    const faults = faultsAfter(...changes);

    expect(faults).toContain("the morning lacks a theme");
    expect(faults).toContain("month 5: only 0 of 126 texts are on light");
  });
});
