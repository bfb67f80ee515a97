import { TEXT_SIZE_RANGE } from "@devotional/storage";
import AArrowDown from "lucide-react-native/icons/a-arrow-down";
import AArrowUp from "lucide-react-native/icons/a-arrow-up";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { useSaveSettings, useSettings } from "@/lib/db/settings";

const { min: SMALLEST, max: LARGEST } = TEXT_SIZE_RANGE;
const STEP = 2;

export function TextSizeControl() {
  const { textSize } = useSettings();
  const save = useSaveSettings();
  return (
    <View className="flex-row">
      <IconButton
        disabled={textSize <= SMALLEST}
        icon={AArrowDown}
        label="Smaller text"
        onPress={() => save({ textSize: Math.max(SMALLEST, textSize - STEP) })}
        repeatable
      />
      <IconButton
        disabled={textSize >= LARGEST}
        icon={AArrowUp}
        label="Larger text"
        onPress={() => save({ textSize: Math.min(LARGEST, textSize + STEP) })}
        repeatable
      />
    </View>
  );
}
