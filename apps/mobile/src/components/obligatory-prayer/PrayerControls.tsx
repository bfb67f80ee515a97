import { useNavigation } from "@react-navigation/native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import Compass from "lucide-react-native/icons/compass";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { cn } from "@/lib/theme/cn";
import type { Stop } from "./parts";

interface Props {
  hasParts: boolean;
  next: Stop["kind"] | null;
  onNext: () => void;
}

/** Stays under the thumb, and is tall enough to hit while changing posture. */
export function PrayerControls({ hasParts, next, onNext }: Props) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const showsIcons = !useHasLargeText();
  return (
    <View
      className="border-hairline border-t bg-surface"
      style={{ paddingBottom: bottom }}
    >
      <View className="w-full max-w-page flex-row gap-2 self-center px-4 py-2">
        <Button
          className={cn(!hasParts && "flex-1")}
          icon={showsIcons ? Compass : undefined}
          label="Qiblih"
          onPress={() =>
            navigation.navigate("Qiblih", undefined, { pop: true })
          }
          variant="plain"
        />
        {hasParts ? (
          <Button
            className="min-h-16 flex-1"
            disabled={next === null}
            icon={showsIcons ? ArrowDown : undefined}
            label={next === "more" ? "Read on" : "Next part"}
            onPress={onNext}
          />
        ) : null}
      </View>
    </View>
  );
}
