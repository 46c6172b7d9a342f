import { screen } from "@testing-library/react-native";

import { insertRecordSet } from "@/lib/database/write-records";
import { SLOW_PRICE_MS, SLOW_PURCHASE_MS } from "@dev/fakes/billing";
import { suspendApp } from "@test/support/app-state";
import {
  buildDailyEntries,
  buildList,
  buildOrbit,
  buildScript,
  buildTextAnchor,
} from "@test/support/builders";
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from "@test/support/create-test-services";
import { HOME_TITLE, PAYWALL_TITLE } from "@test/support/expected-text";
import { doubleTapButton, getControl, pressButtons, typeText } from "@test/support/interactions";
import { launchApp, renderApp } from "@test/support/render-app";
import { advanceTime } from "@test/support/timers";

const BUY = "Buy for $14.99";
const FREE_USAGE = /free anchors used/;

async function renderPaywall(billing: TestServiceOptions["billing"]): Promise<TestServices> {
  const services = await renderApp("/anchors", {
    billing,
    records: { anchors: buildList(3, () => buildTextAnchor()) },
  });
  await pressButtons("Add");
  return services;
}

async function startSlowPurchase(): Promise<void> {
  await renderPaywall("slow");
  await advanceTime(SLOW_PRICE_MS);
  await pressButtons(BUY);
}

