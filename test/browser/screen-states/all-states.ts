import { APP_STATES } from "@test/browser/screen-states/app";
import { SOS_STATES } from "@test/browser/screen-states/sos";
import { VOID_STATES } from "@test/browser/screen-states/void";

export const SCREEN_STATES = [...APP_STATES, ...SOS_STATES, ...VOID_STATES];
