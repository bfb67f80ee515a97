import { readGreatestNameCount } from "@devotional/storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { impactAsync, notificationAsync } from "expo-haptics";
import { Alert } from "react-native";
import { launch, press, wait } from "@/test/launch";

const open = (at) => launch({ at, link: "greatest-name" });
const counter = () => screen.getByRole("button", { name: /^\d+ of 95/ });

async function tap(times) {
  const button = counter();
  for (let done = 0; done < times; done += 1) {
    fireEvent.press(button);
  }
  await wait(300);
}

it("taps lightly for each, pulses at the 95th, and keeps no trace", async () => {
  const { storage } = await open();
  await tap(94);
  expect(impactAsync).toHaveBeenCalledTimes(94);
  expect(notificationAsync).not.toHaveBeenCalled();
  await tap(2);
  expect(impactAsync).toHaveBeenCalledTimes(94);
  expect(notificationAsync).toHaveBeenCalledTimes(2);
  expect(counter()).toHaveAccessibleName("95 of 95. Complete");
  expect(await readGreatestNameCount(storage)).toBeNull();
});

it("resumes after the app is killed, even over midnight, but not the next day", async () => {
  await open("2027-01-06T23:55:00Z");
  await tap(40);
  await open("2027-01-07T00:20:00Z");
  expect(counter()).toHaveAccessibleName(/^40 of/);
  await open("2027-01-07T22:00:00Z");
  expect(counter()).toHaveAccessibleName(/^0 of/);
});

it("asks before it drops a count, since closed eyes may hit the button", async () => {
  const alert = jest.spyOn(Alert, "alert");
  await open();
  await tap(7);
  await press("Reset the count");
  expect(counter()).toHaveAccessibleName(/^7 of/);
  await act(async () => await alert.mock.lastCall[2][1].onPress());
  expect(counter()).toHaveAccessibleName(/^0 of/);
});
