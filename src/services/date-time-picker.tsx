import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactNode } from "react";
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

/**
 * Opens the dialogs once, on mount, because the library's component reopens and resets them on
 * each render. Android has no combined dialog, so mode "datetime" asks for the day, then the time.
 */
function AndroidPicker({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const openDialogs = useEffectEvent(() => {
    const sharedOptions = { timeZoneName: timeZone, onDismiss: onClose };

    function openTimeDialog(day: Date): void {
      DateTimePickerAndroid.open({
        ...sharedOptions,
        mode: "time",
        value: day,
        onValueChange: (_event, pickedValue) => {
          onClose();
          onChange(pickedValue);
        },
      });
    }

    if (mode === "time") {
      openTimeDialog(value);
    } else {
      DateTimePickerAndroid.open({
        ...sharedOptions,
        mode: "date",
        value,
        minimumDate,
        maximumDate,
        onValueChange: (_event, day) => openTimeDialog(day),
      });
    }
  });

  useEffect(() => openDialogs(), []);
  return null;
}

export const DateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;
