import { formatNumber } from "@/i18n/en/format-number";

export const commonText = {
  appName: "Evenfall",
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  delete: "Delete",
  deleted: "Deleted",
  dismiss: "Dismiss",
  done: "Done",
  edit: "Edit",
  loading: "Loading",
  next: "Next",
  openSystemSettings: "Open phone settings",
  optional: "optional",
  retry: "Try again",
  save: "Save",
  saved: "Saved",
  sos: "SOS",
  sosLabel: "SOS, calm down now",
  formatCharacterCount: (length: number, maxLength: number): string =>
    `${formatNumber(length)} / ${formatNumber(maxLength)}`,
  formatStep: (stepNumber: number, stepCount: number): string =>
    `Step ${stepNumber} of ${stepCount}`,
  discard: {
    title: "Leave without saving?",
    message: "Your changes here won't be kept.",
    confirm: "Discard",
    cancel: "Keep editing",
  },
  tabs: { index: "Home", void: "Void", orbit: "Orbit", anchors: "Anchors", rhythm: "Rhythm" },
} as const;
