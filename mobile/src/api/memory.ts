import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Fact, ToolArguments } from '../lib/shared';
import { queryClient } from './cache';
import { callRpc, callSchedule } from './client';

const factsQuery = queryOptions({ queryKey: ['facts'], queryFn: () => callRpc<Fact[]>('my_facts') });

/** Newest first. */
export const useFacts = () => useQuery(factsQuery);

export const useEditMemory = () =>
  useMutation({
    mutationFn: (args: ToolArguments<'save_memory'>) => callSchedule({ op: 'memory', args }),
    onSettled: () => queryClient.invalidateQueries(factsQuery),
  });
