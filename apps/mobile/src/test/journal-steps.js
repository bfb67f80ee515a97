import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { wait } from "./launch";

export async function type(text) {
  fireEvent.changeText(await screen.findByLabelText("Your reflection"), text);
  await wait(50);
}

export async function followLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(() => listener({ url: `devotional://${path}` }));
}

/** Runs a step that must log this one warning. Any other still fails the test. */
export async function expectWarning(message, step) {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => undefined);
  await step();
  const messages = warn.mock.calls.map(([first]) => first);
  warn.mockRestore();
  expect(messages).toEqual([message]);
}
