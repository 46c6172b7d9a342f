import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { openPaywall } from "@/hooks/navigation";
import { useHasEntryBefore } from "@/hooks/use-rhythm";
import { rhythmText } from "@/i18n/en/rhythm";
import type { CalendarDate } from "@/types/fields";

/** Renders nothing unless the free tier hides an entry. */
export function OlderHistoryRow({ earliestDate }: { earliestDate: CalendarDate }): ReactNode {
  const { data: hasHiddenEntries } = useHasEntryBefore(earliestDate);
  return (
    hasHiddenEntries && (
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          color="premium"
          {...rhythmText.olderHistory}
          onPress={() => openPaywall("history")}
        />
      </RowGroup>
    )
  );
}
