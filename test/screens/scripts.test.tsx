import { screen } from "@testing-library/react-native";

import { buildList, buildScript } from "@test/support/builders";
import { PAYWALL_TITLE } from "@test/support/expected-text";
import { doubleTapButton, pressButtons, pressControl, typeText } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";
import { readTable } from "@test/support/stored-data";

const LOCKED_BODY = /so many messages in a row/;

it("filters the list by category", async () => {
  await renderApp("/scripts");
  await pressControl("radio", "Apology");
  expect(screen.getByText("For the flood of texts")).toBeOnTheScreen();
  expect(screen.queryByText("I need space")).toBeNull();
});

it.each(["/scripts", "/scripts/flood-of-texts", "/scripts/flood-of-texts/copy"])(
  "renders the note but not the body of a locked script at %s",
  async (url) => {
    await renderApp(url);
    expect(screen.getByText(/before they could answer/)).toBeOnTheScreen();
    expect(screen.queryByText(LOCKED_BODY, { includeHiddenElements: true })).toBeNull();
  },
);

it("opens the paywall from a locked card", async () => {
  await renderApp("/scripts");
  await pressButtons("For the flood of texts");
  expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
});

it("shows a premium user the body of every script", async () => {
  await renderApp("/scripts/flood-of-texts", { isPremium: true });
  expect(screen.getByText(LOCKED_BODY)).toBeOnTheScreen();
});

it.each(["on-and-off", "not-tonight", "i-need-space"])(
  "links the script %s to crisis help",
  async (scriptId) => {
    await renderApp(`/scripts/${scriptId}`, { isPremium: true });
    await pressButtons("Crisis help");
    expect(screen.getByText("Afraid of a partner?")).toBeOnTheScreen();
  },
);

it("creates a user script from Edit copy", async () => {
  const services = await renderApp("/scripts/i-need-space");
  await pressButtons("Edit copy");
  await typeText("Message", "Please stop writing.");
  await pressButtons("Save");
  expect(await readTable(services, "scripts")).toMatchObject([
    { source: "user", category: "declining", title: "I need space", body: "Please stop writing." },
  ]);
});

it("lists one new script after a double tap on Save", async () => {
  await renderApp("/scripts");
  await pressButtons("Write your own");
  await typeText("Title", "Sunday plans");
  await typeText("Message", "I can't this week.");
  await doubleTapButton("Save");
  expect(screen.getAllByText("Sunday plans")).toHaveLength(1);
});

it("removes a deleted script from the list", async () => {
  await renderApp("/scripts", { records: { scripts: [buildScript()] } });
  await pressButtons("My script", "Delete", "Delete");
  expect(screen.getByText("Find the words")).toBeOnTheScreen();
  expect(screen.queryByText("My script")).toBeNull();
});

it("shows an error instead of the toast when copying fails", async () => {
  const { clipboard } = await renderApp("/scripts/i-need-space");
  jest.mocked(clipboard.copyText).mockRejectedValue(new Error("setStringAsync returned false"));
  await pressButtons("Copy");
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.queryByText("Copied")).toBeNull();
});

describe("with 3 user scripts on the free tier", () => {
  beforeEach(async () => {
    await renderApp("/scripts", { records: { scripts: buildList(3, () => buildScript()) } });
  });

  it.each([[["Write your own"]], [["I need space", "Edit copy"]]])(
    "opens the paywall for %j",
    async (buttonNames) => {
      await pressButtons(...buttonNames);
      expect(screen.getByText("You've written your 3 free scripts.")).toBeOnTheScreen();
    },
  );

  it("still edits an existing script", async () => {
    await pressButtons("My script", "Edit");
    await typeText("Message", "Better words");
    await pressButtons("Save");
    expect(screen.getByText("Better words")).toBeOnTheScreen();
  });
});
