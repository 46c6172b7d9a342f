import { useState, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { TEXT_INPUT_THEME } from "@/components/ui/text-input-theme";
import { commonText } from "@/i18n/en/common";

interface TextFieldProps extends Omit<
  TextInputProps,
  "className" | "style" | "onFocus" | "onBlur"
> {
  label: string;
  value: string;
  maxLength: number;
  isOptional?: boolean;
  /** The initial height of a multiline input. It grows with its text, then scrolls. */
  minHeight?: number;
}

const MAX_INPUT_HEIGHT = 240;

/** A labeled input. With `multiline` it uses the serif face and shows a character count. */
export function TextField({
  label,
  isOptional = false,
  minHeight = 54,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, value, maxLength } = inputProps;
  const borderClassName = isFocused ? "border-accent/60" : "border-accent/20";

  return (
    <View className="gap-2">
      <AppText variant="label">
        {label}
        {isOptional && <AppText variant="caption"> {commonText.optional}</AppText>}
      </AppText>
      <View className={`rounded-control border bg-card/85 ${borderClassName}`}>
        <TextInput
          {...TEXT_INPUT_THEME}
          aria-label={label}
          textAlignVertical={multiline ? "top" : "center"}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={`px-4 text-strong ${multiline ? "pb-1 pt-3.5 font-serif text-note" : "font-sans text-[16px]"}`}
          style={{ minHeight, maxHeight: MAX_INPUT_HEIGHT }}
          {...inputProps}
        />
        {multiline && (
          <AppText variant="caption" className="px-4 pb-2.5 text-right">
            {commonText.formatCharacterCount(value.length, maxLength)}
          </AppText>
        )}
      </View>
    </View>
  );
}
