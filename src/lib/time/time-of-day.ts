// A time of day is `HH:mm` with no date or zone. Formatters and pickers take it as a Date in UTC,
// where no daylight-saving change can shift it.

export function convertTimeOfDayToUtcDate(timeOfDay: string): Date {
  return new Date(`2000-01-01T${timeOfDay}:00Z`);
}

export function convertUtcDateToTimeOfDay(date: Date): string {
  return date.toISOString().slice(11, 16);
}
