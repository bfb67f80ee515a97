import {
  type Logs,
  type Moment,
  unrecordedYesterday,
} from "@devotional/practice";
import { useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useSaveSettings, useSettings } from "@/lib/db/settings";

/** Asks once about an empty yesterday. Either answer ends it. */
export function YesterdayOffer({
  logs,
  moment,
}: {
  logs: Logs;
  moment: Moment;
}) {
  const navigation = useNavigation();
  const { answeredOfferDate } = useSettings();
  const save = useSaveSettings();
  const date = unrecordedYesterday({ logs, clock: moment });
  if (!date || date === answeredOfferDate) {
    return null;
  }
  const dismiss = () => save({ answeredOfferDate: date });
  return (
    <View className="flex-row items-center rounded-card bg-well pr-1">
      <Touchable
        className="flex-1 py-3 pl-4"
        onPress={() => {
          navigation.navigate("Day", { date });
          dismiss();
        }}
      >
        <Text className="font-semibold" tone="ink" variant="caption">
          Did you pray yesterday?
        </Text>
        <Text tone="action" variant="caption">
          Add it to your days
        </Text>
      </Touchable>
      <IconButton icon={X} label="Dismiss" onPress={dismiss} tone="ink-soft" />
    </View>
  );
}
