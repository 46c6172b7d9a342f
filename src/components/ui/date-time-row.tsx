import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { useServices } from "@/hooks/use-services";
import type { DateTimePickerProps } from "@/types/services/date-time-picker";

interface DateTimeRowProps extends Omit<DateTimePickerProps, "onClose"> {
  valueText: string;
}

/** A row that shows `valueText` and opens the platform's picker. Place it in a RowGroup. */
export function DateTimeRow({ valueText, ...pickerProps }: DateTimeRowProps): ReactNode {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <ListRow
        icon="time-outline"
        title={pickerProps.label}
        subtitle={valueText}
        isExpanded={isOpen}
        onPress={togglePicker}
      />
      {isOpen && <DateTimePicker {...pickerProps} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
