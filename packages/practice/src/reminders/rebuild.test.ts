import { clockIn } from "@devotional/almanac";
import { describe, expect, it, vi } from "vitest";
import { createMemoryScheduler } from "./memory-scheduler";
import { createRebuilder } from "./rebuild";
import { CHICAGO, contextOf } from "./test/context";

const FEASTS = ["remindFeasts"];
const MORNING = ["remindMorning"];
const PRAYED = [{ localDate: "2027-01-06", occasion: "morning" }];

/** One run of the app. Pass the last run's scheduler to relaunch. */
function launch(scheduler = createMemoryScheduler("granted")) {
  const record = vi.fn(() => Promise.resolve());
  const log = vi.fn();
  const schedule = vi.spyOn(scheduler, "schedule");
  const rebuild = createRebuilder({ scheduler, record, log });
  const open = (changes) => {
    schedule.mockClear();
    return rebuild(() => contextOf(changes));
  };
  return { scheduler, schedule, record, log, open };
}

const dueOn = ({ pending }, day) => pending.filter(({ date }) => date === day);

describe("rebuilding", () => {
  it("keeps the same clock times, once each, from Chicago to London", async () => {
    const { scheduler, open } = launch();
    const clocksIn = (zone) =>
      scheduler.pending
        .map(({ fireAt, title }) => {
          const { date, time } = clockIn({ instant: fireAt, zone });
          return `${date} ${time} ${title}`;
        })
        .sort();
    await open({ place: null });
    const inChicago = clocksIn(CHICAGO.zone);
    await open({ place: null, zone: "Europe/London" });
    expect(clocksIn("Europe/London")).toEqual(inChicago);
    expect(inChicago).toHaveLength(64);
  });

  it("schedules nothing again while nothing changes, for days", async () => {
    const { schedule, open } = launch();
    await open();
    await open({ at: "2027-01-10T04:00Z" });
    expect(schedule).not.toHaveBeenCalled();
  });

  it("schedules everything at launch, since a force-stop clears Android's alarms", async () => {
    const first = launch();
    await first.open();
    const { schedule, open } = launch(first.scheduler);
    await open();
    expect(schedule).toHaveBeenCalledTimes(64);
  });

  it("drops a Feast that passed while the phone was off, and adds one", async () => {
    const { scheduler, schedule, record, open } = launch();
    await open({ on: FEASTS });
    await open({ on: FEASTS, at: "2027-01-20T15:00Z" });
    expect(scheduler.pending[0].date).toBe("2027-02-06");
    expect(schedule).toHaveBeenCalledOnce();
    expect(record).toHaveBeenLastCalledWith(scheduler.pending);
  });

  it("keeps the Fast's reminder at its place's sunrise when the phone changes zone", async () => {
    const { scheduler, open } = launch();
    await open({ on: ["remindFast"] });
    await open({ on: ["remindFast"], zone: "America/New_York" });
    expect(dueOn(scheduler, "2027-03-14")).toMatchObject([{ time: "06:34" }]);
  });

  it("brings weekly reminders back when a wrong clock is put right", async () => {
    const { scheduler, open } = launch();
    await open({ on: MORNING, at: "2037-01-06T15:00Z" });
    await open({ on: MORNING });
    expect(dueOn(scheduler, "2027-01-07")).toHaveLength(1);
  });

  it("rewords what a 12-hour clock changes", async () => {
    const { scheduler, open } = launch();
    await open({ on: ["remindFast"] });
    await open({ on: ["remindFast"], hourCycle: 12 });
    expect(
      scheduler.pending.filter(({ body }) => body.includes("PM"))
    ).toHaveLength(19);
  });

  it("leaves only the last plan when rebuilds overlap", async () => {
    const { scheduler, open } = launch();
    await Promise.all([open(), open(), open({ on: MORNING })]);
    expect(scheduler.pending.map(({ title }) => title)).toEqual(
      new Array(7).fill("Morning")
    );
  });

  it.each(["denied", "undetermined", "unavailable"])(
    "schedules nothing when permission is %s",
    async (permission) => {
      const { schedule, record, open } = launch(
        createMemoryScheduler(permission)
      );
      expect(await open()).toEqual({ hasFailed: false, unscheduled: [] });
      expect(schedule).not.toHaveBeenCalled();
      expect(record).toHaveBeenLastCalledWith([]);
    }
  );
});

describe("a reminder that Android has yet to deliver", () => {
  it.each([
    ["a Feast's", { on: FEASTS }, "2027-01-19T00:40Z", "2027-01-18"],
    ["a weekly one", { on: MORNING }, "2027-01-07T12:40Z", "2027-01-07"],
    [
      "a single one",
      { on: MORNING, logs: PRAYED },
      "2027-01-13T12:40Z",
      "2027-01-13",
    ],
  ])("survives a return and a launch: %s", async (_, context, at, day) => {
    const { scheduler, open } = launch();
    await open({ ...context, at: "2027-01-06T11:40Z" });
    await open({ ...context, at });
    await launch(scheduler).open({ ...context, at });
    expect(dueOn(scheduler, day)).toHaveLength(1);
  });

  it.each([
    ["its devotion is done", { logs: PRAYED }],
    ["it is switched off", { on: [] }],
    ["its time is moved", { times: { morningTime: "06:15" } }],
  ])("is stopped when %s", async (_, change) => {
    const { scheduler, schedule, open } = launch();
    await open({ on: MORNING, at: "2027-01-06T11:00Z" });
    await open({ on: MORNING, at: "2027-01-06T12:20Z", ...change });
    expect(dueOn(scheduler, "2027-01-06")).toEqual([]);
    await open({ on: MORNING, at: "2027-01-06T12:30Z", ...change });
    expect(schedule).not.toHaveBeenCalled();
  });
});

describe("a failure", () => {
  it("of one reminder is logged, keeps the rest, and is tried again next time", async () => {
    const { scheduler, schedule, record, log, open } = launch();
    const error = new Error("Refused");
    schedule.mockRejectedValueOnce(error);
    expect(await open({ on: FEASTS })).toEqual({
      hasFailed: true,
      unscheduled: [],
    });
    expect(log.mock.calls).toEqual([[error]]);
    expect(record.mock.lastCall[0]).toHaveLength(59);
    expect(await open({ on: FEASTS })).toMatchObject({ hasFailed: false });
    expect(scheduler.pending).toHaveLength(60);
  });

  it("of a whole kind names it, and loses none of the others", async () => {
    const { scheduler, schedule, open } = launch();
    await open({ on: MORNING });
    schedule.mockRejectedValue(new Error("Closed"));
    const { unscheduled } = await open({ on: [...MORNING, ...FEASTS] });
    expect(unscheduled.map(({ setting }) => setting)).toEqual(FEASTS);
    expect(scheduler.pending).toHaveLength(7);
  });

  it("to plan keeps the old reminders", async () => {
    const { scheduler, log, open } = launch();
    await open();
    await open({ zone: "Middle/Earth" });
    expect(log).toHaveBeenCalledOnce();
    expect(scheduler.pending).toHaveLength(64);
  });
});
