import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { Message, MessageRequest, TurnReply } from '../lib/shared';
import { supabase } from '../lib/supabase';
import {
  EMPTY_TRANSCRIPT,
  PAGE_SIZE,
  withNewestPage,
  withOlderPage,
  withReply,
  type Transcript,
} from '../lib/transcript';
import { currentAccountId, useSession } from '../stores/session';
import { queryClient, refreshAll } from './cache';
import { callDatabase, callFunction, callRpc, callSchedule } from './client';

const KEY = ['chat'];
const COLUMNS =
  'id, seq, clientId:client_id, role, text, actionJson:action_json, state, createdAt:created_at';
/** How soon an open app shows an alert or an invite that no push announced. */
const POLL_MS = 10_000;

async function fetchPage(before?: number): Promise<Message[]> {
  const newest = supabase
    .from('messages')
    .select(COLUMNS)
    .order('seq', { ascending: false })
    .limit(PAGE_SIZE);
  const query = before === undefined ? newest : newest.lt('seq', before);
  const page = await callDatabase<Message[]>(query.retry(false));
  return page.reverse();
}

const held = () => queryClient.getQueryData<Transcript>(KEY) ?? EMPTY_TRANSCRIPT;

export const transcriptQuery = queryOptions({
  queryKey: KEY,
  queryFn: async () => {
    const page = await fetchPage();
    return withNewestPage(held(), page);
  },
});

/** The newest messages, oldest first, kept fresh while the app is open. */
export const useTranscript = () => useQuery({ ...transcriptQuery, refetchInterval: POLL_MS });

export const useOlderMessages = () =>
  useMutation({
    mutationFn: (before: number) => fetchPage(before),
    onSuccess: (page, before) => {
      queryClient.setQueryData<Transcript>(
        KEY,
        (transcript) => transcript && withOlderPage(transcript, before, page),
      );
    },
  });

async function takeReply(request: Promise<TurnReply>): Promise<Message[]> {
  const accountId = currentAccountId();
  const reply = await request;
  if (currentAccountId() !== accountId) return [];
  useSession.setState({ clockOffsetMs: Date.parse(reply.serverNow) - Date.now() });
  queryClient.setQueryData(KEY, withReply(held(), reply.messages));
  void refreshAll();
  return reply.messages;
}

export const deliverMessage = (request: MessageRequest) => takeReply(callFunction('message', request));

export const useUndo = () =>
  useMutation({
    mutationFn: (messageId: string) => takeReply(callSchedule({ op: 'undo', messageId })),
    // The undo may have gone through and only its reply been lost.
    onError: () => void refreshAll(),
  });

export const useNewChat = () =>
  useMutation({
    mutationFn: () => callRpc('start_new_chat'),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: KEY }),
  });
