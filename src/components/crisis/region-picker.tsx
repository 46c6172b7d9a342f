import type { ReactNode } from "react";

import { ChipRadioGroup } from "@/components/ui/chip-radio-group";
import { FieldGroup } from "@/components/ui/field-group";
import { crisisText } from "@/i18n/en/crisis";
import { listCrisisRegions } from "@/lib/crisis/crisis-regions";

// The CLDR code for an unknown region.
const UNLISTED_REGION_CODE = "ZZ";

interface RegionPickerProps {
  regionCode: string | undefined;
  onChange: (regionCode: string) => void;
}

export function RegionPicker({
  regionCode = UNLISTED_REGION_CODE,
  onChange,
}: RegionPickerProps): ReactNode {
  const regionNames: Record<string, string> = {
    ...Object.fromEntries(
      listCrisisRegions().map((region) => [region.regionCode, region.regionName]),
    ),
    [UNLISTED_REGION_CODE]: crisisText.otherCountry,
  };

  return (
    <FieldGroup label={crisisText.chooseCountry}>
      <ChipRadioGroup
        label={crisisText.chooseCountry}
        options={Object.keys(regionNames)}
        optionLabels={regionNames}
        value={regionCode}
        onChange={onChange}
      />
    </FieldGroup>
  );
}
