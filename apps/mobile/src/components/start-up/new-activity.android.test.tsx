import { screen } from "@testing-library/react-native";
import { launch, press } from "@/test/launch";

// As after a change of text size or language: the app mounts again, and its code lives on.
it("still saves after Android has rebuilt its screen", async () => {
  await launch();
  await launch({ link: "devotion/morning" });
  await press("Mark complete");
  await press("Back to Today");
  expect(screen.getByLabelText("Streak: 1 day")).toBeOnTheScreen();
});
