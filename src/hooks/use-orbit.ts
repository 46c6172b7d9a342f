import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/hooks/query-keys";
import { useAction, type Action } from "@/hooks/use-action";
import { useClockValue } from "@/hooks/use-clock-value";
import { useLimitedAction, type LimitedAction } from "@/hooks/use-free-limit";
import { useServices } from "@/hooks/use-services";
import { commonText } from "@/i18n/en/common";
import { orbitText } from "@/i18n/en/orbit";
import type { RecordList } from "@/lib/database/read-records";
import {
  archiveOrbit,
  createOrbit,
  deleteOrbit,
  recordContact,
  restartFromContact,
  restartFromNow,
  type NewOrbit,
} from "@/lib/orbit/orbit-actions";
import { findPrimaryOrbit, listOrbitAttempts, listOrbits } from "@/lib/orbit/orbit-queries";
import { calculateElapsedMs } from "@/lib/orbit/orbit-time";
import { floorDuration, SECOND_MS } from "@/lib/time/durations";
import type { Orbit, OrbitAttempt } from "@/types/orbit";
import type { BiometricResult } from "@/types/services/biometrics";

export function useOrbits(): UseQueryResult<RecordList<Orbit>> {
  const { database } = useServices();
  return useQuery({ queryKey: [...queryKeys.orbits, "list"], queryFn: () => listOrbits(database) });
}

export function usePrimaryOrbit(): UseQueryResult<Orbit | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...queryKeys.orbits, "primary"],
    queryFn: () => findPrimaryOrbit(database),
  });
}

export function useOrbitAttempts(orbitId: string): UseQueryResult<RecordList<OrbitAttempt>> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...queryKeys.orbits, "attempts", orbitId],
    queryFn: () => listOrbitAttempts(database, orbitId),
  });
}

/** The live length of the current run, rounded down so that the caller re-renders once per `resolutionMs`. */
export function useElapsedMs(orbit: Orbit, resolutionMs: number): number {
  return useClockValue(
    (clock) => floorDuration(calculateElapsedMs(orbit, clock.getCurrentTime()), resolutionMs),
    SECOND_MS,
  );
}

export function useBiometricSeal(): Action<void, BiometricResult> {
  const { biometrics } = useServices();
  const prompt = { promptMessage: orbitText.seal.prompt, cancelLabel: commonText.cancel };
  return useAction(() => biometrics.authenticate(prompt));
}

export function useCreateOrbit(): LimitedAction<NewOrbit> {
  return useLimitedAction("orbits", createOrbit, orbitText.seal.done);
}

export function useRestartFromNow(): LimitedAction<string> {
  return useLimitedAction("orbits", restartFromNow, orbitText.restart.done);
}

export function useRecordContact(orbitId: string): Action<Date | null, OrbitAttempt> {
  const services = useServices();
  return useAction(
    (contactAt: Date | null) => recordContact(services, orbitId, contactAt),
    [queryKeys.orbits],
  );
}

export function useRestartFromContact(): Action<OrbitAttempt> {
  const { database } = useServices();
  return useAction(
    (attempt: OrbitAttempt) => restartFromContact(database, attempt),
    [queryKeys.orbits],
  );
}

export function useArchiveOrbit(): Action<string> {
  const services = useServices();
  return useAction((orbitId: string) => archiveOrbit(services, orbitId), [queryKeys.orbits]);
}

export function useDeleteOrbit(orbitId: string): Action {
  const { database } = useServices();
  return useAction(() => deleteOrbit(database, orbitId), [queryKeys.orbits]);
}
