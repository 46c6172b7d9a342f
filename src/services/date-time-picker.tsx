import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";

import type { DateTimePickerProps } from "@/types/services/date-time-picker";

function IosPicker({
  label,
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      display="spinner"
      themeVariant="dark"
      style={{ alignSelf: "center" }}
      mode={mode}
      value={value}
      timeZoneName={timeZone}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, pickedValue) => onChange(pickedValue)}
    />
  );
}

/** Android has no combined dialog, so mode "datetime" shows the date dialog, then the time dialog. */
function AndroidPicker({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const [pickedDay, setPickedDay] = useState(mode === "time" ? value : null);

  if (pickedDay === null) {
    return (
      <NativeDateTimePicker
        key="date"
        mode="date"
        value={value}
        timeZoneName={timeZone}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, pickedValue) => setPickedDay(pickedValue)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <NativeDateTimePicker
      key="time"
      mode="time"
      value={pickedDay}
      timeZoneName={timeZone}
      onValueChange={(_event, pickedValue) => {
        onClose();
        onChange(pickedValue);
      }}
      onDismiss={onClose}
    />
  );
}

export const DateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;
