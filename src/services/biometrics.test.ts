import { authenticateAsync, isEnrolledAsync } from "expo-local-authentication";

import { biometrics } from "@/services/biometrics";

jest.mock("expo-local-authentication", () => ({
  authenticateAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

const PROMPT = { promptMessage: "Seal", cancelLabel: "Cancel" };

beforeEach(() => {
  jest.mocked(isEnrolledAsync).mockResolvedValue(true);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
});

it("authenticates without the passcode fallback", async () => {
  expect(await biometrics.authenticate(PROMPT)).toBe("success");
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});

it.each([
  ["user_cancel", "canceled"],
  ["system_cancel", "canceled"],
  ["app_cancel", "canceled"],
  ["lockout", "unavailable"],
  ["authentication_failed", "unavailable"],
] as const)("maps the error %s to %s", async (error, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  expect(await biometrics.authenticate(PROMPT)).toBe(expectedResult);
});

it("is unavailable when nothing is enrolled", async () => {
  jest.mocked(isEnrolledAsync).mockResolvedValue(false);
  expect(await biometrics.authenticate(PROMPT)).toBe("unavailable");
});

it("is unavailable when the library rejects", async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error("no activity"));
  expect(await biometrics.authenticate(PROMPT)).toBe("unavailable");
});
