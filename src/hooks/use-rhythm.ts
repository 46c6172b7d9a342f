import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/hooks/query-keys";
import { useAction, type Action } from "@/hooks/use-action";
import { useCurrentDate } from "@/hooks/use-clock-value";
import { usePagedRecords, type PagedRecords } from "@/hooks/use-paged-records";
import { useIsPremium } from "@/hooks/use-premium";
import { useServices } from "@/hooks/use-services";
import type { RecordList } from "@/lib/database/read-records";
import { getVisibleDates, type VisibleDates } from "@/lib/rhythm/date-access";
import {
  deleteMoodEntry,
  saveMoodEntry,
  type MoodEntryInput,
  type MoodSaveStatus,
} from "@/lib/rhythm/mood-actions";
import { readMoodChart, type ChartRange, type MoodChart } from "@/lib/rhythm/mood-chart";
import {
  findMoodEntry,
  hasEntryBefore,
  listMoodEntries,
  listMoodHistory,
  listRecentTags,
} from "@/lib/rhythm/mood-queries";
import { addCalendarDays, getMonthStart } from "@/lib/time/calendar-date";
import type { CalendarDate } from "@/types/fields";
import type { MoodEntry } from "@/types/rhythm";

export function useVisibleDates(): VisibleDates {
  const currentDate = useCurrentDate();
  const isPremium = useIsPremium();
  return getVisibleDates(currentDate, { isPremium });
}

export function useMoodEntry(date: CalendarDate): UseQueryResult<MoodEntry | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...queryKeys.moodEntries, "byDate", date],
    queryFn: () => findMoodEntry(database, date),
    // Dropped once unobserved, so that a form never opens on an outdated entry.
    gcTime: 0,
  });
}

export function useMoodHistory(earliestDate: CalendarDate): PagedRecords<MoodEntry> {
  const { database } = useServices();
  return usePagedRecords([...queryKeys.moodEntries, "history", earliestDate], (page) =>
    listMoodHistory(database, earliestDate, page),
  );
}

export function useHasEntryBefore(date: CalendarDate): UseQueryResult<boolean> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...queryKeys.moodEntries, "hasEntryBefore", date],
    queryFn: () => hasEntryBefore(database, date),
  });
}

export function useMonthEntries(monthStart: CalendarDate): UseQueryResult<RecordList<MoodEntry>> {
  const { database } = useServices();
  const lastDate = addCalendarDays(getMonthStart(monthStart, 1), -1);
  return useQuery({
    queryKey: [...queryKeys.moodEntries, "month", monthStart],
    queryFn: () => listMoodEntries(database, { firstDate: monthStart, lastDate }),
  });
}

export function useMoodChart(
  range: ChartRange,
  currentDate: CalendarDate,
): UseQueryResult<MoodChart> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...queryKeys.moodEntries, "chart", range, currentDate],
    queryFn: () => readMoodChart(database, range, currentDate),
    placeholderData: keepPreviousData,
  });
}

export function useRecentTags({ isEnabled }: { isEnabled: boolean }): UseQueryResult<string[]> {
  const { database } = useServices();
  const { earliestDate } = useVisibleDates();
  return useQuery({
    queryKey: [...queryKeys.moodEntries, "recentTags", earliestDate],
    queryFn: () => listRecentTags(database, earliestDate),
    enabled: isEnabled,
  });
}

export function useSaveMoodEntry(): Action<MoodEntryInput, MoodSaveStatus> {
  const services = useServices();
  return useAction(
    (input: MoodEntryInput) => saveMoodEntry(services, input),
    [queryKeys.moodEntries, queryKeys.insights],
  );
}

export function useDeleteMoodEntry(date: CalendarDate): Action {
  const { database } = useServices();
  return useAction(
    () => deleteMoodEntry(database, date),
    [queryKeys.moodEntries, queryKeys.insights],
  );
}
