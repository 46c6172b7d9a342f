import { formatCount, formatNumber } from "@/i18n/en/format-number";
import type { ExportSection } from "@/lib/transfer/export-format";
import type { ImportRefusal } from "@/lib/transfer/import-refusal";

const sections: Record<ExportSection, string> = {
  anchors: "Anchors",
  scripts: "Your scripts",
  orbits: "Orbits",
  orbitAttempts: "Past attempts",
  moodEntries: "Check-ins",
  sosSessions: "SOS sessions",
  voidReleases: "Void releases",
  images: "Images",
};

const FILE_REFUSALS = {
  too_large:
    "This file is larger than the free space on your phone. Free up some space and try again.",
  truncated: "This file is empty or cut off. It may not have finished downloading or copying.",
  malformed:
    "This looks like a damaged file, or another kind of file. It isn't valid JSON in UTF-8.",
  oversized_record: "This file has an item larger than 64 MB, which an Evenfall export never does.",
  foreign: "This file isn't an Evenfall export.",
  invalid_version: "This file has a missing or invalid “formatVersion”.",
  newer_version: "This file was made by a newer version of Evenfall. Update the app and try again.",
};

function formatRefusal(refusal: ImportRefusal): string {
  if (refusal.cause === "invalid_section") {
    return `The “${sections[refusal.section]}” part of this file isn't a list.`;
  }
  if (refusal.cause !== "invalid_record") {
    return FILE_REFUSALS[refusal.cause];
  }
  const { section, recordNumber, field } = refusal;
  const position = `Record ${formatNumber(recordNumber)} under “${sections[section]}”`;
  if (field === "fileName" || field === "imagePath") {
    return `${position} has an image file name that Evenfall doesn't use.`;
  }
  return field === ""
    ? `${position} is invalid.`
    : `${position} has a missing or invalid “${field}”.`;
}

export const transferText = {
  sections,
  formatPercent: (progress: number): string => `${Math.floor(progress * 100)}%`,
  noRecords: "No records",
  stillRunning: "Still working on it",
  keepOpen: "Keep Evenfall open until this finishes.",
  export: {
    screenTitle: "Export all data",
    rowSubtitle: "One file, with your images",
    title: "Take everything with you",
    message:
      "One file holds all your records and images. It's the only way to move them to a new phone.",
    warning:
      "The file is not encrypted. Anyone who has it can read it, so keep it somewhere only you can open.",
    action: "Export",
    running: "Preparing your file",
    doneTitle: "Your file is ready",
    formatDone: (recordCount: number, imageCount: number): string =>
      `It holds ${formatCount(recordCount, "record")} and ${formatCount(imageCount, "image")}. Make sure you saved it, because Evenfall doesn't keep a copy.`,
    formatUnreadable: (count: number): string =>
      `${formatCount(count, "saved item")} couldn't be read, so the file leaves ${count === 1 ? "it" : "them"} out.`,
    formatMissingImages: (count: number): string =>
      `${formatCount(count, "image")} couldn't be found on this phone.`,
    shareAgain: "Share again",
  },
  import: {
    screenTitle: "Import from an export",
    title: "Bring your data here",
    message:
      "Choose a file you exported from Evenfall. Importing only adds. Nothing on this phone is replaced.",
    chooseFile: "Choose a file",
    chooseAnother: "Choose another file",
    checking: "Checking the file",
    refusedTitle: "This file can't be imported",
    formatRefusal: (refusal: ImportRefusal): string =>
      `${formatRefusal(refusal)} Nothing was changed.`,
    previewTitle: "This file holds",
    previewMessage: "Anything already on this phone is skipped.",
    action: "Import",
    running: "Importing",
    doneTitle: "Import complete",
    added: "This is what was added.",
    notMoved:
      "Your app lock and reminder aren't part of an export. If you bought Premium, use Restore purchase in Settings.",
    nothingAdded: "There was nothing new to add.",
    formatSkipped: (count: number): string =>
      `Skipped ${formatCount(count, "record")} already on this phone.`,
    formatMissingImages: (count: number): string =>
      `The file was missing ${formatCount(count, "image")}. ${count === 1 ? "Its anchor was" : "Their anchors were"} still added.`,
  },
} as const;
