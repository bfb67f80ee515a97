import { screen } from "@testing-library/react-native";
import { hide } from "expo-splash-screen";
import { Linking } from "react-native";
import { Uniwind } from "uniwind";
import { loadFonts } from "@/lib/theme/fonts";
import { launch, press, wait } from "@/test/launch";
import { phone } from "@/test/phone";

jest.mock("@/lib/theme/fonts", () => ({ loadFonts: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

beforeEach(() => {
  loadFonts.mockResolvedValue();
});

function gate() {
  let open: (value?: string) => void;
  const opened = new Promise((resolve) => {
    open = resolve;
  });
  return { opened, open };
}

/** The logs are read after the settings. */
const beforeLogsAreRead = (step) => () => {
  const { run } = phone.userFile;
  phone.userFile.run = async (sql, params) => {
    if (sql.includes("devotion_log")) {
      await step();
    }
    return run(sql, params);
  };
};

async function launchSlowly(slow, options) {
  const { opened, open } = gate();
  if (slow === "fonts") {
    loadFonts.mockReturnValue(opened);
  }
  await launch({
    ...options,
    prepare: beforeLogsAreRead(() => slow === "database" && opened),
  });
  expect(screen.queryAllByText(/./)).toEqual([]);
  expect(hide).not.toHaveBeenCalled();
  return async () => {
    open();
    await wait();
    expect(hide).toHaveBeenCalled();
  };
}

describe.each(["database", "fonts"])("waiting for the %s", (slow) => {
  it("opens a link afterwards, with Today beneath it", async () => {
    const finish = await launchSlowly(slow, { link: "devotion/morning" });
    await finish();
    await press("Mark complete");
    await press("Back to Today");
    expect(screen.getByLabelText("Streak: 1 day")).toBeOnTheScreen();
  });

  it("welcomes a new user, whatever the link", async () => {
    const finish = await launchSlowly(slow, {
      link: "journal",
      settings: { onboarded: false },
    });
    await finish();
    expect(screen.getByText("Works offline")).toBeOnTheScreen();
    expect(screen.queryByRole("tab")).toBeNull();
  });
});

it("opens a link that the system is slow to hand over", async () => {
  const { opened, open } = gate();
  await launch({
    prepare() {
      Linking.getInitialURL.mockReturnValue(opened);
    },
  });
  open("devotional://devotion/morning");
  await wait();
  expect(await screen.findByText("Mark complete")).toBeOnTheScreen();
});

it("applies the chosen theme once, before any screen renders", async () => {
  const finish = await launchSlowly("database", {
    settings: { theme: "dark" },
  });
  expect(Uniwind.setTheme.mock.calls).toEqual([["dark"]]);
  await finish();
  expect(Uniwind.setTheme).toHaveBeenCalledTimes(1);
});

it("follows changes of setting after a start that failed halfway", async () => {
  jest.spyOn(console, "warn").mockReturnValue();
  const read = jest.fn().mockRejectedValue(new Error("disk I/O error"));
  await launch({ prepare: beforeLogsAreRead(read) });
  read.mockResolvedValue();
  await press("Try again");
  await press("Settings");
  await press("Larger text");
  expect(screen.getByText(/^20 pt/)).toBeOnTheScreen();
});
