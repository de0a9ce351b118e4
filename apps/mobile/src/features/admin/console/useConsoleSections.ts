import { useEffect, useMemo, useRef } from 'react';

import type { AdminItemRow, ImportRecord } from '@/api/generated/schema';
import type { ListSection } from '@/components/GroupedList';
import { useAppDispatch } from '@/store/hooks';

import { refreshAdminData } from '../api/adminApi';
import { useListImportsInfiniteQuery } from '../api/importsApi';
import { useListAdminItemsInfiniteQuery, type ConsoleTab } from '../api/itemsApi';
import { isJobActive, useAdminPolling } from '../api/useAdminPolling';

type ConsoleSection = ListSection<AdminItemRow | ImportRecord>;

/** With more items ready than this, the imports come first so that they stay in view. */
const MAX_LEADING_READY_COUNT = 4;

function buildQueueSections(items: AdminItemRow[], jobs: ImportRecord[]): ConsoleSection[] {
  const isReady = (item: AdminItemRow) => item.status === 'review' && item.jobs.length === 0;
  const ready = { title: 'Ready for review', entries: items.filter(isReady) };
  const pending = {
    title: 'In progress',
    entries: [...jobs, ...items.filter((item) => !isReady(item))],
  };
  return ready.entries.length > MAX_LEADING_READY_COUNT ? [pending, ready] : [ready, pending];
}

/** The rows of `tab` whose title contains `filter`, and the count of every tab. */
export function useConsoleSections(tab: ConsoleTab, filter: string) {
  const dispatch = useAppDispatch();
  const itemsQuery = useListAdminItemsInfiniteQuery({ status: tab, q: filter });
  const importsQuery = useListImportsInfiniteQuery();
  const itemPages = itemsQuery.currentData?.pages;
  const importPages = importsQuery.data?.pages;
  const items = useMemo(() => itemPages?.flatMap((page) => page.items), [itemPages]);
  const jobs = useMemo(() => importPages?.flatMap((page) => page.items) ?? [], [importPages]);
  const matchingJobs = jobs.filter(({ title }) =>
    title.toLowerCase().includes(filter.toLowerCase()),
  );

  const hasActiveImports = jobs.some(isJobActive);
  useAdminPolling(hasActiveImports || Boolean(items?.some((item) => item.jobs.some(isJobActive))));

  // The last import can finish between the two requests of a poll, which leaves its item unlisted.
  const hadActiveImports = useRef(false);
  useEffect(() => {
    if (hadActiveImports.current && !hasActiveImports) dispatch(refreshAdminData());
    hadActiveImports.current = hasActiveImports;
  }, [dispatch, hasActiveImports]);

  function loadMore(): void {
    if (itemsQuery.hasNextPage) void itemsQuery.fetchNextPage();
    if (tab === 'queue' && importsQuery.hasNextPage) void importsQuery.fetchNextPage();
  }

  const itemCounts = itemsQuery.data?.pages[0]?.counts;
  const jobCount = filter ? matchingJobs.length : (importPages?.[0]?.totalCount ?? 0);
  const sections: ConsoleSection[] | undefined =
    tab === 'queue'
      ? items && importPages && buildQueueSections(items, matchingJobs)
      : items && [{ entries: items }];

  return {
    sections,
    counts: itemCounts && { ...itemCounts, queue: itemCounts.draft + itemCounts.review + jobCount },
    limits: importPages?.[0]?.limits,
    error: itemsQuery.error ?? importsQuery.error,
    refetch: () => void dispatch(refreshAdminData()),
    loadMore,
  };
}
