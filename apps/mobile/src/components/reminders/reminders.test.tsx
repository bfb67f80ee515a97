import { clockIn } from "@devotional/almanac";
import { listScheduledReminders, readSettings } from "@devotional/storage";
import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { keep } from "@/test/devotions";
import { LONDON, launch, press, resume, wait } from "@/test/launch";
import { deviceReminders, tapReminder } from "@/test/reminders";

const EVERYTHING = {
  remindFeasts: true,
  remindHolyDays: true,
  remindMorning: true,
  remindEvening: true,
  remindFast: true,
};

const switches = () => screen.getAllByRole("switch", { name: /^Every / });
const dated = () => deviceReminders.pending.filter(({ target }) => target.date);
const dueOn = (day) =>
  deviceReminders.pending
    .filter(({ date }) => date === day)
    .map(({ title }) => title)
    .sort();
const clocksIn = (zone) =>
  dated().map(({ id, fireAt }) => {
    const { date, time } = clockIn({ instant: fireAt, zone });
    return `${id} ${date} ${time}`;
  });

function launchAllowed(options) {
  deviceReminders.permission = "granted";
  return launch({ settings: EVERYTHING, ...options });
}

/** Returns the function that ends the refusal, and checks that it was logged. */
function refuseScheduling() {
  const error = new Error("Busy");
  const warn = jest.spyOn(console, "warn").mockReturnValue();
  const schedule = jest
    .spyOn(deviceReminders, "schedule")
    .mockRejectedValue(error);
  return () => {
    expect(warn).toHaveBeenCalledWith("Could not schedule reminders", error);
    schedule.mockRestore();
    warn.mockRestore();
  };
}

describe("the reminder switches", () => {
  it("are off, and ask nothing, until one is switched on", async () => {
    const { storage } = await launch({ link: "settings", settings: LONDON });
    expect(switches()).toHaveLength(5);
    for (const control of switches()) {
      expect(control).toBeEnabled();
      expect(control).not.toBeChecked();
    }
    expect(deviceReminders.requestPermission).not.toHaveBeenCalled();

    await press(/Every Feast/, "switch");
    expect(screen.getByRole("switch", { name: /Every Feast/ })).toBeChecked();
    expect(deviceReminders.pending).toHaveLength(60);
    expect((await listScheduledReminders(storage))[0]).toEqual({
      id: "feast-2027-01-19",
      kind: "feast",
      targetDate: "2027-01-19",
      fireAt: "2027-01-18T18:00:00.000Z",
    });

    await press(/Every Feast/, "switch");
    expect(deviceReminders.pending).toEqual([]);
    expect(await listScheduledReminders(storage)).toEqual([]);
  });

  it("acceptance 11: are disabled, with a link to system settings, when notifications are denied", async () => {
    deviceReminders.permission = "denied";
    await launch({ link: "settings", settings: EVERYTHING });
    expect(switches()).toHaveLength(5);
    for (const control of switches()) {
      expect(control).toBeDisabled();
    }
    expect(deviceReminders.pending).toEqual([]);
    await press(/Open system settings/, "link");
    expect(Linking.openSettings).toHaveBeenCalled();

    deviceReminders.permission = "granted";
    await resume({ at: "2027-01-06T07:01Z" });
    expect(switches()[0]).toBeEnabled();
    expect(deviceReminders.pending).toHaveLength(64);
  });

  it("stay off when the prompt is refused", async () => {
    deviceReminders.answer = "denied";
    const { storage } = await launch({ link: "settings" });
    await press(/Every morning/, "switch");
    expect((await readSettings(storage)).remindMorning).toBe(false);
    expect(screen.getByRole("link", { name: /system settings/ })).toBeVisible();
  });

  it("ask again on a new phone, where a backup has switched them on", async () => {
    await launch({ link: "settings", settings: { remindFeasts: true } });
    expect(
      screen.getByRole("switch", { name: /Every Feast/ })
    ).not.toBeChecked();
    await press(/Every Feast/, "switch");
    expect(deviceReminders.pending).toHaveLength(60);
  });

  it("on a day, change the setting for every day of its kind", async () => {
    const { storage } = await launch({ link: "calendar/2027-04-21" });
    expect(switches()).toHaveLength(1);
    expect(screen.getByText(/every day of this kind/)).toBeVisible();
    await press(/Every Holy Day/, "switch");
    expect((await readSettings(storage)).remindHolyDays).toBe(true);
    expect(deviceReminders.pending[0].title).toBe("Next week: Naw-Rúz");
  });

  it("offer the Fast's only once there is a place, for its sunrise", async () => {
    const name = /Every day of the Fast/;
    await launch({ link: "calendar/2027-03-14" });
    expect(screen.getByRole("switch", { name })).toBeDisabled();
    await launch({ link: "calendar/2027-03-14", settings: LONDON });
    await press(name, "switch");
    expect(deviceReminders.pending).toHaveLength(19);
    expect(deviceReminders.pending[0].body).toMatch(
      /^Tuesday 2 March in London: sunrise 06:4\d, sunset 17:4\d/
    );
  });

  it("go off again, and say so, when nothing could be scheduled", async () => {
    const { storage } = await launch({ link: "settings" });
    const recover = refuseScheduling();
    await press(/Every Feast/, "switch");
    await wait(100);
    recover();
    expect(screen.getByText(/Could not schedule that reminder/)).toBeVisible();
    expect(
      screen.getByRole("switch", { name: /Every Feast/ })
    ).not.toBeChecked();
    expect((await readSettings(storage)).remindFeasts).toBe(false);
  });
});

