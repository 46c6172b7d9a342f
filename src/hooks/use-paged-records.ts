import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from "@tanstack/react-query";

import { countRows, type Page, type RecordList } from "@/lib/database/read-records";
import { sumNumbers } from "@/lib/math/sum-numbers";

const PAGE_SIZE = 40;

export interface PagedRecords<Item> {
  /** The pages loaded so far, as one list. */
  data: RecordList<Item> | undefined;
  error: Error | null;
  loadNextPage: () => void;
  refetch: () => unknown;
}

function mergePages<Item>({ pages }: InfiniteData<RecordList<Item>>): RecordList<Item> {
  return {
    records: pages.flatMap((page) => page.records),
    unreadableCount: sumNumbers(pages.map((page) => page.unreadableCount)),
  };
}

export function usePagedRecords<Item>(
  queryKey: QueryKey,
  listPage: (page: Page) => Promise<RecordList<Item>>,
): PagedRecords<Item> {
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => listPage({ limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      countRows(lastPage) < PAGE_SIZE ? undefined : offset + PAGE_SIZE,
    select: mergePages<Item>,
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    if (hasNextPage) {
      // Canceling a refetch would keep the stale pages that it is about to replace.
      void fetchNextPage({ cancelRefetch: false });
    }
  }

  return { data, error, loadNextPage, refetch };
}
