import { clockIn } from "@devotional/almanac";
import fc from "fast-check";
import { expect, it } from "vitest";
import { type Completion, dueDevotion, isCompleted } from "./occasion";
import { streakOn } from "./streak";

const HOUR = 3_600_000;
const START = Date.parse("2027-01-01T00:00Z");
const END = Date.parse("2030-01-01T00:00Z");

const ZONES = [
  "America/Los_Angeles",
  "Australia/Sydney",
  "Europe/London",
  "Pacific/Auckland",
  "Pacific/Honolulu",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
];

// The model shares no code with the app: it reads clocks from Intl, and walks forwards.
const FACES = new Map(
  ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat("sv-SE", {
      timeZone,
      dateStyle: "short",
      timeStyle: "short",
    }),
  ])
);

function modelClock(instant, zone) {
  const wall = Date.parse(`${FACES.get(zone).format(instant)}Z`);
  const hours = (wall - START) / HOUR;
  const offset = (wall - instant) / HOUR;
  return { day: Math.floor(hours / 24), hour: (hours + 24) % 24, offset };
}

/** `diary` holds, for each day, the UTC offsets at which it was kept. */
function modelStreak(diary, now) {
  let count = 0;
  let bridged = false;
  const open = now.hour < 3 ? now.day - 1 : now.day;
  for (let day = -2; day <= now.day + 1; day += 1) {
    if (diary.has(day)) {
      count += 1;
    } else if (day < open) {
      const next = diary.get(day + 1) ?? (day + 1 === open ? [now.offset] : []);
      bridged = (diary.get(day - 1) ?? []).some((from) =>
        next.some((to) => to - from >= 8)
      );
      count = bridged ? count : 0;
    }
  }
  return { count, bridged };
}

const percent = fc.noBias(fc.nat(99));

/** Each time that the app is opened, and what happened since the last. */
const opening = fc.record({
  quarterHours: fc.noBias(fc.integer({ min: 16, max: 80 })),
  travel: percent,
  destination: fc.noBias(fc.constantFrom(...ZONES)),
  restart: percent,
  prayer: percent,
});

function* threeYears(seed) {
  let instant = START;
  let [zone] = ZONES;
  for (const step of fc.sample(opening, { seed, numRuns: 3000 })) {
    instant += (step.quarterHours * HOUR) / 4;
    if (step.travel < 10) {
      zone = step.destination;
    }
    if (instant >= END) {
      return;
    }
    yield {
      instant,
      zone,
      restarts: step.restart < 10,
      prays: step.prayer < 90,
    };
  }
  throw new Error("The simulation ended early");
}

const shuffled = (logs, seed) =>
  fc.sample(fc.shuffledSubarray(logs, { minLength: logs.length }), {
    seed,
    numRuns: 1,
  })[0];

/** Someone who takes last night's Evening when Today offers it. */
function prayInApp(logs, clock) {
  const times = { morningTime: "06:00", eveningTime: "20:00" };
  const { date } = dueDevotion({ ...times, logs, clock }) ?? clock;
  const occasion =
    date < clock.date || clock.time >= "15:00" ? "evening" : "morning";
  if (!isCompleted({ logs, date, occasion })) {
    const { utcOffsetMinutes } = clock;
    logs.push({ localDate: date, occasion, utcOffsetMinutes });
  }
}

function prayInModel({ diary, done }, now) {
  const isLate = now.hour < 3 && !done.has(`${now.day - 1} true`);
  const day = isLate ? now.day - 1 : now.day;
  const devotion = `${day} ${isLate || now.hour >= 15}`;
  if (!done.has(devotion)) {
    done.add(devotion);
    diary.set(day, [...(diary.get(day) ?? []), now.offset]);
  }
}

it.each([1817, 1863])(
  "agrees with a plain model through three years of use (seed %i)",
  (seed) => {
    const model = { diary: new Map(), done: new Set() };
    const met: { count: number; bridged: boolean; isAhead: boolean }[] = [];
    let logs: Completion[] = [];

    for (const { instant, zone, restarts, prays } of threeYears(seed)) {
      const clock = clockIn({ instant: new Date(instant), zone });
      const now = modelClock(instant, zone);
      if (restarts) {
        logs = shuffled(logs, instant / 1000);
      }
      if (prays) {
        prayInApp(logs, clock);
        prayInModel(model, now);
      }
      const { date: today, time, utcOffsetMinutes } = clock;
      const expected = modelStreak(model.diary, now);
      expect(
        streakOn({ logs, today, time, utcOffsetMinutes }).count,
        `${today} ${time} in ${zone}`
      ).toBe(expected.count);
      met.push({ ...expected, isAhead: model.diary.has(now.day + 1) });
    }

    // The run met the cases that it exists for.
    expect(met.some(({ bridged }) => bridged)).toBe(true);
    expect(met.some(({ isAhead }) => isAhead)).toBe(true);
    expect(met.slice(10).some(({ count }) => count === 0)).toBe(true);
    expect(met.some(({ count }) => count > 19)).toBe(true);
  },
  120_000
);
