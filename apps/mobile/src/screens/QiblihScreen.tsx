import MapPin from "lucide-react-native/icons/map-pin";
import { Keyboard } from "react-native";
import { PlaceChooser } from "@/components/place/PlaceChooser";
import { TravelQuestion } from "@/components/place/TravelQuestion";
import { Directions } from "@/components/qiblih/Directions";
import { PrayerButton } from "@/components/qiblih/PrayerButton";
import { Banner } from "@/components/ui/banner";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { Screen } from "@/components/ui/screen";
import { usePlace } from "@/hooks/usePlace";
import { useScreenAwake } from "@/hooks/useScreenAwake";

export function QiblihScreen() {
  const place = usePlace();
  useScreenAwake();

  if (place) {
    return (
      <Screen title="Qiblih">
        <TravelQuestion place={place} />
        <Directions place={place} />
      </Screen>
    );
  }
  return (
    <AboveKeyboard>
      <Screen title="Qiblih">
        <Banner
          accent="action"
          icon={MapPin}
          message="The way to Bahjí depends on where you are. A city is enough, and this app never sends it anywhere."
          title="The compass needs your place"
        />
        <PlaceChooser onChosen={Keyboard.dismiss} />
        <PrayerButton />
      </Screen>
    </AboveKeyboard>
  );
}
