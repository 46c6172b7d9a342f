import { useState } from "react";

import { useServices } from "@/hooks/use-services";
import { useSettings, useWriteSetting } from "@/hooks/use-settings";
import { findCrisisRegion, type CrisisRegion } from "@/lib/crisis/crisis-regions";

interface CrisisRegionSelection {
  region: CrisisRegion | null;
  selectRegion: (regionCode: string) => void;
  saveError: Error | null;
}

export function useCrisisRegion(): CrisisRegionSelection {
  const { localization } = useServices();
  const { data: settings } = useSettings();
  const writeRegionCode = useWriteSetting("crisisRegionCode");
  // Also held in state, so that a choice takes effect when settings cannot be read or written.
  const [selectedCode, setSelectedCode] = useState<string | null>(null);

  return {
    region: findCrisisRegion(
      selectedCode ?? settings?.crisisRegionCode ?? localization.getPreferences().regionCode,
    ),
    selectRegion: (regionCode) => {
      setSelectedCode(regionCode);
      writeRegionCode.run(regionCode);
    },
    saveError: writeRegionCode.error,
  };
}