describe("the paywall", () => {
  it("disables buying while the price loads", async () => {
    await renderPaywall("slow");
    expect(getControl("button", "Checking the price…")).toBeDisabled();
  });

  it("shows the store's price and the one-time note", async () => {
    await renderPaywall("success");
    expect(getControl("button", BUY)).toBeEnabled();
    expect(screen.getByText("One-time purchase. No subscription.")).toBeOnTheScreen();
  });

  it("shows progress while buying", async () => {
    await startSlowPurchase();
    await advanceTime(29_999);
    expect(getControl("button", "Waiting for the store…")).toBeBusy();
  });

  it("offers a retry after 30 s", async () => {
    await startSlowPurchase();
    await advanceTime(30_000);
    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    expect(getControl("button", BUY)).toBeEnabled();
  });

  it.each([
    ["pending", /waiting for approval/],
    ["fail", /didn't accept this purchase/],
  ] as const)(
    "stays open with an explanation when the purchase result is %s",
    async (billing, expectedText) => {
      await renderPaywall(billing);
      await pressButtons(BUY);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("shows no error after a cancellation", async () => {
    await renderPaywall("cancel");
    await pressButtons(BUY);
    expect(getControl("button", BUY)).toBeEnabled();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("disables Buy with a notice when the store is unreachable", async () => {
    await renderPaywall("offline");
    expect(getControl("button", "Buy")).toBeDisabled();
    expect(screen.getByText(/can't be reached/)).toBeOnTheScreen();
  });

  it("enables Buy after a successful retry", async () => {
    const { billing } = await renderPaywall("offline");
    jest.spyOn(billing, "getPrice").mockResolvedValue("12,99 €");
    await pressButtons("Try again");
    expect(getControl("button", "Buy for 12,99 €")).toBeEnabled();
  });

  it("says when there is nothing to restore", async () => {
    await renderPaywall("success");
    await pressButtons("Restore purchase");
    expect(screen.getByText(/No earlier purchase/)).toBeOnTheScreen();
  });

  it("offers no purchase to a premium user", async () => {
    await renderApp("/paywall", { isPremium: true });
    expect(screen.getByText("Premium is yours")).toBeOnTheScreen();
    expect(screen.queryByText(BUY)).toBeNull();
  });
});

describe("a purchase", () => {
  it("returns to the previous screen with the limit lifted", async () => {
    await renderPaywall("success");
    await pressButtons(BUY, "Add");
    expect(screen.getByLabelText("Text memory")).toBeOnTheScreen();
  });

  it("starts once for a double tap", async () => {
    const buy = jest.spyOn((await renderPaywall("success")).billing, "buy");
    await doubleTapButton(BUY);
    expect(buy).toHaveBeenCalledTimes(1);
  });

  it("unlocks when it completes after the timeout", async () => {
    await startSlowPurchase();
    await advanceTime(SLOW_PURCHASE_MS);
    expect(screen.getByText("Premium is yours")).toBeOnTheScreen();
  });

  it("unlocks when it completes after the paywall was closed", async () => {
    await startSlowPurchase();
    await pressButtons("Close");
    expect(screen.getByText(FREE_USAGE)).toBeOnTheScreen();
    await advanceTime(SLOW_PURCHASE_MS);
    expect(screen.queryByText(FREE_USAGE)).toBeNull();
  });

  it("keeps the draft whose save reached the limit", async () => {
    const { database } = await renderApp("/anchors/new");
    await typeText("Text memory", "The lake house");
    await database.runTransaction((transaction) =>
      insertRecordSet(transaction, { anchors: buildList(3, () => buildTextAnchor()) }),
    );
    await pressButtons("Save", BUY);
    expect(screen.getByLabelText("Text memory")).toHaveDisplayValue("The lake house");
  });
});

describe("the entitlement", () => {
  it("stays premium on an offline launch", async () => {
    await renderApp("/settings", { isPremium: true, billing: "offline" });
    expect(screen.getByText("Premium is yours")).toBeOnTheScreen();
  });

  it("does not delay the first screen while currentEntitlement is pending", async () => {
    const services = await createTestServices();
    services.billing.currentEntitlement = () => new Promise(jest.fn());
    await launchApp(services);
    expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
  });

  it("is reported as unreadable, not as free, when its cache is corrupt offline", async () => {
    const services = await createTestServices({ billing: "offline" });
    services.secureStorage.values.set("entitlement", "{");
    await launchApp(services, "/settings");
    expect(screen.getByText(/Premium status didn.t load/)).toBeOnTheScreen();
  });

  it("is refreshed on return to the foreground", async () => {
    const { billing } = await renderApp("/settings");
    await billing.buy();
    await suspendApp();
    expect(screen.getByText("Premium is yours")).toBeOnTheScreen();
  });
});

describe("after a refund with 10 anchors and 3 active orbits", () => {
  function renderRefunded(url: string): Promise<TestServices> {
    const records = {
      anchors: buildList(10, () => buildTextAnchor()),
      orbits: buildList(3, () => buildOrbit()),
      moodEntries: buildDailyEntries(31),
      scripts: buildList(5, () => buildScript()),
    };
    return renderApp(url, { isPremium: true, billing: "refunded", records });
  }

  it("shows every anchor", async () => {
    await renderRefunded("/anchors");
    expect(screen.getAllByText("A memory")).toHaveLength(10);
  });

  it("keeps every orbit running", async () => {
    await renderRefunded("/orbit");
    expect(screen.getAllByRole("timer")).toHaveLength(3);
  });

  it("shows every user script", async () => {
    await renderRefunded("/scripts");
    expect(screen.getAllByText("My own words")).toHaveLength(5);
  });

  it("still deletes an orbit", async () => {
    await renderRefunded("/orbit");
    await pressButtons("Room to breathe", "Delete", "Delete");
    expect(screen.getAllByRole("timer")).toHaveLength(2);
  });

  it("still edits an anchor", async () => {
    await renderRefunded("/anchors");
    await pressButtons("A memory", "Edit caption");
    await typeText("Caption", "Still mine");
    await pressButtons("Save");
    expect(screen.getByText("Still mine")).toBeOnTheScreen();
  });

  it.each([
    ["/anchors", "Add"],
    ["/orbit", "New orbit"],
  ])("adds nothing at %s", async (url, buttonName) => {
    await renderRefunded(url);
    await pressButtons(buttonName);
    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ["/insights", "Unlock Insights"],
    ["/rhythm", "Unlock lifetime history"],
    ["/scripts/flood-of-texts", "Unlock the full library"],
  ])("locks %s again", async (url, expectedText) => {
    await renderRefunded(url);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("the free limits", () => {
  it("free a slot when an anchor is deleted", async () => {
    await renderPaywall("success");
    await pressButtons("Close", "A memory", "Delete", "Delete", "Add");
    expect(screen.getByLabelText("Text memory")).toBeOnTheScreen();
  });

  it.each(["/anchors/new", "/orbit/new", "/scripts/new", "/scripts/i-need-space/copy"])(
    "turn a direct link to %s into the paywall",
    async (url) => {
      await renderApp(url, {
        records: {
          anchors: buildList(3, () => buildTextAnchor()),
          orbits: [buildOrbit()],
          scripts: buildList(3, () => buildScript()),
        },
      });
      expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
    },
  );
});
