import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { colors, type ColorName } from "@/design-system/tokens";

interface VariantStyle {
  className: string;
  color: ColorName;
  /** Caps system text scaling for display sizes, whose words would break mid-letter at 200%. */
  maxScale?: number;
}

const VARIANTS = {
  timer: { className: "font-extrabold text-timer", color: "strong", maxScale: 1.3 },
  // No line height: on a phone, that of a nested text applies to the whole line.
  timerUnit: { className: "font-sans text-[17px] tracking-[0.6px]", color: "muted", maxScale: 1.3 },
  title: { className: "font-extrabold text-title", color: "strong", maxScale: 1.4 },
  subtitle: { className: "font-extrabold text-subtitle", color: "strong", maxScale: 1.7 },
  heading: { className: "font-extrabold text-heading", color: "strong" },
  overline: { className: "font-extrabold text-overline uppercase", color: "accent" },
  label: { className: "font-semibold text-body", color: "strong" },
  smallLabel: { className: "font-semibold text-caption", color: "strong" },
  micro: { className: "font-semibold text-micro", color: "muted", maxScale: 1.3 },
  body: { className: "font-sans text-body", color: "regular" },
  caption: { className: "font-sans text-caption", color: "muted" },
  excerpt: { className: "font-serif text-body", color: "regular" },
  note: { className: "font-serif text-note", color: "strong" },
  quote: { className: "font-serif text-quote", color: "strong" },
  affirmation: { className: "font-serif text-affirmation", color: "strong", maxScale: 1.4 },
} satisfies Record<string, VariantStyle>;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

/** All text in the app. Use `variant` and `color` for the look, and `className` for layout. */
export function AppText({
  variant = "body",
  color,
  className = "",
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const variantStyle: VariantStyle = VARIANTS[variant];
  return (
    <Text
      className={`min-w-0 ${variantStyle.className} ${className}`}
      style={[
        { color: colors[color ?? variantStyle.color] },
        variant === "timer" && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      maxFontSizeMultiplier={variantStyle.maxScale}
      {...textProps}
    />
  );
}