describe("pending reminders", () => {
  it("keep their clock times, once each, when set in Chicago and resumed in London", async () => {
    await launchAllowed({ zone: "America/Chicago" });
    const inChicago = clocksIn("America/Chicago");
    await resume({ at: "2027-01-07T09:00Z", zone: "Europe/London" });
    expect(inChicago).toHaveLength(50);
    expect(clocksIn("Europe/London")).toEqual(inChicago);
  });

  it("hold nothing past, nothing twice and at most 64 after the phone was off across a Feast", async () => {
    await launchAllowed();
    const { storage } = await launchAllowed({ at: "2027-01-20T07:00Z" });
    const ids = deviceReminders.pending.map(({ id }) => id);
    expect(ids).toHaveLength(64);
    expect(new Set(ids).size).toBe(64);
    expect(dated().filter(({ fireAt }) => fireAt <= new Date())).toEqual([]);
    expect((await listScheduledReminders(storage)).map(({ id }) => id)).toEqual(
      dated().map(({ id }) => id)
    );
  });

  it("are reported when they fail at launch, and tried again on return", async () => {
    const recover = refuseScheduling();
    await launchAllowed({ link: "settings" });
    recover();
    expect(screen.getByText(/Could not schedule your reminders/)).toBeVisible();
    expect(screen.getByText(/Some reminders could not/)).toBeVisible();
    await resume({ at: "2027-01-06T07:05Z" });
    expect(deviceReminders.pending).toHaveLength(64);
    expect(screen.queryByText(/Some reminders could not/)).toBeNull();
  });

  it("are left alone by a return with nothing changed", async () => {
    await launchAllowed({ settings: { ...EVERYTHING, ...LONDON } });
    const before = deviceReminders.pending;
    const schedule = jest.spyOn(deviceReminders, "schedule");
    await resume({ at: "2027-01-06T20:30Z" });
    await resume({ at: "2027-01-07T06:30Z" });
    expect(schedule).not.toHaveBeenCalled();
    expect(deviceReminders.pending).toEqual(before);
    schedule.mockRestore();
  });
});

describe("a devotion that is done", () => {
  it("silences that day's reminder, and Undo brings it back", async () => {
    await launchAllowed({ at: "2027-01-06T05:40Z", link: "devotion/morning" });
    expect(dueOn("2027-01-06")).toEqual(["Evening", "Morning"]);
    await press("Mark complete");
    expect(dueOn("2027-01-06")).toEqual(["Evening"]);
    expect(dueOn("2027-01-07")).toEqual(["Evening", "Morning"]);
    await wait();
    await press(/^Undo/);
    expect(dueOn("2027-01-06")).toEqual(["Evening", "Morning"]);
    expect(deviceReminders.pending).toHaveLength(64);
  });

  it("clears its reminder if that is showing, and no other", async () => {
    await launchAllowed({ at: "2027-01-06T06:20Z", link: "devotion/morning" });
    const feast = { target: { date: "2026-12-31" } };
    deviceReminders.shown = [feast, { target: { occasion: "morning" } }];
    await press("Mark complete");
    expect(deviceReminders.shown).toEqual([feast]);
  });
});

describe("a tapped reminder", () => {
  async function tap(target) {
    await act(() => tapReminder(target));
    await wait(100);
  }

  it("opens its devotion when it launches the app", async () => {
    deviceReminders.launchedBy = { occasion: "morning" };
    await launchAllowed();
    expect(
      await screen.findByRole("heading", { name: "Morning" })
    ).toBeVisible();
    expect(screen.getByRole("button", { name: "Mark complete" })).toBeVisible();
  });

  it("opens last night's Evening just after midnight", async () => {
    const { driver } = await launchAllowed({ at: "2027-01-07T00:10Z" });
    await tap({ occasion: "evening" });
    await press("Mark complete");
    expect(
      await (await driver).run("select local_date from devotion_log", [])
    ).toEqual([["2027-01-06"]]);
  });

  it("never opens the coming night's, though last night's is done", async () => {
    await launchAllowed({ at: "2027-01-06T23:50Z" });
    await keep("Evening");
    await resume({ at: "2027-01-07T00:10Z" });
    await tap({ occasion: "evening" });
    expect(await screen.findByText("Completed at 23:50")).toBeVisible();
  });

  it("opens its Feast in the calendar", async () => {
    await launchAllowed();
    await tap({ date: "2027-01-19" });
    expect(
      screen.getByRole("heading", { name: "Feast of Sulṭán" })
    ).toBeVisible();
  });
});
