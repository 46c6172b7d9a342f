import type { Locator, Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp): Locator {
  // The last match, because a dialog renders after the screen that it covers.
  return page.getByRole("button", { name, exact: true }).last();
}

export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

export function selectRadio(page: Page, name: string): Promise<void> {
  return page.getByRole("radio", { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole("textbox", { name: label }).fill(text);
}

export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<Locator["setInputFiles"]>[0],
): Promise<void> {
  const fileChooserPromise = page.waitForEvent("filechooser");
  await pressButtons(page, buttonName);
  await (await fileChooserPromise).setFiles(file);
}

export function enterPin(page: Page, pin: string): Promise<void> {
  return pressButtons(page, ...pin.split(""));
}

export function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return getText(page, text).evaluate((element) => element.scrollIntoView({ block: "center" }));
}
