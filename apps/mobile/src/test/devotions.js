import { addDays } from "@devotional/almanac";
import { listDevotionsBetween } from "@devotional/storage";
import { aDevotionLog, seed } from "@devotional/storage/testing";
import { screen, within } from "@testing-library/react-native";
import { press } from "./launch";

export const streak = () =>
  screen.getByLabelText(/^Streak/).props.accessibilityLabel;

export const wordsOf = (region) =>
  within(screen.getByLabelText(region))
    .getAllByText(/./)
    .flatMap((text) => text.children.filter((each) => typeof each === "string"))
    .join(" ");

export const stored = async (storage) =>
  (
    await listDevotionsBetween(storage, {
      from: "2000-01-01",
      to: "2099-12-31",
    })
  )
    .map(({ localDate, occasion }) => `${localDate} ${occasion}`)
    .sort();

export const mornings = (first, length) => (storage) =>
  seed(storage, {
    logs: Array.from({ length }, (_, day) =>
      aDevotionLog({ localDate: addDays(first, day) })
    ),
  });

export async function keep(occasion) {
  await press(new RegExp(`^${occasion},`));
  await press("Mark complete");
  await press("Back to Today");
}
