import { localization } from "@/services/localization";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "de-DE", regionCode: null }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

it("maps the library's Monday, numbered 2, to weekday index 1", () => {
  expect(localization.getPreferences()).toEqual({
    locale: "de-DE",
    regionCode: null,
    firstWeekdayIndex: 1,
    uses24HourClock: true,
  });
});
