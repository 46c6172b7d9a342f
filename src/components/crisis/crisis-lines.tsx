import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { CrisisLineRow } from "@/components/crisis/crisis-line-row";
import { RegionPicker } from "@/components/crisis/region-picker";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/divider";
import { ErrorNotice } from "@/components/ui/error-notice";
import { useCrisisRegion } from "@/hooks/use-crisis";
import { crisisText } from "@/i18n/en/crisis";
import type { CrisisLine, CrisisRegion } from "@/lib/crisis/crisis-regions";

function listRegionLines({ lines, emergencyNumber, ambulanceNumber }: CrisisRegion): CrisisLine[] {
  const allLines = [
    ...lines,
    { kind: "crisis", name: crisisText.emergency, phoneNumber: emergencyNumber },
  ];
  if (ambulanceNumber !== undefined) {
    allLines.push({ kind: "crisis", name: crisisText.ambulance, phoneNumber: ambulanceNumber });
  }
  return allLines;
}

/** The advice, the helplines of the user's region, and the control that changes the region. */
export function CrisisLines(): ReactNode {
  const { region, selectRegion, saveError } = useCrisisRegion();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (isPickerOpen) {
    return (
      <RegionPicker
        regionCode={region?.regionCode}
        onChange={(regionCode) => {
          selectRegion(regionCode);
          setIsPickerOpen(false);
        }}
      />
    );
  }

  return (
    <View className="gap-3">
      <AppText>{crisisText.advice}</AppText>
      <Divider />
      {region ? (
        <>
          {listRegionLines(region).map((line) => (
            <CrisisLineRow key={`${region.regionCode} ${line.name}`} line={line} />
          ))}
          <AppText variant="caption">{crisisText.historyNote}</AppText>
          <Pressable
            role="button"
            aria-label={crisisText.formatChangeCountry(region.regionName)}
            onPress={() => setIsPickerOpen(true)}
            className="-my-3 min-h-touch justify-center active:pressed"
          >
            <AppText variant="caption">
              {region.regionName} ·{" "}
              <AppText variant="smallLabel" color="accent">
                {crisisText.change}
              </AppText>
            </AppText>
          </Pressable>
        </>
      ) : (
        <>
          <AppText variant="label">{crisisText.unknownRegion}</AppText>
          <Button
            variant="secondary"
            icon="earth-outline"
            label={crisisText.chooseCountry}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      )}
      <ErrorNotice error={saveError} />
    </View>
  );
}
