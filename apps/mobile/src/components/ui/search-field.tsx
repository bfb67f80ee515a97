import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { IconButton } from "./icon-button";
import { TextField } from "./text-field";

interface Props {
  label: string;
  onChangeText: (text: string) => void;
  value: string;
}

export function SearchField({ label, value, onChangeText }: Props) {
  return (
    <View className="justify-center">
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        className="pr-12"
        enterKeyHint="search"
        icon={Search}
        label={label}
        onChangeText={onChangeText}
        placeholder={label}
        role="searchbox"
        value={value}
      />
      {value ? (
        <IconButton
          className="absolute right-0"
          icon={X}
          label="Clear search"
          onPress={() => onChangeText("")}
          tone="ink-soft"
        />
      ) : null}
    </View>
  );
}
