import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { cn } from "@/lib/theme/cn";
import { Icon } from "./icon";
import { Text, type Tone } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const buttonVariants = cva(
  "flex-row items-center justify-center gap-2 rounded-control px-4 py-2",
  {
    variants: {
      variant: {
        action: "bg-action",
        dawn: "bg-dawn",
        dusk: "bg-dusk",
        danger: "bg-danger",
        outline: "border border-edge",
        plain: "px-2",
      },
    },
  }
);

const LABEL_TONES = {
  action: "on-fill",
  dawn: "on-fill",
  dusk: "on-fill",
  danger: "on-fill",
  outline: "ink",
  plain: "action",
} as const;

interface Props extends Omit<TouchableProps, "children"> {
  icon?: LucideIcon;
  label: string;
  tone?: Tone;
  variant?: keyof typeof LABEL_TONES;
}

export function Button({
  label,
  icon,
  variant = "action",
  tone = LABEL_TONES[variant],
  className,
  ...rest
}: Props) {
  const shownTone = rest.disabled ? "ink-soft" : tone;
  return (
    <Touchable
      className={cn(
        buttonVariants({ variant }),
        rest.disabled && variant !== "plain" && "border-well bg-well",
        className
      )}
      {...rest}
    >
      {icon ? <Icon icon={icon} size={18} tone={shownTone} /> : null}
      <Text className="shrink text-center" tone={shownTone} variant="strong">
        {label}
      </Text>
    </Touchable>
  );
}
