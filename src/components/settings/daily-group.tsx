import type { ReactNode } from "react";

import { DateTimeRow } from "@/components/ui/date-time-row";
import { ErrorNotice } from "@/components/ui/error-notice";
import { PermissionNotice } from "@/components/ui/permission-notice";
import { RowGroup } from "@/components/ui/row-group";
import { SwitchRow } from "@/components/ui/switch-row";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { useHasNotificationPermission, useSetReminder } from "@/hooks/use-reminder";
import { useWriteSetting } from "@/hooks/use-settings";
import { reminderText } from "@/i18n/en/reminder";
import { settingsText } from "@/i18n/en/settings";
import { DEFAULT_REMINDER_TIME } from "@/lib/reminder/reminder";
import { convertTimeOfDayToUtcDate, convertUtcDateToTimeOfDay } from "@/lib/time/time-of-day";
import type { Settings } from "@/types/settings";

export function DailyGroup({
  settings: { reminderTime, isVibrationEnabled },
}: {
  settings: Settings;
}): ReactNode {
  const { formatTimeOfDay } = useDateFormatter();
  const { data: hasPermission } = useHasNotificationPermission();
  const setReminder = useSetReminder();
  const writeVibration = useWriteSetting("isVibrationEnabled");
  const isReminderBlocked =
    hasPermission === false && (reminderTime !== null || setReminder.data === "denied");

  return (
    <>
      <RowGroup title={settingsText.groups.daily}>
        <SwitchRow
          icon="notifications-outline"
          title={reminderText.title}
          subtitle={reminderText.subtitle}
          isOn={reminderTime !== null}
          onChange={(isOn) => setReminder.mutate(isOn ? DEFAULT_REMINDER_TIME : null)}
        />
        {reminderTime !== null && (
          <DateTimeRow
            mode="time"
            label={reminderText.time}
            value={convertTimeOfDayToUtcDate(reminderTime)}
            valueText={formatTimeOfDay(reminderTime)}
            timeZone="UTC"
            onChange={(pickedTime) => setReminder.mutate(convertUtcDateToTimeOfDay(pickedTime))}
          />
        )}
        <SwitchRow
          icon="radio-outline"
          title={settingsText.vibration}
          isOn={isVibrationEnabled}
          onChange={writeVibration.run}
        />
      </RowGroup>
      {isReminderBlocked && <PermissionNotice message={reminderText.permissionDenied} />}
      <ErrorNotice error={setReminder.error ?? writeVibration.error} />
    </>
  );
}
