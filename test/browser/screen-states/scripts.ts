import { pressButtons, selectRadio } from "@test/browser/support/actions";
import type { ScreenState } from "@test/browser/support/screen-state";

export const SCRIPT_STATES: ScreenState[] = [
  { name: "scripts-list", url: "/scripts?scenario=empty", expectedText: "When it goes quiet" },
  {
    name: "scripts-list-locked",
    url: "/scripts?scenario=empty",
    prepare: (page) => selectRadio(page, "Ending it"),
    expectedText: "We want different things",
  },
  {
    name: "scripts-detail-copied",
    url: "/scripts/i-need-space?scenario=empty",
    prepare: (page) => pressButtons(page, "Copy"),
    expectedText: "Copied",
  },
  {
    name: "scripts-detail-locked",
    url: "/scripts/flood-of-texts?scenario=empty",
    expectedText: "Unlock the full library",
  },
  { name: "scripts-form", url: "/scripts/new?scenario=empty", expectedText: "0 / 1,500" },
  {
    name: "scripts-form-copy",
    url: "/scripts/i-need-space/copy?scenario=empty",
    expectedText: "/ 1,500",
  },
  {
    name: "scripts-detail-own",
    url: "/scripts/when-it-goes-quiet/copy?scenario=empty",
    prepare: (page) => pressButtons(page, "Save", /Safe Scripts/, /Yours/),
    expectedText: "Delete",
  },
];
