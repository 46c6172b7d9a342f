import { createDateFormatter, type DateFormatter } from "@/lib/time/date-formatter";
import type { LocalePreferences } from "@/types/services/system";

function createFormatter(overrides: Partial<LocalePreferences>): DateFormatter {
  return createDateFormatter(
    {
      locale: "en-US",
      regionCode: null,
      firstWeekdayIndex: 0,
      uses24HourClock: null,
      ...overrides,
    },
    { getCurrentTime: () => new Date(), getTimeZone: () => "America/Denver" },
  );
}

it.each([
  { locale: "en-US", uses24HourClock: true, expectedText: /^21:05$/ },
  { locale: "en-US", uses24HourClock: false, expectedText: /^9:05\sPM$/ },
  { locale: "de-DE", uses24HourClock: null, expectedText: /^21:05$/ },
])(
  "formats a time for $locale with uses24HourClock $uses24HourClock",
  ({ expectedText, ...preferences }) => {
    expect(createFormatter(preferences).formatTimeOfDay("21:05")).toMatch(expectedText);
  },
);

it("formats a calendar date in the locale's order, unshifted by the time zone", () => {
  expect(createFormatter({ locale: "en-GB" }).formatCalendarDate("2027-01-05", "monthDay")).toBe(
    "5 Jan",
  );
});

it.each([
  ["2027-01-01T08:00:00Z", "Jan 1"],
  ["2027-01-01T06:00:00Z", "Dec 31"],
  ["2026-03-01T12:00:00Z", "Mar 1, 2026"],
])("formats the local day of %s as %s", (timestamp, expectedText) => {
  expect(createFormatter({}).formatDay(timestamp)).toBe(expectedText);
});
