import { cva, type VariantProps } from "class-variance-authority";
import { Text as NativeText, type TextProps } from "react-native";
import { capStyle } from "@/lib/device/text-scale";
import { cn } from "@/lib/theme/cn";

const textVariants = cva("", {
  variants: {
    variant: {
      label: "font-semibold text-ink-soft text-label uppercase tracking-widest",
      caption: "font-regular text-caption text-ink-soft",
      body: "font-regular text-body text-ink",
      strong: "font-medium text-body text-ink",
      heading: "font-semibold text-heading text-ink",
      title: "font-semibold text-ink text-title tracking-tight",
      figure: "font-semibold text-figure text-ink tabular-nums",
    },
    tone: {
      ink: "text-ink",
      "ink-soft": "text-ink-soft",
      action: "text-action",
      dawn: "text-dawn",
      dusk: "text-dusk",
      good: "text-good",
      danger: "text-danger",
      "on-fill": "text-on-fill",
    },
  },
  defaultVariants: { variant: "body" },
});

type Variants = VariantProps<typeof textVariants>;
export type Tone = NonNullable<Variants["tone"]>;

interface Props extends TextProps, Variants {
  /** Makes the text a heading of this level. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant,
  tone,
  level,
  className,
  style,
  ...rest
}: Props) {
  const largest = rest.maxFontSizeMultiplier;
  return (
    <NativeText
      className={cn(textVariants({ variant, tone }), className)}
      style={largest ? [capStyle(largest), style] : style}
      {...(level && { role: "heading", "aria-level": level })}
      {...rest}
    />
  );
}
