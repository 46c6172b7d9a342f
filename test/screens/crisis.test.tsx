import { screen } from "@testing-library/react-native";

import { createTestServices, type TestServices } from "@test/support/create-test-services";
import { pressButtons, pressControl } from "@test/support/interactions";
import { launchApp } from "@test/support/render-app";

async function renderInRegion(regionCode: string | null): Promise<TestServices> {
  const services = await createTestServices();
  services.device.regionCode = regionCode;
  await launchApp(services, "/crisis");
  return services;
}

it("dials the digits of a number, leading zero included", async () => {
  const { linking } = await renderInRegion("GB");
  await pressButtons("Call National Domestic Abuse Helpline");
  expect(linking.openUrl).toHaveBeenCalledWith("tel:08082000247");
});

it("texts the SMS number of a line, not its phone number", async () => {
  const { linking } = await renderInRegion("US");
  await pressButtons("Text National Domestic Violence Hotline");
  expect(linking.openUrl).toHaveBeenCalledWith("sms:88788");
});

it.each([
  ["US", "Text START to 88788"],
  ["GB", "For women in England"],
  ["SG", "Ambulance"],
])("shows the details of a line in %s as text", async (regionCode, expectedText) => {
  await renderInRegion(regionCode);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([null, "JP"])("shows no number for the unlisted region %s", async (regionCode) => {
  await renderInRegion(regionCode);
  expect(screen.getByText("Call your local emergency number")).toBeOnTheScreen();
  expect(screen.queryByText(/\d{3}/)).toBeNull();
});

it("keeps a chosen country after a restart", async () => {
  const services = await renderInRegion("US");
  await pressButtons(/Change country/);
  await pressControl("radio", "Australia");
  await launchApp(services, "/crisis");
  expect(screen.getByText("Call 000")).toBeOnTheScreen();
});

it("shows a chosen country when the choice cannot be saved", async () => {
  const { faults } = await renderInRegion("US");
  faults.failWrite(0);
  await pressButtons(/Change country/);
  await pressControl("radio", "Australia");
  expect(screen.getByText("Call 000")).toBeOnTheScreen();
});

it("states the number when the device cannot place the call", async () => {
  const { linking } = await renderInRegion("US");
  jest.mocked(linking.openUrl).mockRejectedValue(new Error("no handler for tel:"));
  await pressButtons("Call Emergency");
  expect(screen.getByText(/From any phone, use 911/)).toBeOnTheScreen();
});
