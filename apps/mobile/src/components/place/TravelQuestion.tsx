import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { NamedPlace } from "@/lib/place";
import { useTimeZoneMismatch } from "./useTimeZoneMismatch";

export function TravelQuestion({ place }: { place: NamedPlace }) {
  const navigation = useNavigation();
  const { mayHaveTravelled, dismiss } = useTimeZoneMismatch(place);
  if (!mayHaveTravelled) {
    return null;
  }
  return (
    <View className="gap-1 rounded-card bg-dawn-wash p-4">
      <Text level={2} variant="heading">
        Have you travelled?
      </Text>
      <Text variant="caption">
        This device’s clock is not on {place.name} time. The direction below is
        right only from there.
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          className="grow"
          label="Change place"
          onPress={() => navigation.navigate("Place")}
          variant="dawn"
        />
        <Button
          className="grow"
          label="I am still there"
          onPress={dismiss}
          variant="outline"
        />
      </View>
    </View>
  );
}
