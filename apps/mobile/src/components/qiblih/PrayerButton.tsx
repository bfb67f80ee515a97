import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import { Button } from "@/components/ui/button";

/** One button in one place, so that coming to face the Qiblih moves nothing under the thumb. */
export function PrayerButton({ isFacing = false }: { isFacing?: boolean }) {
  const navigation = useNavigation();
  return (
    <Button
      className={isFacing ? "border border-action" : undefined}
      icon={BookOpen}
      label={isFacing ? "Begin the prayer" : "Obligatory Prayers"}
      onPress={() =>
        navigation.navigate("ObligatoryPrayers", undefined, { pop: true })
      }
      variant={isFacing ? "action" : "outline"}
    />
  );
}
