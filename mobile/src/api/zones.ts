import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { callSchedule } from './client';

export const useZones = (query: string) =>
  useQuery({
    queryKey: ['zones', query.toLowerCase()],
    queryFn: async () => (await callSchedule({ op: 'zones', query })).zones,
    placeholderData: keepPreviousData,
    // Each match shows the time there, so an old answer is of no use.
    gcTime: 0,
    meta: { persist: false },
  });
