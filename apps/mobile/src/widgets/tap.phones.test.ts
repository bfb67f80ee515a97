import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { launch, wait } from "@/test/launch";
import { link } from "./identity.json";

async function tapWidget() {
  const [, onUrl] = Linking.addEventListener.mock.lastCall;
  await act(() => onUrl({ url: link }));
  await wait(100);
}

const expectToday = () =>
  expect(screen.getByRole("tab", { name: "Today" })).toBeSelected();

it("opens Today when it launches the app", async () => {
  await launch({ link: link.replace("devotional://", "") });
  expectToday();
});

it.each(["calendar", "settings/about"])(
  "goes back to Today from %s, and stacks no second copy",
  async (from) => {
    await launch({ link: from });
    await tapWidget();
    expectToday();
    expect(
      screen.getAllByRole("tab", { name: "Today", includeHiddenElements: true })
    ).toHaveLength(1);
  }
);

it("leaves a newcomer at the welcome", async () => {
  await launch({
    link: link.replace("devotional://", ""),
    settings: { onboarded: false },
  });
  expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
});
