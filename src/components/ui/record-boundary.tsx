import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StackScreen } from "@/components/ui/stack-screen";

interface RecordBoundaryProps<Item> {
  /** Resolves to null for an unknown id. */
  query: UseQueryResult<Item | null>;
  /** Renders the whole screen for the record. */
  children: (record: Item) => ReactNode;
}

/** The loading, error and not-found screens of a route that shows one record. */
export function RecordBoundary<Item extends object>({
  query,
  children,
}: RecordBoundaryProps<Item>): ReactNode {
  // A deleted record stays rendered while its screen closes, so that not-found does not flash.
  const [lastRecord, setLastRecord] = useState(query.data);
  if (query.data && query.data !== lastRecord) {
    setLastRecord(query.data);
  }
  const record = query.data ?? lastRecord;

  if (record && !query.error) {
    return children(record);
  }
  if (query.isSuccess) {
    return <NotFoundScreen />;
  }
  return (
    <StackScreen>
      <ScrollBody>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </ScrollBody>
    </StackScreen>
  );
}
