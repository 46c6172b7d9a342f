import { getLocalTimestamp } from "@/lib/time/local-time";

it.each([
  ["2027-01-08T07:30:00.900Z", "America/Los_Angeles", "2027-01-07T23:30:00-08:00"],
  ["2027-01-08T00:00:00.000Z", "UTC", "2027-01-08T00:00:00+00:00"],
  ["2027-01-07T18:15:00.000Z", "Asia/Kathmandu", "2027-01-08T00:00:00+05:45"],
  ["2027-01-08T12:00:00.000Z", "America/St_Johns", "2027-01-08T08:30:00-03:30"],
  ["2027-03-28T22:30:00.000Z", "Europe/Berlin", "2027-03-29T00:30:00+02:00"],
])("converts %s in %s to %s", (instant, timeZone, expectedTimestamp) => {
  expect(
    getLocalTimestamp({ getCurrentTime: () => new Date(instant), getTimeZone: () => timeZone }),
  ).toBe(expectedTimestamp);
});
