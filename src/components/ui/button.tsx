import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { GradientFill } from "@/components/ui/gradient-fill";
import { Icon, type IconName } from "@/components/ui/icon";
import { colors, fontFamilies, type ColorName } from "@/design-system/tokens";

const VARIANTS = {
  primary: { className: "min-h-control", color: "inverse" },
  secondary: { className: "min-h-control border border-accent/20 bg-accent/10", color: "strong" },
  destructive: {
    className: "min-h-control border border-destructive/30 bg-destructive/10",
    color: "destructive",
  },
  text: { className: "min-h-touch", color: "accent" },
  destructiveText: { className: "min-h-touch", color: "destructive" },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
  className = "",
}: ButtonProps): ReactNode {
  const effectiveVariant = isDisabled && variant === "primary" ? "secondary" : variant;
  const { className: variantClassName, color } = VARIANTS[effectiveVariant];
  const isFilled = effectiveVariant === "primary";

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 overflow-hidden rounded-control px-4 py-2 active:pressed ${variantClassName} ${isDisabled ? "opacity-50" : ""} ${className}`}
    >
      {isFilled && <GradientFill name="primary" />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="label"
        color={color}
        className="shrink text-center"
        style={isFilled && { fontFamily: fontFamilies.extrabold }}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
