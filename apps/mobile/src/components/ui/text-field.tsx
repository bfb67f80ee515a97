import type { LucideIcon } from "lucide-react-native";
import type { ComponentType, Ref } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { useSpokenChange } from "@/hooks/useSpokenChange";
import { cn } from "@/lib/theme/cn";
import { useColor } from "@/lib/theme/colors";
import { Icon } from "./icon";
import { Text } from "./text";

export interface TextFieldProps extends TextInputProps {
  error?: string;
  Input?: ComponentType<TextInputProps>;
  /** With an icon, as in a search field, the label is spoken but not shown. */
  icon?: LucideIcon;
  label: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  error,
  className,
  Input = TextInput,
  ...rest
}: TextFieldProps) {
  useSpokenChange(error);
  return (
    <View className="gap-1.5">
      {icon ? null : (
        <Text className="font-medium" tone="ink" variant="caption">
          {label}
        </Text>
      )}
      <View className="justify-center">
        <Input
          aria-label={label}
          className={cn(
            // A line height would push iOS's single-line text off centre.
            "min-h-12 web:resize-none web:text-ellipsis rounded-control border bg-surface px-3 py-2.5 font-regular text-[1rem] text-ink web:outline-action",
            error ? "border-danger" : "border-edge",
            icon && "pl-11",
            className
          )}
          placeholderTextColor={useColor("ink-soft")}
          {...rest}
        />
        {icon ? (
          <View className="pointer-events-none absolute left-3.5">
            <Icon icon={icon} />
          </View>
        ) : null}
      </View>
      {error ? (
        <Text aria-live="polite" role="alert" tone="danger" variant="caption">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
