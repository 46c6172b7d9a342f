import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { GradientFill } from "@/components/ui/gradient-fill";
import type { GradientName } from "@/design-system/tokens";

interface CardProps {
  children: ReactNode;
  /** Padding and layout, such as "gap-3 p-5". */
  className: string;
  gradient?: GradientName;
  /** Makes the whole card one button. */
  onPress?: () => void;
  /** Replaces the accessible name that a pressable card takes from its text. */
  label?: string;
}

const CARD_CLASS_NAME = "overflow-hidden rounded-card border border-accent/[0.12] bg-card/85";

export function Card({ children, className, gradient, onPress, label }: CardProps): ReactNode {
  const content = (
    <>
      {gradient && <GradientFill name={gradient} />}
      {children}
    </>
  );

  if (!onPress) {
    return <View className={`${CARD_CLASS_NAME} ${className}`}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${CARD_CLASS_NAME} active:pressed ${className}`}
    >
      {content}
    </Pressable>
  );
}
