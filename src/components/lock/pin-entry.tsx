import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Keypad } from "@/components/lock/keypad";
import { AnnouncedHeading } from "@/components/ui/announced-heading";
import { AppText } from "@/components/ui/app-text";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Sphere } from "@/components/ui/sphere";
import { useAnnouncement } from "@/hooks/use-announcement";
import { lockText } from "@/i18n/en/lock";
import { PIN_LENGTH } from "@/types/lock";

// In a shorter window the sphere would push the keypad off the screen.
const SPHERE_MIN_WINDOW_HEIGHT = 780;

interface PinEntryProps {
  title: string;
  hint?: string;
  errorMessage: string | null;
  isDisabled: boolean;
  onSubmit: (pin: string) => void;
}

/** Collects PIN_LENGTH digits, submits them and clears itself. */
export function PinEntry({
  title,
  hint,
  errorMessage,
  isDisabled,
  onSubmit,
}: PinEntryProps): ReactNode {
  const { height } = useWindowDimensions();
  const [digits, setDigits] = useState("");
  const visibleError = digits === "" ? errorMessage : null;
  useAnnouncement(visibleError);

  function appendDigit(digit: string): void {
    const enteredDigits = digits + digit;
    if (enteredDigits.length < PIN_LENGTH) {
      setDigits(enteredDigits);
    } else {
      setDigits("");
      onSubmit(enteredDigits);
    }
  }

  return (
    <ScrollBody>
      <View className="grow items-center justify-center">
        {height >= SPHERE_MIN_WINDOW_HEIGHT && <Sphere size={112} />}
        <AnnouncedHeading variant="subtitle" text={title} />
        <View
          accessible
          role="img"
          aria-label={lockText.formatDigitCount(digits.length, PIN_LENGTH)}
          className="flex-row gap-4 pt-4"
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-3.5 w-3.5 rounded-full border border-accent ${index < digits.length ? "bg-accent" : ""}`}
            />
          ))}
        </View>
        <View className="min-h-[81px] max-w-[310px] justify-center py-0.5">
          {visibleError !== null && (
            <AppText role="alert" variant="smallLabel" color="destructive" className="text-center">
              {visibleError}
            </AppText>
          )}
          {hint !== undefined && (
            <AppText variant="caption" className="text-center">
              {hint}
            </AppText>
          )}
        </View>
        <Keypad
          isDisabled={isDisabled}
          onDigit={appendDigit}
          onDelete={() => setDigits(digits.slice(0, -1))}
        />
      </View>
    </ScrollBody>
  );
}
