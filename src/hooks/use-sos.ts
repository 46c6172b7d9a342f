import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { queryKeys } from "@/hooks/query-keys";
import { useServices } from "@/hooks/use-services";
import {
  advanceSosSession,
  createSosSession,
  saveSosSession,
  type SosStep,
} from "@/lib/sos/sos-sessions";
import type { SosOutcome } from "@/types/sos";

interface SosRun {
  step: SosStep;
  hasSaveFailed: boolean;
  openStep: (step: SosStep) => void;
  recordOutcome: (outcome: SosOutcome) => void;
}

/** The state of one SOS run. Each change is saved in the background; no step waits for the save. */
export function useSosRun(): SosRun {
  const services = useServices();
  const queryClient = useQueryClient();
  const [step, setStep] = useState<SosStep>("breathing");
  const [session, setSession] = useState(() => createSosSession(services));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  useEffect(() => {
    saveSosSession(services.database, session)
      .then(() => {
        setHasSaveFailed(false);
        return queryClient.invalidateQueries({ queryKey: queryKeys.insights });
      })
      .catch(() => setHasSaveFailed(true));
  }, [queryClient, services, session]);

  return {
    step,
    hasSaveFailed,
    openStep: (nextStep) => {
      setStep(nextStep);
      setSession(advanceSosSession(session, nextStep));
    },
    recordOutcome: (outcome) => setSession({ ...session, outcome }),
  };
}
