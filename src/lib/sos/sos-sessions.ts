import { tables } from "@/lib/database/tables";
import { upsertRecord } from "@/lib/database/write-records";
import { getLocalTimestamp } from "@/lib/time/local-time";
import type { RecordServices } from "@/types/services";
import type { Database } from "@/types/services/database";
import type { SosSession } from "@/types/sos";

export const SOS_STEPS = ["breathing", "grounding", "affirmations", "checkIn"] as const;
export type SosStep = (typeof SOS_STEPS)[number];

export function getStepNumber(step: SosStep): number {
  return SOS_STEPS.indexOf(step) + 1;
}

export function createSosSession({ clock, createId }: RecordServices): SosSession {
  return { id: createId(), startedAt: getLocalTimestamp(clock), completedStep: 1, outcome: null };
}

/** Never lowers completedStep, because "Breathe again" returns to an earlier step. */
export function advanceSosSession(session: SosSession, step: SosStep): SosSession {
  return { ...session, completedStep: Math.max(session.completedStep, getStepNumber(step)) };
}

export function saveSosSession(database: Database, session: SosSession): Promise<void> {
  return database.runTransaction((transaction) =>
    upsertRecord(transaction, tables.sosSessions, session),
  );
}
