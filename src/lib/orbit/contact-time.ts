export type ContactTimeError = "future" | "before_start";

interface ContactTimeRange {
  currentTime: Date;
  /** The start of the running attempt. A new orbit has none. */
  startAt?: string;
}

/** A `contactAt` of null means the current time, which is always valid. */
export function findContactTimeError(
  contactAt: Date | null,
  { currentTime, startAt }: ContactTimeRange,
): ContactTimeError | null {
  if (contactAt === null) {
    return null;
  }
  if (contactAt > currentTime) {
    return "future";
  }
  return startAt !== undefined && contactAt < new Date(startAt) ? "before_start" : null;
}

export function resolveContactTime(contactAt: Date | null, range: ContactTimeRange): Date {
  const error = findContactTimeError(contactAt, range);
  if (error) {
    throw new RangeError(`contactAt is out of range: ${error}`);
  }
  return contactAt ?? range.currentTime;
}
