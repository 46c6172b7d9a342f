import { apologyScripts } from "@/i18n/en/built-in-scripts/apology";
import { boundaryScripts } from "@/i18n/en/built-in-scripts/boundaries";
import { decliningScripts } from "@/i18n/en/built-in-scripts/declining";
import { endingScripts } from "@/i18n/en/built-in-scripts/ending";
import { reassuranceScripts } from "@/i18n/en/built-in-scripts/reassurance";
import type { Tier } from "@/lib/premium/free-limits";
import {
  SCRIPT_CATEGORIES,
  type BuiltInScriptText,
  type Script,
  type ScriptCategory,
} from "@/types/scripts";

const SCRIPTS_BY_CATEGORY: Record<ScriptCategory, BuiltInScriptText[]> = {
  ending: endingScripts,
  boundaries: boundaryScripts,
  reassurance: reassuranceScripts,
  declining: decliningScripts,
  apology: apologyScripts,
};

const SAFETY_NOTE_CATEGORIES: readonly string[] = [
  "ending",
  "boundaries",
  "declining",
] satisfies ScriptCategory[];

/** A built-in or user script, as the user's tier may see it. */
export interface LibraryScript extends Pick<Script, "id" | "category" | "title"> {
  source: "builtin" | "user";
  note?: string;
  /** Null while the script is locked, so that no screen can render it. */
  body: string | null;
}

/** Unlocked scripts come first. */
export function listBuiltInScripts({ isPremium }: Tier): LibraryScript[] {
  const scripts = SCRIPT_CATEGORIES.flatMap((category) =>
    SCRIPTS_BY_CATEGORY[category].map(({ isFree, body, ...text }): LibraryScript => ({
      ...text,
      source: "builtin",
      category,
      body: isPremium || isFree ? body : null,
    })),
  );
  return [
    ...scripts.filter((script) => script.body !== null),
    ...scripts.filter((script) => script.body === null),
  ];
}

export function findBuiltInScript(id: unknown, tier: Tier): LibraryScript | undefined {
  return listBuiltInScripts(tier).find((script) => script.id === id);
}

export function needsSafetyNote(script: LibraryScript): boolean {
  return SAFETY_NOTE_CATEGORIES.includes(script.category);
}
