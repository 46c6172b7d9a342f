import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { useClockValue } from "@/hooks/use-clock-value";
import { useMoodEntry } from "@/hooks/use-rhythm";
import { rhythmText } from "@/i18n/en/rhythm";
import { addCalendarDays } from "@/lib/time/calendar-date";
import { MINUTE_MS } from "@/lib/time/durations";
import { getCurrentHour } from "@/lib/time/local-time";
import type { CalendarDate } from "@/types/fields";

const OFFER_END_HOUR = 4;

interface YesterdayOfferProps {
  currentDate: CalendarDate;
  onAccept: (previousDate: CalendarDate) => void;
}

export function YesterdayOffer({ currentDate, onAccept }: YesterdayOfferProps): ReactNode {
  const isWithinOfferHours = useClockValue(
    (clock) => getCurrentHour(clock) < OFFER_END_HOUR,
    MINUTE_MS,
  );
  const previousDate = addCalendarDays(currentDate, -1);
  const { data: entry } = useMoodEntry(previousDate);

  if (!isWithinOfferHours || entry !== null) {
    return null;
  }
  return (
    <View className="-my-2 items-start">
      <Chip
        icon="moon-outline"
        label={rhythmText.logYesterday}
        onPress={() => onAccept(previousDate)}
      />
    </View>
  );
}
