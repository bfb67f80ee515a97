import type { ParagraphKind } from "@devotional/library";
import { Text, type TextProps } from "react-native";
import { useSettings } from "@/lib/db/settings";
import { scaledTextSize } from "@/lib/device/appearance";
import { cn } from "@/lib/theme/cn";

/** Gentium sets small: this brings it level with Inter of the same size. */
const GENTIUM = 1.1;

const SETTINGS: Record<
  ParagraphKind | "quote",
  { className: string; scale: number; leading: number }
> = {
  quote: { className: "font-scripture", scale: 1.22, leading: 1.5 },
  text: { className: "font-scripture", scale: GENTIUM, leading: 1.55 },
  verse: { className: "pl-4 font-scripture", scale: GENTIUM, leading: 1.35 },
  rubric: {
    className: "font-rubric text-ink-soft",
    scale: GENTIUM,
    leading: 1.5,
  },
  attribution: {
    className: "text-right font-scripture text-ink-soft",
    scale: 1,
    leading: 1.5,
  },
  heading: { className: "font-semibold", scale: 1, leading: 1.35 },
  divider: {
    className: "text-center font-scripture text-ink-soft",
    scale: GENTIUM,
    leading: 1.55,
  },
  note: { className: "font-regular text-ink-soft", scale: 0.85, leading: 1.55 },
};

interface Props extends TextProps {
  kind: keyof typeof SETTINGS;
}

/** A paragraph from the library, set by its kind at the reader's chosen size. */
export function ScriptureText({ kind, className, style, ...rest }: Props) {
  const setting = SETTINGS[kind];
  const size = Math.round(useSettings().textSize * setting.scale);
  const metrics = {
    fontSize: scaledTextSize(size),
    lineHeight: scaledTextSize(Math.round(size * setting.leading)),
  };
  return (
    <Text
      className={cn("text-ink", setting.className, className)}
      style={[metrics, style]}
      {...rest}
    />
  );
}
