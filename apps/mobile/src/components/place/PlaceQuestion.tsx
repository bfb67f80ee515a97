import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useSpokenChange } from "@/hooks/useSpokenChange";

interface Props {
  action: { disabled?: boolean; label: string; onPress: () => void };
  confirmLabel: string;
  message: string;
  onConfirm: () => void;
  title: string;
}

/** Asks whether the place still holds, with one tap for either answer. */
export function PlaceQuestion({
  title,
  message,
  action,
  confirmLabel,
  onConfirm,
}: Props) {
  useSpokenChange(message);
  return (
    <View className="gap-2.5 rounded-card bg-dawn-wash px-4 py-3">
      <View aria-live="polite">
        <Text level={2} variant="strong">
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" variant="dawn" {...action} />
        <Button
          className="grow"
          label={confirmLabel}
          onPress={onConfirm}
          variant="outline"
        />
      </View>
    </View>
  );
}
