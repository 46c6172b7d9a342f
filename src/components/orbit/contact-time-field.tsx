import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { DateTimeRow } from "@/components/ui/date-time-row";
import { Notice } from "@/components/ui/notice";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { useServices } from "@/hooks/use-services";
import { orbitText } from "@/i18n/en/orbit";
import { findContactTimeError, type ContactTimeError } from "@/lib/orbit/contact-time";

interface ContactTimeValue {
  /** Null until the user picks a time. A null value is saved as the current time. */
  time: Date | null;
  error: ContactTimeError | null;
}

export const DEFAULT_CONTACT_TIME: ContactTimeValue = { time: null, error: null };

interface ContactTimeFieldProps {
  label: string;
  value: ContactTimeValue;
  /** The earliest valid time, as a timestamp. */
  startAt?: string;
  onChange: (value: ContactTimeValue) => void;
}

export function ContactTimeField({
  label,
  value: { time, error },
  startAt,
  onChange,
}: ContactTimeFieldProps): ReactNode {
  const { clock } = useServices();
  const { formatInstant } = useDateFormatter();
  const [mountTime] = useState(clock.getCurrentTime);
  // The iOS picker throws when minimumDate exceeds maximumDate, as it can after a clock change.
  const minimumDate =
    startAt !== undefined && new Date(startAt) < mountTime ? new Date(startAt) : undefined;

  function changeTime(pickedTime: Date): void {
    onChange({
      time: pickedTime,
      error: findContactTimeError(pickedTime, { currentTime: clock.getCurrentTime(), startAt }),
    });
  }

  return (
    <View className="gap-2">
      {error && <Notice tone="error" message={orbitText.contactTimeErrors[error]} />}
      <View className="rounded-control border border-accent/20 bg-card/85 px-4">
        <DateTimeRow
          mode="datetime"
          label={label}
          value={time ?? mountTime}
          valueText={
            time
              ? orbitText.formatDateTime(
                  formatInstant(time, "weekdayMonthDay"),
                  formatInstant(time, "time"),
                )
              : orbitText.justNow
          }
          timeZone={clock.getTimeZone()}
          minimumDate={minimumDate}
          maximumDate={mountTime}
          onChange={changeTime}
        />
      </View>
    </View>
  );
}
