import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { RecordSet } from "@/lib/database/tables";
import { MINUTE_MS } from "@/lib/time/durations";
import type { Orbit } from "@/types/orbit";
import { buildOrbit, getTimestampDaysAgo } from "@test/support/builders";
import type { TestServiceOptions, TestServices } from "@test/support/create-test-services";
import { PAYWALL_TITLE } from "@test/support/expected-text";
import {
  doubleTapButton,
  getControl,
  openLink,
  pickDateTime,
  pressButtons,
  typeText,
} from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";
import { readTable } from "@test/support/stored-data";
import { advanceTime, flushUpdates } from "@test/support/timers";

async function renderFilledForm(options?: TestServiceOptions): Promise<TestServices> {
  const services = await renderApp("/orbit", options);
  await pressButtons("New orbit");
  await typeText("Your intention", "Room to heal");
  return services;
}

function renderDetail(orbit: Orbit, otherRecords: Partial<RecordSet> = {}): Promise<TestServices> {
  return renderApp(`/orbit/${orbit.id}`, {
    records: { ...otherRecords, orbits: [orbit, ...(otherRecords.orbits ?? [])] },
  });
}

// fireGestureHandler always completes a gesture at once, so a hold is emitted one state at a time.
async function holdSeal(durationMs: number): Promise<void> {
  const { handlerTag } = getByGestureTestId("hold-to-seal");
  function emitState(oldState: State, state: State): void {
    act(() =>
      DeviceEventEmitter.emit("onGestureHandlerStateChange", { handlerTag, oldState, state }),
    );
  }
  emitState(State.UNDETERMINED, State.BEGAN);
  await advanceTime(durationMs);
  emitState(State.ACTIVE, State.END);
}

describe("creating an orbit", () => {
  it("starts from an earlier last contact, with no attempt", async () => {
    jest.setSystemTime(new Date("2027-01-08T02:00:00-07:00"));
    const services = await renderFilledForm();
    await pickDateTime("Last contact", "2027-01-05T02:00:00-07:00");
    await pressButtons("Seal");
    expect(screen.getByRole("timer")).toHaveTextContent("3d 0h 0m");
    expect(await readTable(services, "orbitAttempts")).toEqual([]);
  });

  it("gives 2 hours for today 20:15, picked at 22:15 in America/Denver", async () => {
    jest.setSystemTime(new Date("2027-01-08T22:15:00-07:00"));
    await renderFilledForm();
    await pickDateTime("Last contact", "2027-01-08T20:15:00-07:00");
    expect(screen.getByText(/Fri, Jan 8 at 8:15\sPM/)).toBeOnTheScreen();
    await pressButtons("Seal");
    expect(screen.getByRole("timer")).toHaveTextContent("0d 2h 0m");
  });

  it("refuses a last contact in the future", async () => {
    await renderFilledForm();
    await pickDateTime("Last contact", "2027-01-08T12:01:00-07:00");
    expect(screen.getByText(/hasn't happened yet/)).toBeOnTheScreen();
    expect(getControl("button", "Seal")).toBeDisabled();
  });

  it("keeps the form when the biometric prompt is canceled", async () => {
    await renderFilledForm({ biometrics: "cancel" });
    await pressButtons("Seal");
    expect(screen.getByLabelText("Your intention")).toHaveDisplayValue("Room to heal");
  });

  it("creates one orbit for a double tap", async () => {
    const services = await renderFilledForm({ isPremium: true });
    await doubleTapButton("Seal");
    expect(await readTable(services, "orbits")).toMatchObject([{ sealMethod: "biometric" }]);
  });
});

describe("sealing without biometrics", () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await renderFilledForm({ biometrics: "unavailable" });
    await pressButtons("Seal");
  });

  it("saves after a 3 s hold", async () => {
    await holdSeal(3000);
    expect(await readTable(services, "orbits")).toMatchObject([{ sealMethod: "hold" }]);
  });

  it("saves nothing after two shorter holds", async () => {
    await holdSeal(2900);
    await holdSeal(2900);
    await advanceTime(5000);
    expect(await readTable(services, "orbits")).toEqual([]);
  });

  it.each(["accessibilityAction", "accessibilityTap"])(
    "saves on the screen-reader event %s",
    async (eventName) => {
      fireEvent(getControl("button", "Press and hold to seal"), eventName);
      await flushUpdates();
      expect(await readTable(services, "orbits")).toMatchObject([{ sealMethod: "hold" }]);
    },
  );
});

describe("an orbit's detail", () => {
  it("counts seconds", async () => {
    await renderDetail(buildOrbit());
    await advanceTime(7000);
    expect(screen.getByText("7s", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("restarts from a contact time in the past", async () => {
    jest.setSystemTime(new Date("2027-01-11T20:00:00-07:00"));
    const services = await renderDetail(buildOrbit({ currentStartAt: getTimestampDaysAgo(10) }));
    await pressButtons("I broke contact");
    await pickDateTime("When", "2027-01-08T20:00:00-07:00");
    await pressButtons("Yes, log it", "Start again");
    expect(await readTable(services, "orbits")).toMatchObject([{ longestMs: 604_800_000 }]);
    expect(screen.getByRole("timer")).toHaveTextContent("3d 0h 0m");
  });

  it("refuses a contact time before the start", async () => {
    await renderDetail(buildOrbit());
    await pressButtons("I broke contact");
    await pickDateTime("When", getTimestampDaysAgo(3));
    expect(getControl("button", "Yes, log it")).toBeDisabled();
  });

  it("says after contact that the days still count", async () => {
    await renderDetail(buildOrbit({ currentStartAt: getTimestampDaysAgo(12) }));
    await pressButtons("I broke contact", "Yes, log it");
    expect(screen.getByText("Those 12 days still count")).toBeOnTheScreen();
  });

  it("ends the immediate restart offer when another screen opens", async () => {
    await renderDetail(buildOrbit());
    await pressButtons("I broke contact", "Yes, log it");
    await openLink("/orbit/new");
    await pressButtons("Close");
    expect(screen.getByText("Paused")).toBeOnTheScreen();
    expect(screen.queryByText("Not now")).toBeNull();
  });

  it("runs a later restart from the current time", async () => {
    await renderDetail(buildOrbit({ status: "ended" }));
    await pressButtons("Start again");
    await advanceTime(MINUTE_MS);
    expect(screen.getByRole("timer")).toHaveTextContent("0d 0h 1m");
  });

  it("opens the paywall for a later restart while another orbit is active", async () => {
    await renderDetail(buildOrbit({ status: "ended" }), { orbits: [buildOrbit()] });
    await pressButtons("Start again");
    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  it("keeps an ended orbit readable in the archive", async () => {
    await renderApp("/orbit", { records: { orbits: [buildOrbit()] } });
    await pressButtons("Room to breathe", "End orbit", "End orbit", "Back");
    expect(screen.queryByText("Room to breathe")).toBeNull();
    await pressButtons("Archived");
    expect(screen.getByText("Room to breathe")).toBeOnTheScreen();
  });

  it("returns to the list after a confirmed deletion", async () => {
    await renderApp("/orbit", { records: { orbits: [buildOrbit()] } });
    await pressButtons("Room to breathe", "Delete", "Delete");
    expect(screen.getByText("No orbit yet")).toBeOnTheScreen();
  });

  it("deletes nothing when the confirmation is canceled", async () => {
    const services = await renderDetail(buildOrbit());
    await pressButtons("Delete", "Cancel");
    expect(await readTable(services, "orbits")).toHaveLength(1);
  });
});
