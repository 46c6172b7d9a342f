import type { ScriptCategory } from "@/types/scripts";

const categories: Record<ScriptCategory, string> = {
  ending: "Ending it",
  boundaries: "Boundaries",
  reassurance: "Asking for reassurance",
  declining: "Declining contact",
  apology: "Apology",
};

export const scriptsText = {
  screenTitle: "Safe Scripts",
  title: "Find the words",
  category: "Category",
  allCategories: "All",
  categories,
  formatCategory: (category: string): string =>
    new Map(Object.entries(categories)).get(category) ?? category,
  yours: "Yours",
  locked: "Premium",
  unlock: "Unlock the full library",
  writeOwn: "Write your own",
  copy: "Copy",
  copied: "Copied",
  saved: "Saved to your scripts",
  editCopy: "Edit copy",
  loadFailed: "Your own scripts didn't load.",
  safetyNote: "If you're afraid of how they will react, talk to a helpline before you send this.",
  form: {
    newTitle: "New script",
    editTitle: "Edit script",
    title: "Title",
    titlePlaceholder: "What is it for?",
    body: "Message",
    bodyPlaceholder: "Say it the way you would on a steady day.",
  },
  deletion: { title: "Delete this script?", message: "This can't be undone." },
} as const;
