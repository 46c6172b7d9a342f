import { ANCHOR_STATES } from "@test/browser/screen-states/anchors";
import { APP_STATES } from "@test/browser/screen-states/app";
import { INSIGHT_STATES } from "@test/browser/screen-states/insights";
import { LOCK_STATES } from "@test/browser/screen-states/lock";
import { ORBIT_STATES } from "@test/browser/screen-states/orbit";
import { PAYWALL_STATES } from "@test/browser/screen-states/premium";
import { RHYTHM_STATES } from "@test/browser/screen-states/rhythm";
import { SCRIPT_STATES } from "@test/browser/screen-states/scripts";
import { SETTINGS_STATES } from "@test/browser/screen-states/settings";
import { SOS_STATES } from "@test/browser/screen-states/sos";
import { VOID_STATES } from "@test/browser/screen-states/void";

export const SCREEN_STATES = [
  ...APP_STATES,
  ...SOS_STATES,
  ...VOID_STATES,
  ...ORBIT_STATES,
  ...ANCHOR_STATES,
  ...SCRIPT_STATES,
  ...PAYWALL_STATES,
  ...RHYTHM_STATES,
  ...INSIGHT_STATES,
  ...SETTINGS_STATES,
  ...LOCK_STATES,
];
