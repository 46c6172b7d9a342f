import { screen } from "@testing-library/react-native";

import { verifyPin } from "@/lib/lock/pin";
import { readSettings } from "@/lib/settings/settings";
import type { TestServices } from "@test/support/create-test-services";
import { enterPin, getControl, pressButtons, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";

const PIN = "2580";

async function renderWithLock(): Promise<TestServices> {
  const services = await renderApp("/settings");
  await pressControl("switch", "App lock");
  await enterPin(PIN + PIN);
  return services;
}

it("warns during setup that a forgotten PIN requires deleting all data", async () => {
  await renderApp("/settings/pin");
  expect(
    screen.getByText(/forgotten PIN can only be cleared by deleting all data/),
  ).toBeOnTheScreen();
});

it("enables the lock without locking the open app", async () => {
  await renderWithLock();
  expect(getControl("switch", "App lock")).toBeChecked();
});

it("does not enable the lock when the two entries differ", async () => {
  const { settingsStorage } = await renderApp("/settings/pin");
  await enterPin(`${PIN}1111`);
  expect(screen.getByText(/didn't match/)).toBeOnTheScreen();
  expect(await readSettings(settingsStorage)).toMatchObject({ isLockEnabled: false });
});

it("changes the PIN after the current one is entered", async () => {
  const services = await renderWithLock();
  await pressButtons("Change PIN");
  await enterPin(`${PIN}13571357`);
  expect(await verifyPin(services, "1357")).toBe(true);
});

it("does not change the PIN without the current one", async () => {
  const services = await renderWithLock();
  await pressButtons("Change PIN");
  await enterPin("13571357");
  expect(await verifyPin(services, PIN)).toBe(true);
});

it.each([
  { enteredPin: PIN, isLockEnabled: false },
  { enteredPin: "1111", isLockEnabled: true },
])(
  "has isLockEnabled $isLockEnabled after a removal with $enteredPin",
  async ({ enteredPin, isLockEnabled }) => {
    const { settingsStorage } = await renderWithLock();
    await pressControl("switch", "App lock");
    await enterPin(enteredPin);
    expect(await readSettings(settingsStorage)).toMatchObject({ isLockEnabled });
  },
);

it("shows an error when the removal cannot be written", async () => {
  const { faults } = await renderWithLock();
  await pressControl("switch", "App lock");
  faults.failWrite(0);
  await enterPin(PIN);
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});
