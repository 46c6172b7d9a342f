import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { PageHeader } from "@/components/ui/page-header";
import { useClockValue, useCurrentDate } from "@/hooks/use-clock-value";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { homeText } from "@/i18n/en/home";
import { MINUTE_MS } from "@/lib/time/durations";
import { getCurrentHour } from "@/lib/time/local-time";

export function HomeHeader(): ReactNode {
  const { formatCalendarDate } = useDateFormatter();
  const currentDate = useCurrentDate();
  const currentHour = useClockValue(getCurrentHour, MINUTE_MS);

  return (
    <PageHeader
      overline={homeText.formatOverline(formatCalendarDate(currentDate, "weekday"), currentHour)}
      title={homeText.title}
      action={
        <IconButton
          icon="settings-outline"
          label={homeText.settings}
          onPress={() => router.navigate("/settings")}
        />
      }
    />
  );
}
