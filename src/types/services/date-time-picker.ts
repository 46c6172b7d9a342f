export interface DateTimePickerProps {
  label: string;
  mode: "datetime" | "time";
  value: Date;
  /** The IANA zone in which `value` is shown and picked. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Android bounds only the day, so `value` can lie outside the bounds by hours. */
  onChange: (value: Date) => void;
  /** Called by a picker that is a dialog, once it has closed. */
  onClose: () => void;
}
