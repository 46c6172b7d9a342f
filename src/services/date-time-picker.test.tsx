import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimePicker } from "@/services/date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DAY = new Date("2027-01-05T19:00:00Z");
const PICKED_TIME = new Date("2027-01-05T09:00:00Z");

const onChange = jest.fn();
const pickerProps = {
  label: "When",
  mode: "datetime",
  value: new Date(0),
  timeZone: "America/Denver",
  onChange,
} as const;

function confirmAndroidDialog(date: Date): void {
  const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall ?? [];
  options?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);
}

beforeEach(() => {
  render(<DateTimePicker {...pickerProps} onClose={jest.fn()} />);
});

if (Platform.OS === "ios") {
  it("reports each change of the spinner", () => {
    fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), "valueChange", {}, PICKED_TIME);
    expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
  });
} else {
  it("opens the time dialog on the picked day", () => {
    confirmAndroidDialog(PICKED_DAY);
    expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ mode: "time", value: PICKED_DAY, timeZoneName: "America/Denver" }),
    );
  });

  it("reports a value only after both dialogs", () => {
    confirmAndroidDialog(PICKED_DAY);
    confirmAndroidDialog(PICKED_TIME);
    expect(onChange.mock.calls).toEqual([[PICKED_TIME]]);
  });

  it("does not reopen the dialog on a re-render", () => {
    screen.rerender(<DateTimePicker {...pickerProps} onClose={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
