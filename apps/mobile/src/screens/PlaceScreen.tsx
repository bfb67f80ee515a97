import { PlaceChooser } from "@/components/place/PlaceChooser";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { Screen } from "@/components/ui/screen";
import { usePlace } from "@/hooks/usePlace";
import type { ScreenProps } from "@/lib/routes";

export function PlaceScreen({ navigation, route }: ScreenProps<"Place">) {
  return (
    <AboveKeyboard>
      <Screen subtitle={usePlace()?.name} title="Your place">
        <PlaceChooser
          locatesAtOnce={route.params?.locate}
          onChosen={navigation.goBack}
        />
      </Screen>
    </AboveKeyboard>
  );
}
