import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/hooks/query-keys";
import { useRouteParam } from "@/hooks/use-route-param";
import { useServices } from "@/hooks/use-services";
import { findRecordById } from "@/lib/database/read-records";
import { tables, type RecordTypes } from "@/lib/database/tables";
import { idSchema } from "@/types/fields";

/** The record that the route's `id` param names. Null when that id is malformed or unknown. */
export function useRouteRecord<Key extends "anchors" | "orbits" | "scripts">(
  key: Key,
): UseQueryResult<RecordTypes[Key] | null> {
  const { database } = useServices();
  const id = useRouteParam("id", idSchema);
  return useQuery({
    queryKey: [...queryKeys[key], "byId", id],
    queryFn: () => (id === null ? null : findRecordById(database, tables[key], id)),
    // The record is dropped when its screen closes, so a later link cannot show it once deleted.
    gcTime: 0,
  });
}
