import { screen } from "@testing-library/react-native";

import { getReflectionPrompt } from "@/lib/rhythm/get-reflection-prompt";
import { readSettings } from "@/lib/settings/settings";
import {
  buildImageAnchor,
  buildMoodEntry,
  buildOrbit,
  buildOrbitAttempt,
  buildScript,
} from "@test/support/builders";
import type { TestServiceOptions, TestServices } from "@test/support/create-test-services";
import { STORAGE_FULL_MESSAGE } from "@test/support/expected-text";
import {
  enterPin,
  pickDateTime,
  pressButtons,
  pressControl,
  saveMood,
  typeText,
} from "@test/support/interactions";
import { renderApp } from "@test/support/render-app";
import { readUserData } from "@test/support/stored-data";
import { runWithEachWriteFailing } from "@test/support/write-faults";

const DRAFT_TEXT = "Words worth keeping";

const anchor = buildImageAnchor();
const script = buildScript();
const activeOrbit = buildOrbit({ currentStartAt: "2027-01-01T00:00:00.000Z" });
const endedOrbit = buildOrbit({ status: "ended" });
const records = {
  anchors: [anchor],
  scripts: [script],
  orbits: [activeOrbit, endedOrbit],
  orbitAttempts: [buildOrbitAttempt({ orbitId: activeOrbit.id })],
  moodEntries: [buildMoodEntry({ date: "2027-01-07" })],
};

interface WriteAction extends TestServiceOptions {
  name: string;
  url: string;
  /** The fields that receive DRAFT_TEXT, and must still hold it after a failure. */
  fieldLabels?: string[];
  prepare?: () => Promise<void>;
  submit: () => Promise<void>;
}

const pressSave = (): Promise<void> => pressButtons("Save");
const confirmDeletion = (): Promise<void> => pressButtons("Delete", "Delete");

const toggleReminder = (): Promise<void> => pressControl("switch", "Daily reminder");

async function openPinChange(): Promise<void> {
  await pressControl("switch", "App lock");
  await enterPin("25802580");
  await pressButtons("Change PIN");
}

const WRITE_ACTIONS: WriteAction[] = [
  {
    name: "adding a text anchor",
    url: "/anchors/new",
    fieldLabels: ["Text memory"],
    submit: pressSave,
  },
  {
    name: "adding a photo anchor",
    url: "/anchors/new",
    fieldLabels: ["Caption"],
    submit: () => pressButtons("Photo or screenshot", "Save"),
  },
  {
    name: "editing a caption",
    url: `/anchors/${anchor.id}/caption`,
    fieldLabels: ["Caption"],
    submit: pressSave,
  },
  { name: "deleting an anchor", url: `/anchors/${anchor.id}`, submit: confirmDeletion },
  {
    name: "adding a script",
    url: "/scripts/new",
    fieldLabels: ["Title", "Message"],
    submit: pressSave,
  },
  {
    name: "editing a script",
    url: `/scripts/${script.id}/edit`,
    fieldLabels: ["Message"],
    submit: pressSave,
  },
  { name: "deleting a script", url: `/scripts/${script.id}`, submit: confirmDeletion },
  {
    name: "sealing an orbit",
    url: "/orbit/new",
    fieldLabels: ["Your intention", "Label"],
    submit: () => pressButtons("Seal"),
  },
  {
    name: "recording contact",
    url: `/orbit/${activeOrbit.id}`,
    submit: () => pressButtons("I broke contact", "Yes, log it"),
  },
  {
    name: "restarting at once",
    url: `/orbit/${activeOrbit.id}`,
    prepare: () => pressButtons("I broke contact", "Yes, log it"),
    submit: () => pressButtons("Start again"),
  },
  {
    name: "restarting later",
    url: `/orbit/${endedOrbit.id}`,
    submit: () => pressButtons("Start again"),
  },
  {
    name: "ending an orbit",
    url: `/orbit/${activeOrbit.id}`,
    submit: () => pressButtons("End orbit", "End orbit"),
  },
  { name: "deleting an orbit", url: `/orbit/${activeOrbit.id}`, submit: confirmDeletion },
  {
    name: "logging today",
    url: "/rhythm",
    fieldLabels: [getReflectionPrompt("2027-01-08")],
    submit: () => saveMood("Good"),
  },
  {
    name: "editing a past day",
    url: "/rhythm/2027-01-07",
    fieldLabels: [getReflectionPrompt("2027-01-07")],
    submit: pressSave,
  },
  { name: "deleting a past day", url: "/rhythm/2027-01-07", submit: confirmDeletion },
  {
    name: "enabling the reminder",
    url: "/settings",
    submit: toggleReminder,
  },
  {
    name: "disabling vibration",
    url: "/settings",
    submit: () => pressControl("switch", "Vibration"),
  },
  { name: "enabling the lock", url: "/settings/pin", submit: () => enterPin("25802580") },
  {
    name: "restoring the purchase",
    url: "/settings",
    submit: () => pressButtons("Restore purchase"),
  },
  {
    name: "finishing onboarding",
    url: "/",
    isOnboarded: false,
    submit: () => pressButtons("Next", "Next", "Start"),
  },
  {
    name: "changing the reminder",
    url: "/settings",
    prepare: toggleReminder,
    submit: () => pickDateTime("Reminder time", "2000-01-01T08:00:00Z"),
  },
  {
    name: "disabling the reminder",
    url: "/settings",
    prepare: toggleReminder,
    submit: toggleReminder,
  },
  {
    name: "counting a wrong PIN",
    url: "/settings",
    prepare: openPinChange,
    submit: () => enterPin("1111"),
  },
  {
    name: "changing the PIN",
    url: "/settings",
    prepare: openPinChange,
    submit: () => enterPin("258013571357"),
  },
  {
    name: "buying premium",
    url: "/paywall",
    isPremium: false,
    submit: () => pressButtons(/Buy for/),
  },
  { name: "exporting", url: "/settings/export", submit: () => pressButtons("Export") },
];

async function readState(services: TestServices): Promise<object> {
  return {
    userData: await readUserData(services),
    settings: await readSettings(services.settingsStorage),
    reminder: services.notifications.scheduledNotification,
    temporaryFileCount: services.transferFiles.temporaryFiles.size,
  };
}

it.each(WRITE_ACTIONS)(
  "reports a failure at each write of $name, and loses nothing",
  async ({ url, fieldLabels = [], prepare, submit, isOnboarded, isPremium = true }) => {
    await runWithEachWriteFailing(async (writeIndex) => {
      const services = await renderApp(url, { isOnboarded, isPremium, records });
      await prepare?.();
      for (const label of fieldLabels) {
        await typeText(label, DRAFT_TEXT);
      }
      const expectedState = await readState(services);

      services.faults.failWrite(writeIndex);
      await submit();

      if (services.faults.hasFailed()) {
        expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
        expect(screen.queryAllByDisplayValue(DRAFT_TEXT)).toHaveLength(fieldLabels.length);
        expect(await readState(services)).toEqual(expectedState);
      }
      return services.faults;
    });
  },
);
