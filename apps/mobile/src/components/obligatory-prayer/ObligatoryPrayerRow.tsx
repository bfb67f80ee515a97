import { presentWindow } from "@devotional/practice/obligatory-prayer";
import { useNavigation } from "@react-navigation/native";
import SunMedium from "lucide-react-native/icons/sun-medium";
import { Row } from "@/components/ui/row";
import { useMoment } from "@/hooks/useMoment";
import { usePlace } from "@/hooks/usePlace";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { useSettings } from "@/lib/db/settings";
import { describeWindow, HOURS } from "./words";

/** Today's way to the chosen prayer, with its present window. */
export function ObligatoryPrayerRow() {
  const navigation = useNavigation();
  const prayer = useSettings().obligatoryPrayer;
  const place = usePlace();
  const { instant } = useMoment();
  const showTime = useTimeFormat();
  // From an old position, even "tomorrow" would claim that the sun has set.
  const present =
    place && !place.isOld && presentWindow({ prayer, place, instant });
  return (
    <Row
      caption={
        present
          ? `${describeWindow(present, showTime)} in ${place.name}`
          : HOURS[prayer]
      }
      icon={SunMedium}
      onPress={() => navigation.navigate("ObligatoryPrayers")}
      title="Obligatory prayer"
    />
  );
}
