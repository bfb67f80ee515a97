import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { SourceRow } from "@/components/scripture/SourceRow";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import type { PrayerText } from "@/lib/db/obligatory-prayers";
import { useSaveSettings } from "@/lib/db/settings";
import { PrayerHours } from "./PrayerHours";

const PRAYERS = [
  { value: "short", label: "Short" },
  { value: "medium", label: "Medium" },
  { value: "long", label: "Long" },
] as const;

/** What comes before the prayer's words: the choice, the hours and the ablutions. */
export function PrayerHeader({ prayer, ablutions }: PrayerText) {
  const navigation = useNavigation();
  const save = useSaveSettings();
  return (
    <>
      <Text className="text-center" variant="caption">
        Choose any one of the three.
      </Text>
      <Segmented
        label="Prayer"
        onChange={(obligatoryPrayer) => save({ obligatoryPrayer })}
        options={PRAYERS}
        value={prayer}
      />
      <Group>
        <View className="gap-1.5 px-4 py-3.5">
          <PrayerHours prayer={prayer} />
        </View>
        <SourceRow {...ablutions} />
        <Row
          onPress={() => navigation.navigate("GreatestName")}
          title="Count 95 Alláh-u-Abhás"
        />
      </Group>
    </>
  );
}
