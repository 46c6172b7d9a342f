import { addCalendarDays, getMonthStart, listMonthWeeks } from "@/lib/time/calendar-date";

it("steps back across a leap day", () => {
  expect(addCalendarDays("2028-03-01", -1)).toBe("2028-02-29");
});

it("finds the start of the previous month from the 31st", () => {
  expect(getMonthStart("2027-03-31", -1)).toBe("2027-02-01");
});

it.each([
  { firstWeekdayIndex: 0, expectedColumnIndex: 5 },
  { firstWeekdayIndex: 1, expectedColumnIndex: 4 },
  { firstWeekdayIndex: 6, expectedColumnIndex: 6 },
])(
  "puts Friday in column $expectedColumnIndex when firstWeekdayIndex is $firstWeekdayIndex",
  ({ firstWeekdayIndex, expectedColumnIndex }) => {
    expect(listMonthWeeks("2027-01-01", firstWeekdayIndex).flat().indexOf("2027-01-01")).toBe(
      expectedColumnIndex,
    );
  },
);

it("pads the last week of a month with null", () => {
  expect(listMonthWeeks("2027-01-01", 0).at(-1)).toEqual([
    "2027-01-31",
    null,
    null,
    null,
    null,
    null,
    null,
  ]);
});
