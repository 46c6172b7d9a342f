import type { ReactNode } from "react";
import { TextInput } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { TEXT_INPUT_THEME } from "@/components/ui/text-input-theme";
import { commonText } from "@/i18n/en/common";
import { voidText } from "@/i18n/en/void";
import { VOID_TEXT_MAX_LENGTH } from "@/types/void";

interface VoidInputProps {
  value: string;
  placeholder: string | undefined;
  onChangeText: (text: string) => void;
}

/** An input with copy, autofill, autocorrect and spell check off, so that no system service keeps its text. */
export function VoidInput(inputProps: VoidInputProps): ReactNode {
  return (
    <>
      <TextInput
        {...TEXT_INPUT_THEME}
        {...inputProps}
        aria-label={voidText.inputLabel}
        multiline
        maxLength={VOID_TEXT_MAX_LENGTH}
        textAlignVertical="top"
        autoComplete="off"
        autoCorrect={false}
        contextMenuHidden
        importantForAutofill="no"
        spellCheck={false}
        textContentType="none"
        // Without h-0, a native input grows with its text and pushes Release off the screen.
        className="h-0 grow px-5 pb-1 pt-5 font-serif text-quote text-strong"
      />
      <AppText variant="caption" className="px-5 pb-3.5 text-right">
        {inputProps.value !== "" &&
          commonText.formatCharacterCount(inputProps.value.length, VOID_TEXT_MAX_LENGTH)}
      </AppText>
    </>
  );
}
