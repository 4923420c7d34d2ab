import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { addMonths, gridRange, monthOf, type Month } from '../lib/month';
import type { CalendarDay, DateRange, LocalDate } from '../lib/shared';
import { queryClient } from './cache';
import { callSchedule } from './client';

const rangeQuery = (range: DateRange, persist: boolean) =>
  queryOptions({
    queryKey: ['calendar', range.from, range.to],
    queryFn: async () => (await callSchedule({ op: 'calendar', ...range })).days,
    meta: { persist },
  });

/** Only the months around today are saved for offline use, so that browsing cannot fill the phone's store. */
function monthQuery(month: Month, today: LocalDate) {
  const near = month >= addMonths(monthOf(today), -1) && month <= addMonths(monthOf(today), 3);
  return rangeQuery(gridRange(month), near);
}

/** A month's days. Its neighbours load once it has, so that a swipe finds them ready. */
export function useMonth(month: Month, today: LocalDate) {
  const query = useQuery(monthQuery(month, today));
  const settled = query.isSuccess && !query.isFetching;
  useEffect(() => {
    if (!settled) return;
    for (const step of [1, -1]) void queryClient.prefetchQuery(monthQuery(addMonths(month, step), today));
  }, [month, today, settled]);
  return query;
}

/** A month's reply cuts a long day short. This shows that part at once, and fetches the rest. */
export function useWholeDay(date: LocalDate, fromMonth: CalendarDay | undefined) {
  const cutShort = fromMonth?.more ?? false;
  const query = useQuery({ ...rangeQuery({ from: date, to: date }, false), enabled: cutShort });
  const day = (cutShort && query.data?.[date]) || fromMonth;
  return { entries: day?.entries ?? [], more: day?.more ?? false, loading: query.isLoading };
}
