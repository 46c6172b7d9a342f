import { format } from "node:util";

let consoleMessages: string[] = [];

beforeEach(() => {
  // Friday 2027-01-08 at 12:00 in America/Denver, the zone of the test clock.
  jest.useFakeTimers({ now: new Date("2027-01-08T19:00:00.000Z") });

  consoleMessages = [];
  for (const method of ["error", "warn"] as const) {
    jest.spyOn(console, method).mockImplementation((...values: unknown[]) => {
      consoleMessages.push(format(...values));
    });
  }
});

// A warning from React or from a library fails the test that caused it.
afterEach(() => {
  jest.clearAllMocks();
  expect(consoleMessages).toEqual([]);
});
