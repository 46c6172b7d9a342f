import { fireEvent, screen } from "@testing-library/react-native";

import { buildImageAnchor, buildList, buildTextAnchor } from "@test/support/builders";
import type { TestServices } from "@test/support/create-test-services";
import { doubleTapButton, pressButtons, typeText } from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";
import { readTable } from "@test/support/stored-data";

async function renderTypedForm(): Promise<TestServices> {
  const services = await renderApp("/anchors");
  await pressButtons("Add");
  await typeText("Text memory", "The lake house");
  return services;
}

describe("adding an anchor", () => {
  it("shows a saved text memory in the grid", async () => {
    await renderTypedForm();
    await pressButtons("Save");
    expect(screen.getByText("The lake house")).toBeOnTheScreen();
  });

  it("shows how many free anchors are used", async () => {
    await renderApp("/anchors", { records: { anchors: [buildTextAnchor()] } });
    expect(screen.getByText("1 of 3 free anchors used")).toBeOnTheScreen();
  });

  it("creates one record for a double tap", async () => {
    const services = await renderTypedForm();
    await doubleTapButton("Save");
    expect(await readTable(services, "anchors")).toHaveLength(1);
  });

  it("previews a picked photo before storing it", async () => {
    const { imageStore } = await renderApp("/anchors/new");
    await pressButtons("Photo or screenshot");
    expect(screen.getByLabelText("The photo you chose")).toBeOnTheScreen();
    expect(imageStore.files.size).toBe(0);
  });

  it.each([[["Save"]], [["Close", "Discard"]]])(
    "deletes the temporary copies after %j",
    async (buttonNames) => {
      const { photoLibrary } = await renderApp("/anchors/new");
      await pressButtons("Photo or screenshot", ...buttonNames);
      expect(photoLibrary.temporaryUris.size).toBe(0);
    },
  );

  it("keeps the text when the user declines to discard it", async () => {
    await renderTypedForm();
    await pressButtons("Close", "Keep editing");
    expect(screen.getByLabelText("Text memory")).toHaveDisplayValue("The lake house");
  });
});

describe("with photo permission denied", () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await renderTypedForm();
    jest.spyOn(services.photoLibrary, "pickPhoto").mockResolvedValue({ status: "denied" });
    await pressButtons("Photo or screenshot");
  });

  it("offers the system settings", async () => {
    await pressButtons("Open phone settings");
    expect(services.linking.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("still saves a text memory", async () => {
    await pressButtons("Save");
    expect(await readTable(services, "anchors")).toMatchObject([
      { kind: "text", text: "The lake house" },
    ]);
  });
});

describe("an anchor's detail", () => {
  it("shows an edited caption", async () => {
    await renderApp("/anchors", { records: { anchors: [buildTextAnchor()] } });
    await pressButtons("A memory", "Edit caption");
    await typeText("Caption", " From my aunt ");
    await pressButtons("Save");
    expect(screen.getByText("From my aunt")).toBeOnTheScreen();
  });

  it("shows a fallback for an image that fails to load", async () => {
    const anchor = buildImageAnchor();
    await renderApp(`/anchors/${anchor.id}`, { records: { anchors: [anchor] } });
    fireEvent(screen.getByLabelText("Photo"), "error", {
      nativeEvent: { error: "decoding failed" },
    });
    expect(screen.getByText("This image can't be shown")).toBeOnTheScreen();
  });

  it("deletes an anchor whose image file is missing", async () => {
    const anchor = buildImageAnchor();
    const services = await renderApp(`/anchors/${anchor.id}`, { records: { anchors: [anchor] } });
    services.imageStore.files.clear();
    await pressButtons("Delete", "Delete");
    expect(await readTable(services, "anchors")).toEqual([]);
  });
});

describe("a random anchor", () => {
  it("invites the first anchor when there is none", async () => {
    await renderApp("/");
    await pressButtons("Random Anchor");
    expect(screen.getByText("Add your first anchor")).toBeOnTheScreen();
  });

  it("is never the same twice running", async () => {
    await renderApp("/anchors", {
      records: { anchors: buildList(2, (index) => buildTextAnchor({ text: `Memory ${index}` })) },
    });
    await pressButtons("Random");
    for (let drawIndex = 0; drawIndex < 12; drawIndex += 1) {
      const otherText = screen.queryByText("Memory 0") ? "Memory 1" : "Memory 0";
      await pressButtons("Another");
      expect(screen.getByText(otherText)).toBeOnTheScreen();
    }
  });

  it("says so when no other anchor exists", async () => {
    await renderApp("/anchors/random", { records: { anchors: [buildTextAnchor()] } });
    await pressButtons("Another");
    expect(screen.getByText("This is your only anchor so far.")).toBeOnTheScreen();
  });
});
