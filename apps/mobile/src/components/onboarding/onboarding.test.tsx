import { readSettings } from "@devotional/storage";
import { screen } from "@testing-library/react-native";
import { launch, press, wait } from "@/test/launch";
import { deviceReminders } from "@/test/reminders";

async function reachTimes(settings) {
  const app = await launch({ settings: { onboarded: false, ...settings } });
  await press("Continue");
  await press("Skip");
  return app;
}

it("offers both reminders, and asks no permission if neither is wanted", async () => {
  await reachTimes();
  expect(screen.getAllByRole("switch")).toHaveLength(2);
  await press("Begin");
  expect(deviceReminders.requestPermission).not.toHaveBeenCalled();
});

it("asks permission for a reminder that is switched on, and schedules it", async () => {
  const { storage } = await reachTimes();
  await press(/Every morning/, "switch");
  expect(deviceReminders.requestPermission).toHaveBeenCalledTimes(1);
  await press("Begin");
  await wait();
  expect(await readSettings(storage)).toMatchObject({ remindMorning: true });
  expect(deviceReminders.pending).not.toHaveLength(0);
});

it.each([
  ["21:00", "08:00", 1],
  ["09:00", "00:30", 0],
])(
  "with Morning %s and Evening %s, has %i word about it",
  async (morningTime, eveningTime, notes) => {
    await reachTimes({ morningTime, eveningTime });
    expect(screen.queryAllByText(/is not after your Morning/)).toHaveLength(
      notes
    );
  }
);
