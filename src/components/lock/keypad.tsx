import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { fontFamilies } from "@/design-system/tokens";
import { lockText } from "@/i18n/en/lock";
import { clampNumber } from "@/lib/math/clamp-number";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

interface KeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ isDisabled, onDigit, onDelete }: KeypadProps): ReactNode {
  const keySize = clampNumber(useWindowDimensions().height * 0.092, 56, 78);
  const keyStyle = { width: keySize, height: keySize };

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Pressable
        key={digit}
        role="button"
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        className="items-center justify-center rounded-full bg-accent/10 active:bg-accent/30"
        style={keyStyle}
      >
        <AppText variant="title" style={{ fontFamily: fontFamilies.semibold }}>
          {digit}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View className={isDisabled ? "opacity-40" : ""} style={{ gap: keySize / 6 }}>
      {DIGIT_ROWS.map((digits, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-6">
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row justify-end gap-6">
        {renderDigitKey("0")}
        <Pressable
          role="button"
          aria-label={lockText.deleteDigit}
          disabled={isDisabled}
          onPress={onDelete}
          className="items-center justify-center rounded-full active:bg-accent/30"
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={28} color="strong" />
        </Pressable>
      </View>
    </View>
  );
}
