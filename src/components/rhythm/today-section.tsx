import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { CancelEditButton } from "@/components/rhythm/cancel-edit-button";
import { EntrySummary } from "@/components/rhythm/entry-summary";
import { MoodFields } from "@/components/rhythm/mood-fields";
import { SaveMoodButton } from "@/components/rhythm/save-mood-button";
import { YesterdayOffer } from "@/components/rhythm/yesterday-offer";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { PageHeader } from "@/components/ui/page-header";
import { RetryNotice } from "@/components/ui/retry-notice";
import { useDateFormatter } from "@/hooks/use-date-formatter";
import { useMoodEntry } from "@/hooks/use-rhythm";
import { commonText } from "@/i18n/en/common";
import { rhythmText } from "@/i18n/en/rhythm";
import { createMoodDraft, type MoodDraft } from "@/lib/rhythm/mood-draft";
import type { CalendarDate } from "@/types/fields";

interface PendingEdit {
  /** The date of the entry. It does not move at midnight. */
  date: CalendarDate;
  lastChangedOn: CalendarDate;
  changes: Partial<MoodDraft>;
}

/** The header of the Rhythm tab, and today's entry as a form or as a summary. */
export function TodaySection({ currentDate }: { currentDate: CalendarDate }): ReactNode {
  const { formatCalendarDate } = useDateFormatter();
  const [edit, setEdit] = useState<PendingEdit | null>(null);
  // An edit without changes does not pin its date.
  if (edit && edit.lastChangedOn !== currentDate && Object.keys(edit.changes).length === 0) {
    setEdit(null);
  }
  const date = edit?.date ?? currentDate;
  const { data: entry, error, refetch } = useMoodEntry(date);
  const isFormOpen = entry === null || edit !== null;
  const draft = createMoodDraft(entry ?? null, edit?.changes ?? {});
  const question =
    date === currentDate
      ? rhythmText.todayQuestion
      : rhythmText.formatDayQuestion(formatCalendarDate(date, "weekday"));

  function applyChanges(changes: Partial<MoodDraft>): void {
    setEdit((previousEdit) => ({
      date,
      lastChangedOn: currentDate,
      changes: { ...previousEdit?.changes, ...changes },
    }));
  }

  function moveFormToDate(targetDate: CalendarDate): void {
    setEdit({ date: targetDate, lastChangedOn: currentDate, changes: edit?.changes ?? {} });
  }

  return (
    <>
      <PageHeader
        overline={rhythmText.overline}
        title={isFormOpen ? question : rhythmText.title}
        action={
          <IconButton
            icon="calendar-outline"
            label={rhythmText.calendar.title}
            onPress={() => router.navigate("/rhythm/calendar")}
          />
        }
      />
      {date === currentDate && (
        <YesterdayOffer currentDate={currentDate} onAccept={moveFormToDate} />
      )}
      {error && <RetryNotice message={rhythmText.entryFailed} onRetry={refetch} />}
      {isFormOpen && (
        <>
          <MoodFields date={date} draft={draft} onChange={applyChanges} />
          <SaveMoodButton date={date} draft={draft} onSaved={() => setEdit(null)} />
          {edit && (
            <CancelEditButton
              hasUnsavedText={draft.note !== (entry?.note ?? "")}
              onCancel={() => setEdit(null)}
            />
          )}
        </>
      )}
      {entry && !isFormOpen && (
        <Card className="p-4">
          <EntrySummary
            entry={entry}
            title={rhythmText.formatTodaySummary(rhythmText.moods[entry.mood])}
            faceSize={48}
            trailing={<Chip label={commonText.edit} onPress={() => applyChanges({})} />}
          />
        </Card>
      )}
    </>
  );
}
