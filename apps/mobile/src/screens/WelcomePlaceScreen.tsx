import { PlaceChooser } from "@/components/place/PlaceChooser";
import { Button } from "@/components/ui/button";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useSaveSettings } from "@/lib/db/settings";
import { NO_PLACE } from "@/lib/place";
import type { ScreenProps } from "@/lib/routes";

export function WelcomePlaceScreen({
  navigation,
}: ScreenProps<"WelcomePlace">) {
  const next = () => navigation.navigate("WelcomeTimes");
  const save = useSaveSettings();
  // A place may have been chosen before coming back to this step.
  const skip = async () => (await save(NO_PLACE)) && next();
  return (
    <AboveKeyboard>
      <Screen
        actions={<Button label="Skip" onPress={skip} variant="plain" />}
        title="Your place"
      >
        <Text className="pb-1" tone="ink-soft">
          It gives you your own sunset, the times of the Fast and the direction
          of the Qiblih. This app never sends it anywhere.
        </Text>
        <PlaceChooser onChosen={next} />
      </Screen>
    </AboveKeyboard>
  );
}
