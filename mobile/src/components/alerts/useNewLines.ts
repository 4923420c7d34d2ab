import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { transcriptQuery } from '../../api/chat';
import type { Message } from '../../lib/shared';

/** Reports the system lines that reach Chat while the app runs: not those it opens with, nor older pages. */
export function useNewLines(onLines: (lines: Message[]) => void): void {
  const { data, isFetchedAfterMount } = useQuery(transcriptQuery);
  const messages = isFetchedAfterMount ? data?.messages : undefined;
  const known = useRef<Message[]>(undefined);
  const report = useEffectEvent(onLines);

  useEffect(() => {
    const before = known.current;
    known.current = messages;
    if (!before || !messages) return;
    const ids = new Set(before.map(({ id }) => id));
    const oldest = before[0]?.seq ?? 0;
    const lines = messages.filter(({ id, seq, role }) => role === 'system' && seq > oldest && !ids.has(id));
    if (lines.length > 0) report(lines);
  }, [messages]);
}
