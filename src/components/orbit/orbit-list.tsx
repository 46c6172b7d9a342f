import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { OrbitCard } from "@/components/orbit/orbit-card";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { UnreadableNotice } from "@/components/ui/unreadable-notice";
import { VirtualList } from "@/components/ui/virtual-list";
import { orbitText } from "@/i18n/en/orbit";
import type { RecordList } from "@/lib/database/read-records";
import type { Orbit } from "@/types/orbit";

// With more cards than this, "New orbit" moves above them so that it stays on the first screen.
const FIRST_SCREEN_CARD_COUNT = 2;

type ListItem = Orbit | "newOrbitButton" | "archiveToggle";

interface OrbitListProps {
  header: ReactNode;
  orbits: RecordList<Orbit>;
  onNewOrbit: () => void;
}

export function OrbitList({ header, orbits, onNewOrbit }: OrbitListProps): ReactNode {
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const currentOrbits = orbits.records.filter((orbit) => orbit.status !== "archived");
  const archivedOrbits = orbits.records.filter((orbit) => orbit.status === "archived");

  const items: ListItem[] =
    currentOrbits.length > FIRST_SCREEN_CARD_COUNT
      ? ["newOrbitButton", ...currentOrbits]
      : [...currentOrbits, "newOrbitButton"];
  if (archivedOrbits.length > 0) {
    items.push("archiveToggle", ...(isArchiveOpen ? archivedOrbits : []));
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item === "newOrbitButton") {
      return (
        <Button
          variant="secondary"
          className="mt-3.5"
          icon="add"
          label={orbitText.newOrbit}
          onPress={onNewOrbit}
        />
      );
    }
    if (item === "archiveToggle") {
      return (
        <View className="-mb-2 mt-1.5 px-4">
          <ListRow
            icon="archive-outline"
            title={orbitText.statuses.archived}
            trailing={<AppText variant="caption">{archivedOrbits.length}</AppText>}
            isExpanded={isArchiveOpen}
            onPress={() => setIsArchiveOpen(!isArchiveOpen)}
          />
        </View>
      );
    }
    return <OrbitCard orbit={item} />;
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
      getItemType={(item) => (typeof item === "string" ? item : "orbit")}
      renderItem={renderItem}
      ListHeaderComponent={
        <View className="gap-3.5">
          {header}
          <UnreadableNotice count={orbits.unreadableCount} />
        </View>
      }
    />
  );
}
