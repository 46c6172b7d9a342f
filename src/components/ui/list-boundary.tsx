import type { ReactNode } from "react";

import { QueryBoundary, type QueryState } from "@/components/ui/query-boundary";
import { ScrollBody } from "@/components/ui/scroll-body";
import { countRows, type RecordList } from "@/lib/database/read-records";

interface ListBoundaryProps<Item> {
  query: QueryState<RecordList<Item>>;
  header: ReactNode;
  emptyState: ReactNode;
  /** Renders the list, with its own header, once there is at least one row. */
  children: (list: RecordList<Item>) => ReactNode;
}

/** The loading, error and empty states of a screen that is one list of records. */
export function ListBoundary<Item>({
  query,
  header,
  emptyState,
  children,
}: ListBoundaryProps<Item>): ReactNode {
  if (query.data && !query.error && countRows(query.data) > 0) {
    return children(query.data);
  }
  return (
    <ScrollBody>
      {header}
      <QueryBoundary query={query}>{() => emptyState}</QueryBoundary>
    </ScrollBody>
  );
}
