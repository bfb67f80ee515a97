import { act, screen } from "@testing-library/react-native";
import { FullWindowOverlay } from "react-native-screens";
import { notify } from "@/lib/notify";
import { launch, wait } from "@/test/launch";

it("leaves the app within VoiceOver's reach while a toast shows", async () => {
  await launch();
  await act(() => notify("Entry saved"));
  await wait(100);
  expect(screen.getByText("Entry saved")).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(FullWindowOverlay).props).toMatchObject({
    unstable_accessibilityContainerViewIsModal: false,
  });
});
