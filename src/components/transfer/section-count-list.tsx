import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { formatNumber } from "@/i18n/en/format-number";
import { transferText } from "@/i18n/en/transfer";
import {
  EXPORT_SECTIONS,
  type ExportSection,
  type SectionCounts,
} from "@/lib/transfer/export-format";

const SECTION_ICONS: Record<ExportSection, IconName> = {
  anchors: "heart-outline",
  scripts: "chatbubble-ellipses-outline",
  orbits: "planet-outline",
  orbitAttempts: "time-outline",
  moodEntries: "pulse-outline",
  sosSessions: "help-buoy-outline",
  voidReleases: "sparkles-outline",
  images: "images-outline",
};

export function SectionCountList({ counts }: { counts: SectionCounts }): ReactNode {
  const sections = EXPORT_SECTIONS.filter((section) => counts[section] > 0);

  return (
    <Card className="gap-3 p-5">
      {sections.map((section) => (
        <View key={section} accessible className="flex-row items-center gap-3">
          <Icon name={SECTION_ICONS[section]} size={20} />
          <AppText className="flex-1">{transferText.sections[section]}</AppText>
          <AppText variant="label">{formatNumber(counts[section])}</AppText>
        </View>
      ))}
      {sections.length === 0 && <AppText className="text-center">{transferText.noRecords}</AppText>}
    </Card>
  );
}
