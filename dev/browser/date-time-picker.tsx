import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import type { ReactNode } from "react";

import { colors, fontFamilies, layout } from "@/design-system/tokens";
import type { DateTimePickerProps } from "@/types/services/date-time-picker";

const INPUT_STYLE = {
  minHeight: layout.touch,
  marginBottom: 14,
  padding: "0 12px",
  borderRadius: 12,
  background: colors.canvas,
  color: colors.strong,
  colorScheme: "dark",
  fontFamily: fontFamilies.sans,
};

export function BrowserDateTimePicker({
  label,
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactNode {
  const datePrefix = lightFormat(value, "yyyy-MM-dd'T'");
  const time = lightFormat(value, "HH:mm");

  function handleChange(inputValue: string): void {
    const pickedValue = new Date(mode === "time" ? datePrefix + inputValue : inputValue);
    if (isValid(pickedValue)) {
      onChange(pickedValue);
    }
  }

  return (
    <input
      aria-label={label}
      type={mode === "time" ? "time" : "datetime-local"}
      defaultValue={mode === "time" ? time : datePrefix + time}
      onChange={(event) => handleChange(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}
