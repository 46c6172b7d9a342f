import type { ReactNode } from "react";

import { DayDetail } from "@/components/rhythm/day-detail";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { StackScreen } from "@/components/ui/stack-screen";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { useRouteParam } from "@/hooks/use-route-param";
import { calendarDateSchema } from "@/types/fields";

export default function DayScreen(): ReactNode {
  const { formatCalendarDate } = useDateFormatter();
  const date = useRouteParam("date", calendarDateSchema);

  if (date === null) {
    return <NotFoundScreen />;
  }
  return (
    <StackScreen title={formatCalendarDate(date, "weekdayMonthDayYear")}>
      <DayDetail key={date} date={date} />
    </StackScreen>
  );
}
